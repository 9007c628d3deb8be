import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { GradeBadge } from '../../../../components/molecules/GradeBadge';
import { useIsColumnNarrowerThan } from '../../../../hooks/useColumnWidth';
import { useEnvironment } from '../../../../hooks/useEnvironment';
import { useLocale } from '../../../../i18n/useLocale';
import { GRADES } from '../../../../modules/content/types';
import { getGradeSpan, getNextGrade } from '../../../../modules/grades/estimate';
import type { FinishedSimulation } from '../../../../modules/records/schemas';
import { getPercentage } from '../../../../modules/math';
import { brand } from '../../../../theme/colors';
import { BAR_MAX_FONT_SCALE, layout, spacing } from '../../../../theme/metrics';

const MIN_SIDE_BY_SIDE_WIDTH = 350;

function GradeScale({ simulation }: { simulation: FinishedSimulation }): ReactElement {
  return (
    <View aria-hidden style={styles.scale}>
      {GRADES.map(grade => {
        const isReached = grade === simulation.estimatedGrade;
        return (
          <View
            key={grade}
            style={[styles.band, { flexGrow: getGradeSpan(simulation.boundaries, grade) }]}
          >
            <View style={[styles.bar, isReached && styles.reachedBar]} />
            <AppText
              variant="chip"
              color={isReached ? 'limeLight' : 'onNavyMuted'}
              isCentered
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {grade}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function EstimateCard({ simulation }: { simulation: FinishedSimulation }): ReactElement {
  const { t, language, formatDate, formatMinutes, formatSession } = useLocale();
  const { catalog } = useEnvironment();
  const isStacked = useIsColumnNarrowerThan(MIN_SIDE_BY_SIDE_WIDTH);
  const { subjectId, totalPoints, maxPoints } = simulation;
  const nextGrade = getNextGrade(simulation);
  return (
    <Card variant="feature">
      <AppText variant="label" color="white">
        {[
          catalog.getSubject(subjectId).names[language],
          formatMinutes(simulation.minutes),
          formatDate(simulation.startedAt, 'full'),
        ].join(' · ')}
      </AppText>
      <View style={isStacked ? layout.stack : styles.summary}>
        <GradeBadge grade={simulation.estimatedGrade} size="large" />
        <View style={layout.shrink}>
          <AppText variant="small" color="onNavyMuted">
            {t('result.estimate')}
          </AppText>
          <AppText
            variant="title"
            color="white"
          >{`${t('common.score', { points: totalPoints, maxPoints })} ·\u00A0${t('common.percentage', { value: getPercentage(totalPoints, maxPoints) })}`}</AppText>
          <AppText variant="small" color="limeLight">
            {nextGrade
              ? t('result.toNextGrade', { count: nextGrade.missingPoints, grade: nextGrade.grade })
              : t('result.topGrade')}
          </AppText>
        </View>
      </View>
      <GradeScale simulation={simulation} />
      <AppText variant="caption" color="onNavyMuted">
        {t('result.basis', {
          count: simulation.taskScores.length,
          session: formatSession(simulation.boundaries).toLowerCase(),
        })}
        {(subjectId === 'literacy' || subjectId === 'english') &&
          ` ${t(`result.${subjectId}Note`)}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  scale: { flexDirection: 'row', gap: 2 },
  band: { flexBasis: 0, minWidth: 14, gap: spacing.xs },
  bar: { height: 8, borderRadius: 3, backgroundColor: brand.indigoLight },
  reachedBar: { backgroundColor: brand.limeLight },
});
