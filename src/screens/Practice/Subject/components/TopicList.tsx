import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { Divider } from '../../../../components/atoms/Divider';
import { ProgressRing } from '../../../../components/atoms/ProgressRing';
import { ListRow } from '../../../../components/molecules/ListRow';
import { TaskRow } from '../../../../components/organisms/TaskRow';
import { useColumnContentStyle } from '../../../../components/templates/ScrollColumn';
import { useOpenTask } from '../../../../hooks/useOpenTask';
import { useStableCallback } from '../../../../hooks/useStableCallback';
import { useLocale } from '../../../../i18n/useLocale';
import type { TaskSummary } from '../../../../modules/content/types';
import { getCompletion } from '../../../../modules/progress/completion';
import type { TopicGroup } from '../../../../modules/progress/taskFilter';
import { useAppSelector } from '../../../../store/hooks';
import { selectLatestAttempts } from '../../../../store/selectors';
import { radii, spacing } from '../../../../theme/metrics';
import { SUBJECT_APPEARANCE } from '../../../../theme/subjectAppearance';
import { createThemedStyles } from '../../../../theme/useTheme';

/** A topic's header row, or with `task`, one of its tasks. Consecutive rows draw one card. */
interface Row {
  group: TopicGroup;
  task?: TaskSummary;
  isLastInCard: boolean;
}

interface TopicHeaderProps {
  group: TopicGroup;
  isExpanded: boolean;
  onToggle(): void;
}

function TopicHeader({
  group: { topic, allTasks },
  isExpanded,
  onToggle,
}: TopicHeaderProps): ReactElement {
  const { t, language } = useLocale();
  const { doneCount, totalCount, percentage } = getCompletion(
    allTasks,
    useAppSelector(selectLatestAttempts),
  );
  const counts = t('subject.topicCounts', { doneCount, remainingCount: totalCount - doneCount });
  const isModuleCode = /\d$/.test(topic.id);
  return (
    <ListRow
      leading={
        <ProgressRing percentage={percentage} tone={SUBJECT_APPEARANCE[topic.subjectId].tone} />
      }
      title={topic.names[language]}
      subtitle={isModuleCode ? `${topic.id} · ${counts}` : counts}
      isExpanded={isExpanded}
      onPress={onToggle}
    />
  );
}

function TopicTask({
  task,
  listedTasks,
}: {
  task: TaskSummary;
  listedTasks: TaskSummary[];
}): ReactElement {
  const openTask = useOpenTask();
  return (
    <>
      <Divider />
      <TaskRow
        task={task}
        onOpen={useStableCallback((taskId: string) => openTask(taskId, listedTasks))}
      />
    </>
  );
}

interface TopicListProps {
  groups: TopicGroup[];
  /** While a filter is on, topics are open unless the student closes them. */
  isFiltered: boolean;
  header: ReactElement;
  emptyState: ReactElement;
}

export function TopicList({
  groups,
  isFiltered,
  header,
  emptyState,
}: TopicListProps): ReactElement {
  const styles = useStyles();
  const [toggledTopics, setToggledTopics] = useState<Record<string, boolean>>({});
  const getToggleKey = (group: TopicGroup): string => `${group.topic.id}/${isFiltered}`;
  const isExpanded = (group: TopicGroup): boolean =>
    toggledTopics[getToggleKey(group)] ?? isFiltered;

  const rows = groups.flatMap((group): Row[] => {
    const tasks = isExpanded(group) ? group.matchingTasks : [];
    return [undefined, ...tasks].map((task, index) => ({
      group,
      task,
      isLastInCard: index === tasks.length,
    }));
  });

  function renderRow({ group, task, isLastInCard }: Row): ReactElement {
    return (
      <View style={[styles.row, !task && styles.firstRow, isLastInCard && styles.lastRow]}>
        {task ? (
          <TopicTask task={task} listedTasks={group.matchingTasks} />
        ) : (
          <TopicHeader
            group={group}
            isExpanded={isExpanded(group)}
            onToggle={() =>
              setToggledTopics({ ...toggledTopics, [getToggleKey(group)]: !isExpanded(group) })
            }
          />
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={({ group, task }) => `${group.topic.id}/${task?.id}`}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useColumnContentStyle()}
    />
  );
}

const useStyles = createThemedStyles(palette => ({
  row: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  firstRow: {
    marginTop: spacing.ms,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
