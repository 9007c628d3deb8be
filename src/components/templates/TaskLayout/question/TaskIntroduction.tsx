import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useEnvironment } from '../../../../hooks/useEnvironment';
import { useLocale } from '../../../../i18n/useLocale';
import { LaptopIcon, ListChecksIcon, TriangleAlertIcon } from '../../../../theme/icons';
import { layout } from '../../../../theme/metrics';
import { SUBJECT_APPEARANCE } from '../../../../theme/subjectAppearance';
import { AppText } from '../../../atoms/AppText';
import { Card } from '../../../atoms/Card';
import { Chip } from '../../../atoms/Chip';
import { Banner } from '../../../molecules/Banner';
import { FallbackTag } from '../../../molecules/FallbackTag';
import { RichText } from '../../../organisms/RichText';
import { countFirstScreenBlocks } from '../firstPaint';
import { useTaskContext } from '../TaskContext';

interface TaskIntroductionProps {
  hidesTopics?: boolean;
  /** If false, only the first screen of text is rendered. */
  isComplete: boolean;
}

/** Everything before the parts: title, chips, prompt, notes and material. */
export const TaskIntroduction = memo(function TaskIntroduction({
  hidesTopics,
  isComplete,
}: TaskIntroductionProps): ReactElement {
  const { t, language, formatSession } = useLocale();
  const { catalog } = useEnvironment();
  const { task } = useTaskContext();
  const { prompt, material, substitutionNote } = task;
  const blockLimit = isComplete
    ? Infinity
    : countFirstScreenBlocks([
        ...prompt.blocks,
        substitutionNote?.text ?? '',
        ...(material?.blocks ?? []),
      ]);
  const materialBlockLimit = blockLimit - prompt.blocks.length - 1;
  const penalty = Math.max(
    ...task.parts.map(part => (part.kind === 'choice' ? -part.wrongPoints : 0)),
  );

  return (
    <>
      <View style={layout.stackTight}>
        <AppText role="heading" variant="title" color="heading">
          {hidesTopics ? task.title.text : `${task.number}. ${task.title.text}`}
        </AppText>
        <View style={layout.wrap}>
          <Chip label={formatSession(task)} />
          <Chip label={t('common.points', { points: task.maxPoints })} />
          {!hidesTopics &&
            task.topicIds.map(id => (
              <Chip
                key={id}
                label={catalog.getTopicName(task.subjectId, id, language)}
                tone={SUBJECT_APPEARANCE[task.subjectId].tone}
              />
            ))}
        </View>
      </View>
      {task.needsComputer && <Banner icon={LaptopIcon} text={t('task.needsComputer')} />}
      {penalty > 0 && (
        <Banner icon={TriangleAlertIcon} text={t('task.wrongChoicePenalty', { points: penalty })} />
      )}
      <Card>
        <FallbackTag texts={[task.title, prompt]} />
        <RichText text={prompt} blockLimit={blockLimit} />
      </Card>
      {substitutionNote && (
        <Banner text={substitutionNote.text}>
          <FallbackTag texts={[substitutionNote]} />
        </Banner>
      )}
      {material && materialBlockLimit > 0 && (
        <Card>
          <FallbackTag texts={[material]} />
          <RichText text={material} blockLimit={materialBlockLimit} />
        </Card>
      )}
      {task.chooseCount !== undefined && (
        <Banner icon={ListChecksIcon} text={t('task.chooseParts', { count: task.chooseCount })} />
      )}
    </>
  );
});
