import type { ReactElement } from 'react';
import { Card } from '../../../../components/atoms/Card';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { TrendChart } from '../../../../components/organisms/TrendChart';
import { useLocale } from '../../../../i18n/useLocale';
import { GRADES } from '../../../../modules/content/types';
import { getGradePosition } from '../../../../modules/grades/estimate';
import type { FinishedSimulation } from '../../../../modules/records/schemas';
import { usePalette } from '../../../../theme/useTheme';

const MAX_POINT_COUNT = 20;

/** `simulations` is oldest first. Each rule of the chart is the lower boundary of its grade. */
export function HistoryCard({ simulations }: { simulations: FinishedSimulation[] }): ReactElement {
  const { t, formatDate } = useLocale();
  const recent = simulations.slice(-MAX_POINT_COUNT);
  const labels = recent.map(({ startedAt }) => formatDate(startedAt, 'short'));
  const estimates = recent.map(({ estimatedGrade }, index) => `${labels[index]} ${estimatedGrade}`);
  return (
    <Card>
      <SectionHeading title={t('result.historyTitle')} />
      <TrendChart
        description={`${t('result.historyTitle')}: ${estimates.join(', ')}`}
        labels={labels}
        lines={[{ color: usePalette().primary, values: recent.map(getGradePosition) }]}
        maxValue={GRADES.length}
        noOfSections={GRADES.length}
        yAxisLabelTexts={[...GRADES, ' ']}
      />
    </Card>
  );
}
