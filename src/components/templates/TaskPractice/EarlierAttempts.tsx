import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../../i18n/useLocale';
import type { Task } from '../../../modules/content/types';
import type { Attempt } from '../../../modules/records/schemas';
import { getAttemptChoiceIds } from '../../../modules/scoring/answers';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTaskAttempts } from '../../../store/selectors';
import { fetchAnswerText } from '../../../store/thunks/practice';
import { layout } from '../../../theme/metrics';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Chip } from '../../atoms/Chip';
import { Disclosure } from '../../molecules/Disclosure';
import { PagedList } from '../../molecules/PagedList';
import { RichText } from '../../organisms/RichText';
import { AnswerQuote } from '../TaskLayout/solution/AnswerQuote';
import { RATING_TONES } from './RatingButtons';

type TextState = { status: 'loading' | 'failed' } | { status: 'loaded'; text?: string };

function AttemptText({ attempt }: { attempt: Attempt }): ReactElement | null {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<TextState>({ status: 'loading' });
  useEffect(() => {
    dispatch(fetchAnswerText(attempt)).then(
      text => setState({ status: 'loaded', text }),
      () => setState({ status: 'failed' }),
    );
  }, [dispatch, attempt]);

  if (state.status !== 'loaded') {
    return (
      <AnswerQuote
        label={t(state.status === 'failed' ? 'attempts.unreadable' : 'common.loading')}
      />
    );
  }
  if (state.text) {
    return <AnswerQuote label={t('solution.yourAnswer')} text={state.text} />;
  }
  return attempt.choiceIds ? null : <AnswerQuote label={t('verdict.blank')} />;
}

function AttemptChoices({ task, attempt }: { task: Task; attempt: Attempt }): ReactElement[] {
  return task.parts
    .filter(part => part.kind === 'choice')
    .flatMap(part =>
      part.choices
        .filter(choice => getAttemptChoiceIds(attempt, part.id).includes(choice.id))
        .map(choice => (
          <View key={`${part.id}:${choice.id}`} style={layout.row}>
            <AppText variant="label" color="textMuted" sizing="fixed">
              {part.id}
            </AppText>
            <RichText text={choice.text} size="compact" />
          </View>
        )),
    );
}

export function EarlierAttempts({ task }: { task: Task }): ReactElement | null {
  const { t, formatDate } = useLocale();
  const attempts = useAppSelector(state => selectTaskAttempts(state, task.id));
  if (attempts.length === 0) {
    return null;
  }

  function renderAttempt(attempt: Attempt): ReactElement {
    const { rating, points, maxPoints } = attempt;
    return (
      <Disclosure
        key={attempt.id}
        title={t('common.score', { points, maxPoints })}
        subtitle={formatDate(attempt.createdAt, 'full')}
        trailing={
          rating ? (
            <Chip label={t(`rating.${rating}`)} tone={RATING_TONES[rating]} />
          ) : (
            <Chip label={t('simulation.title')} />
          )
        }
      >
        <AttemptChoices task={task} attempt={attempt} />
        <AttemptText attempt={attempt} />
      </Disclosure>
    );
  }

  return (
    <Card variant="list">
      <Disclosure title={t('attempts.title', { count: attempts.length })}>
        <PagedList items={attempts} renderItem={renderAttempt} />
      </Disclosure>
    </Card>
  );
}
