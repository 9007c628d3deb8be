import type { ReactElement } from 'react';
import { useLocale } from '../../../i18n/useLocale';
import type { Rating } from '../../../modules/records/schemas';
import { isBelowHalf } from '../../../modules/review/scheduler';
import { scoreTask } from '../../../modules/scoring/taskScore';
import { useAppDispatch } from '../../../store/hooks';
import { rateTask } from '../../../store/thunks/practice';
import { AppText } from '../../atoms/AppText';
import { Button } from '../../atoms/Button';
import { useAnswers, useTaskContext } from '../TaskLayout/TaskContext';
import { TaskFooter, type TaskPager } from '../TaskLayout/TaskFooter';
import { RatingButtons } from './RatingButtons';
import { UndoBar } from './UndoBar';

export interface PracticeProps {
  scope: 'practice' | 'review';
  pager: TaskPager;
  onRated(): void;
  onUndone(taskId: string): void;
}

interface PracticeFooterProps extends PracticeProps {
  isLocked: boolean;
  isRevealed: boolean;
  onScore(): void;
}

/** Offers the next step of the loop: explanation, then score, then rating. */
export function PracticeFooter({
  scope,
  pager,
  isLocked,
  isRevealed,
  onScore,
  onRated,
  onUndone,
}: PracticeFooterProps): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const { task, applyEdit } = useTaskContext();
  const points = useAnswers(answers => (isRevealed ? scoreTask(task, answers) : undefined));

  function submitRating(rating: Rating): void {
    if (dispatch(rateTask(task, scope, rating))) {
      onRated();
    }
  }

  if (!isRevealed) {
    return (
      <TaskFooter pager={pager} above={<UndoBar scope={scope} onUndone={onUndone} />}>
        <Button
          label={t('task.showExplanation')}
          isDisabled={isLocked}
          onPress={() => applyEdit({ kind: 'reveal' })}
        />
      </TaskFooter>
    );
  }
  if (points === undefined) {
    return (
      <TaskFooter pager={pager}>
        <Button label={t('solution.scoreAnswer')} onPress={onScore} />
      </TaskFooter>
    );
  }
  const score = { points, maxPoints: task.maxPoints };
  return (
    <TaskFooter
      pager={pager}
      below={<RatingButtons taskId={task.id} score={score} onRate={submitRating} />}
    >
      <AppText variant="caption" color="textMuted" isCentered aria-live="polite">
        {`${t('common.score', score)} · ${t(isBelowHalf(score) ? 'rating.belowHalf' : 'rating.question')}`}
      </AppText>
    </TaskFooter>
  );
}
