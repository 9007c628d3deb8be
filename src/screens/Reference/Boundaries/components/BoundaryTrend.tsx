import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Chip } from '../../../../components/atoms/Chip';
import { TrendChart } from '../../../../components/organisms/TrendChart';
import { useLocale } from '../../../../i18n/useLocale';
import type { GradeBoundary } from '../../../../modules/content/types';
import { layout } from '../../../../theme/metrics';
import { usePalette } from '../../../../theme/useTheme';
import { PASSING_GRADES } from '../passingGrades';

const SECTION_COUNT = 6;

/** `tables` is newest first. */
export function BoundaryTrend({
  tables,
  maxPoints,
}: {
  tables: GradeBoundary[];
  maxPoints: number;
}): ReactElement {
  const { t } = useLocale();
  const { tones } = usePalette();
  const series = [...tables].reverse();
  return (
    <>
      <View aria-hidden style={layout.wrap}>
        {PASSING_GRADES.map(({ grade, tone }) => (
          <Chip key={grade} label={grade} tone={tone} />
        ))}
      </View>
      <TrendChart
        description={t('reference.trend')}
        labels={series.map(({ session, year }) =>
          t(`reference.sessionCode.${session}`, { year: year % 100 }),
        )}
        lines={PASSING_GRADES.map(({ grade, tone }) => ({
          color: tones[tone].text,
          values: series.map(table => table.minPoints[grade]),
        }))}
        maxValue={Math.ceil(maxPoints / SECTION_COUNT) * SECTION_COUNT}
        noOfSections={SECTION_COUNT}
      />
      <AppText variant="caption" color="textMuted">
        {t('reference.sessionLegend')}
      </AppText>
    </>
  );
}
