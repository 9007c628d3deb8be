import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../../../i18n/useLocale';
import type { OpenPart, Part, TypedPart } from '../../../../modules/content/types';
import { isPartExcluded } from '../../../../modules/scoring/answers';
import { getMarkKey, listCriteria } from '../../../../modules/scoring/marks';
import {
  getPointStep,
  getSelfScoreRange,
  scorePart,
  scoreTask,
} from '../../../../modules/scoring/taskScore';
import { ListChecksIcon } from '../../../../theme/icons';
import { layout } from '../../../../theme/metrics';
import { AppText } from '../../../atoms/AppText';
import { Card } from '../../../atoms/Card';
import { DividedList, Divider } from '../../../atoms/Divider';
import { FallbackTag } from '../../../molecules/FallbackTag';
import { PointsStepper } from '../../../molecules/PointsStepper';
import { SectionHeading } from '../../../molecules/SectionHeading';
import { useAnswers, useTaskContext } from '../TaskContext';
import { AnswerQuote } from './AnswerQuote';
import { AcceptedAnswers, PartScore } from './PartFeedback';
import { RubricRowControl } from './RubricRowControl';

function OwnAnswer({ part }: { part: OpenPart | TypedPart }): ReactElement {
  const { t } = useLocale();
  const text = useAnswers(answers => answers.texts[part.id]);
  return text?.trim() ? (
    <AnswerQuote label={t('solution.yourAnswer')} text={text} />
  ) : (
    <AnswerQuote label={t('solution.blankAnswer')} />
  );
}

function TypedPartStepper({ part }: { part: TypedPart }): ReactElement {
  const { t } = useLocale();
  const { task, applyEdit } = useTaskContext();
  return (
    <PointsStepper
      label={t('solution.partPoints', { number: part.id })}
      value={useAnswers(answers => scorePart(part, answers))}
      range={{ min: 0, max: part.points, step: getPointStep(task) }}
      onChange={points => applyEdit({ kind: 'mark', markKey: getMarkKey(part), mark: { points } })}
    />
  );
}

function PartRubric({ part }: { part: Part }): ReactElement | null {
  const { task } = useTaskContext();
  if (useAnswers(answers => isPartExcluded(task, part, answers))) {
    return null;
  }
  return (
    <View style={layout.stackTight}>
      {task.parts.length > 1 && <PartScore part={part} showsNumber />}
      {part.kind !== 'choice' && <OwnAnswer part={part} />}
      {part.kind === 'typed' && <AcceptedAnswers part={part} />}
      {part.kind === 'typed' && <TypedPartStepper part={part} />}
      {part.kind === 'open' && (
        <DividedList>
          {part.pointsSplit.map((row, index) => (
            <RubricRowControl key={index} row={row} markKey={getMarkKey(part, index)} />
          ))}
        </DividedList>
      )}
      <Divider />
    </View>
  );
}

function TaskTotal(): ReactElement {
  const { t } = useLocale();
  const { task, applyEdit } = useTaskContext();
  const answers = useAnswers(allAnswers => allAnswers);
  const total = scoreTask(task, answers);
  if (task.type === 'choice') {
    return (
      <View style={layout.rowBetween}>
        <AppText variant="label">{t('solution.wholeTask')}</AppText>
        <AppText variant="title">
          {t('common.score', { points: total ?? 0, maxPoints: task.maxPoints })}
        </AppText>
      </View>
    );
  }
  return (
    <PointsStepper
      label={t('solution.wholeTask')}
      value={total}
      range={getSelfScoreRange(task, answers)}
      onChange={points => applyEdit({ kind: 'points', points })}
      onUnset={() => applyEdit({ kind: 'points', points: undefined })}
    />
  );
}

export function PointsSplit(): ReactElement {
  const { t } = useLocale();
  const { task } = useTaskContext();
  const criteria = task.parts.flatMap(part => (part.kind === 'open' ? listCriteria(part) : []));
  return (
    <Card>
      <SectionHeading title={t('solution.pointsSplit')} icon={ListChecksIcon}>
        <FallbackTag texts={criteria.map(({ criterion }) => criterion)} />
      </SectionHeading>
      {criteria.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('solution.rubricHint')}
          {(task.ownSplit || task.secondHand) && ` ${t('solution.ownSplit')}`}
        </AppText>
      )}
      {task.parts.map(part => (
        <PartRubric key={part.id} part={part} />
      ))}
      <TaskTotal />
    </Card>
  );
}
