import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Touchable } from '../../../components/atoms/Touchable';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useOpenTask } from '../../../hooks/useOpenTask';
import { useReviewQueue } from '../../../hooks/useReviewQueue';
import { useLocale } from '../../../i18n/useLocale';
import { suggestNewTasks } from '../../../modules/progress/completion';
import { useAppSelector } from '../../../store/hooks';
import { selectLatestAttempts, selectSubjectIds } from '../../../store/selectors';
import { PlayIcon } from '../../../theme/icons';
import { layout, spacing } from '../../../theme/metrics';
import { WeekForecast } from './WeekForecast';

const MIN_COUNT_WIDTH = 88;

export function ReviewCard(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openTask = useOpenTask();
  const { catalog } = useEnvironment();
  const { fontScale } = useWindowDimensions();
  const { dueTaskIds, forecast } = useReviewQueue();
  const subjectIds = useAppSelector(selectSubjectIds);
  const latestAttempts = useAppSelector(selectLatestAttempts);
  const isFirstDay = Object.keys(latestAttempts).length === 0;
  const dueCount = dueTaskIds.length;
  const newTasks =
    dueCount > 0
      ? []
      : suggestNewTasks(
          subjectIds.map(id => catalog.getSubjectTasks(id)),
          latestAttempts,
        );
  const [newTask] = newTasks;

  return (
    <Card variant="feature">
      <Touchable
        accessibilityHint={t('home.openReview')}
        style={[layout.rowBetween, styles.summary]}
        onPress={() => navigation.navigate('Review')}
      >
        <View style={[layout.fill, { minWidth: MIN_COUNT_WIDTH * fontScale }]}>
          <AppText variant="small" color="onNavyMuted">
            {t('home.dueToday')}
          </AppText>
          <View style={layout.baseline}>
            <AppText variant="display" color="white">
              {dueCount}
            </AppText>
            <AppText variant="strong" color="white">
              {t('common.taskUnit', { count: dueCount })}
            </AppText>
          </View>
        </View>
        <WeekForecast forecast={forecast} />
      </Touchable>
      {isFirstDay && (
        <AppText variant="small" color="white">
          {t('home.firstTaskHint')}
        </AppText>
      )}
      <View style={layout.wrap}>
        {newTask ? (
          <Button
            label={t(isFirstDay ? 'home.firstTask' : 'home.newTask')}
            icon={PlayIcon}
            variant="lime"
            fillsRow
            onPress={() => openTask(newTask.id, newTasks)}
          />
        ) : (
          <Button
            label={t('home.startReview')}
            icon={PlayIcon}
            variant="lime"
            fillsRow
            onPress={() => navigation.navigate('Review')}
          />
        )}
        <Button
          label={t('simulation.title')}
          variant="onNavy"
          fillsRow
          onPress={() => openTab('SimulationSetup')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { rowGap: spacing.sm } });
