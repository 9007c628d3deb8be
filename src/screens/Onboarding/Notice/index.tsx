import type { ReactElement } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/organisms/Notice';
import { useLocale } from '../../../i18n/useLocale';
import { useAppDispatch } from '../../../store/hooks';
import { onboardingCompleted } from '../../../store/slices/settings';
import { OnboardingFrame } from '../components/OnboardingFrame';

export function OnboardingNoticeScreen(): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  return (
    <OnboardingFrame
      step="OnboardingNotice"
      title={t('onboarding.noticeTitle')}
      footer={
        <Button
          label={t('onboarding.start')}
          variant="glowing"
          onPress={() => dispatch(onboardingCompleted())}
        />
      }
    >
      <Notice />
    </OnboardingFrame>
  );
}
