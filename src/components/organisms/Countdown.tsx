import type { ReactElement } from 'react';
import { useClockValue } from '../../hooks/useClock';
import { useIsColumnNarrowerThan } from '../../hooks/useColumnWidth';
import { useLocale } from '../../i18n/useLocale';
import type { Run } from '../../modules/records/schemas';
import { formatCountdown, getDurationMs, getRemainingMs } from '../../modules/simulation/timing';
import { AppText } from '../atoms/AppText';
import { ProgressBar } from '../atoms/ProgressBar';

const WARNING_SECONDS = 300;
const MIN_TITLE_COLUMN_WIDTH = 260;
const BAR_STEP_COUNT = 500;

// These subscribe to the clock themselves, so a tick redraws nothing else.

export function Countdown({
  run,
  variant,
}: {
  run: Run;
  variant: 'header' | 'caption';
}): ReactElement {
  const { t } = useLocale();
  const seconds = useClockValue(now => Math.ceil(getRemainingMs(run, now) / 1000));
  const time = formatCountdown(seconds);
  const isCramped = useIsColumnNarrowerThan(MIN_TITLE_COLUMN_WIDTH);
  if (variant === 'caption') {
    return (
      <AppText variant="caption" color="orange" isTabular>
        {t('run.timeLeft', { time })}
      </AppText>
    );
  }
  return (
    <AppText
      role="timer"
      aria-label={t('run.timeLeft', { time })}
      variant={isCramped ? 'heading' : 'title'}
      color={seconds <= WARNING_SECONDS ? 'onNavyWarning' : 'white'}
      isTabular
      isCentered
    >
      {time}
    </AppText>
  );
}

export function CountdownBar({ run }: { run: Run }): ReactElement {
  const { t } = useLocale();
  const stepCount = useClockValue(now =>
    Math.ceil((BAR_STEP_COUNT * getRemainingMs(run, now)) / getDurationMs(run)),
  );
  return (
    <ProgressBar fraction={stepCount / BAR_STEP_COUNT} label={t('run.timeBar')} variant="onNavy" />
  );
}
