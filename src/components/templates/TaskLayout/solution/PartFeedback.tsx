import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../../../i18n/useLocale';
import type { ChoicePart, Part, TypedPart } from '../../../../modules/content/types';
import { getVerdict, scorePart } from '../../../../modules/scoring/taskScore';
import { layout } from '../../../../theme/metrics';
import { AppText } from '../../../atoms/AppText';
import { Chip } from '../../../atoms/Chip';
import { FallbackTag } from '../../../molecules/FallbackTag';
import { RichText } from '../../../organisms/RichText';
import { useAnswers } from '../TaskContext';
import { AnswerQuote } from './AnswerQuote';
import { VERDICT_APPEARANCE } from './verdictAppearance';

/** The part's verdict, if it scores itself, and its points. */
export function PartScore({
  part,
  showsNumber,
}: {
  part: Part;
  showsNumber?: boolean;
}): ReactElement {
  const { t } = useLocale();
  const verdict = useAnswers(answers => getVerdict(part, answers));
  const points = useAnswers(answers => scorePart(part, answers));
  return (
    <View style={layout.rowBetween}>
      <View style={[layout.wrap, layout.shrink]}>
        {showsNumber && part.number !== undefined && (
          <AppText variant="heading">{part.number}</AppText>
        )}
        {part.kind !== 'open' && (
          <Chip label={t(`verdict.${verdict}`)} {...VERDICT_APPEARANCE[verdict]} />
        )}
      </View>
      <AppText variant="small" color="textMuted">
        {t('common.score', { points, maxPoints: part.points })}
      </AppText>
    </View>
  );
}

export function AcceptedAnswers({ part }: { part: TypedPart }): ReactElement {
  const { t } = useLocale();
  const answers = part.acceptedAnswers.map(({ text, points }) =>
    points === part.points ? text : `${text} (${t('common.points', { points })})`,
  );
  const hasPhrases = part.acceptedAnswers.some(({ text }) => text.includes(' '));
  return (
    <AnswerQuote
      label={t('solution.correctAnswer')}
      text={answers.join(hasPhrases ? '\n' : '; ')}
    />
  );
}

export function PartFeedback({ part }: { part: ChoicePart | TypedPart }): ReactElement {
  return (
    <View style={layout.stackTight}>
      <PartScore part={part} />
      {part.kind === 'typed' && <AcceptedAnswers part={part} />}
      <FallbackTag texts={[part.why]} />
      {part.why && <RichText text={part.why} size="compact" />}
    </View>
  );
}
