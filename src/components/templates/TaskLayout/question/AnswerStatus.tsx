import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../../../i18n/useLocale';
import type { OpenPart, TypedPart } from '../../../../modules/content/types';
import { countCharacters } from '../../../../modules/scoring/answers';
import { useAppSelector } from '../../../../store/hooks';
import { selectIsTextSaved } from '../../../../store/selectors';
import { CheckIcon, TriangleAlertIcon } from '../../../../theme/icons';
import { layout } from '../../../../theme/metrics';
import { AppIcon } from '../../../atoms/AppIcon';
import { AppText } from '../../../atoms/AppText';
import { useTaskContext } from '../TaskContext';

/** The mark waits for a pause in typing, or it would blink on every keystroke. */
const TYPING_PAUSE_MS = 400;

interface AnswerStatusProps {
  part: OpenPart | TypedPart;
  text: string;
}

function SaveMark({ part, text }: AnswerStatusProps): ReactElement {
  const { t } = useLocale();
  const { draftKey } = useTaskContext();
  const [pausedText, setPausedText] = useState(text);
  const isPaused = pausedText === text;
  const isSaved = useAppSelector(state => isPaused && selectIsTextSaved(state, draftKey, part.id));
  const isWriteFailing = useAppSelector(state => state.storageStatus.isWriteFailing);

  useEffect(() => {
    const timer = setTimeout(() => setPausedText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  if (!text || !(isSaved || isWriteFailing)) {
    return <AppText variant="caption">{'\u00A0'}</AppText>;
  }
  const color = isSaved ? 'textMuted' : 'red';
  return (
    <View style={layout.row}>
      <AppIcon icon={isSaved ? CheckIcon : TriangleAlertIcon} size="small" color={color} />
      <AppText variant="caption" color={color}>
        {t(isSaved ? 'task.saved' : 'task.notSaved')}
      </AppText>
    </View>
  );
}

function CharacterCount({ text, limit }: { text: string; limit?: number }): ReactElement {
  const { t } = useLocale();
  const count = countCharacters(text);
  const isOverLimit = limit !== undefined && count > limit;
  return (
    <AppText variant="caption" color={isOverLimit ? 'red' : 'textMuted'}>
      {isOverLimit && `${t('task.overLimit')} `}
      {limit === undefined
        ? t('task.characters', { count })
        : t('task.charactersOf', { value: count, limit })}
    </AppText>
  );
}

export function AnswerStatus({ part, text }: AnswerStatusProps): ReactElement {
  return (
    <View style={layout.rowBetween}>
      <SaveMark part={part} text={text} />
      {part.kind === 'open' && <CharacterCount text={text} limit={part.maxCharacters} />}
    </View>
  );
}
