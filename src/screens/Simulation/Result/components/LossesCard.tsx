import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { ProgressBar } from '../../../../components/atoms/ProgressBar';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { useEnvironment } from '../../../../hooks/useEnvironment';
import { useOpenTask } from '../../../../hooks/useOpenTask';
import { useLocale } from '../../../../i18n/useLocale';
import { getTopicLosses } from '../../../../modules/grades/topicLosses';
import type { FinishedSimulation } from '../../../../modules/records/schemas';
import { ChevronRightIcon } from '../../../../theme/icons';
import { layout, spacing } from '../../../../theme/metrics';

export function LossesCard({ simulation }: { simulation: FinishedSimulation }): ReactElement {
  const { t, language } = useLocale();
  const { catalog } = useEnvironment();
  const openTask = useOpenTask();
  const losses = getTopicLosses(simulation.taskScores);
  const largestLoss = Math.max(...losses.map(loss => loss.points));
  const tasks = simulation.taskScores
    .filter(score => score.points < score.maxPoints)
    .flatMap(score => catalog.findTask(score.taskId) ?? []);
  const [firstTask] = tasks;

  return (
    <Card>
      <SectionHeading title={t('result.lossesTitle')} />
      {losses.length === 0 && <AppText color="textMuted">{t('result.noLosses')}</AppText>}
      {losses.map(({ topicId, points }) => {
        const topicName = catalog.getTopicName(simulation.subjectId, topicId, language);
        return (
          <View key={topicId} accessible testID="topic-loss" style={styles.loss}>
            <View style={layout.row}>
              <AppText variant="small" sizing="fill">
                {topicName}
              </AppText>
              <AppText
                variant="strong"
                sizing="fixed"
              >{`−${t('common.points', { points })}`}</AppText>
            </View>
            <View aria-hidden>
              <ProgressBar fraction={points / largestLoss} label={topicName} variant="loss" />
            </View>
          </View>
        );
      })}
      {firstTask && (
        <Button
          label={t('result.reviewTasks')}
          icon={ChevronRightIcon}
          variant="lime"
          onPress={() => openTask(firstTask.id, tasks)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ loss: { gap: spacing.xs } });
