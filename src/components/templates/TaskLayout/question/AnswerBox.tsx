import { useRef, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useStableCallback } from '../../../../hooks/useStableCallback';
import { useLocale } from '../../../../i18n/useLocale';
import type { OpenPart, TypedPart } from '../../../../modules/content/types';
import { exceedsAnswerLength, MAX_ANSWER_LENGTH } from '../../../../modules/scoring/answers';
import { layout, radii, spacing } from '../../../../theme/metrics';
import { fonts } from '../../../../theme/typography';
import { createThemedStyles, usePalette } from '../../../../theme/useTheme';
import { AppText } from '../../../atoms/AppText';
import { useAnswers, useTaskContext } from '../TaskContext';
import { AnswerStatus } from './AnswerStatus';
import { SymbolRow, SYMBOLS_BY_SUBJECT } from './SymbolRow';

interface Selection {
  start: number;
  end: number;
}

interface AnswerBoxProps {
  part: OpenPart | TypedPart;
  label: string;
  isLocked: boolean;
}

export function AnswerBox({ part, label, isLocked }: AnswerBoxProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const palette = usePalette();
  const { task, applyEdit } = useTaskContext();
  const text = useAnswers(answers => answers.texts[part.id] ?? '');
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection>(undefined);
  // Set only after inserting a symbol: a controlled selection fights the keyboard on Android.
  const [forcedSelection, setForcedSelection] = useState<Selection>();
  const [isFocused, setIsFocused] = useState(false);
  const [showsSymbols, setShowsSymbols] = useState(
    part === task.parts.find(({ kind }) => kind === 'open'),
  );
  const [wasRefused, setWasRefused] = useState(false);
  const isOpen = part.kind === 'open';
  const symbols = isOpen ? SYMBOLS_BY_SUBJECT[task.subjectId] : undefined;
  // Autocorrection would rewrite formulas, and would do a language exam's spelling for the student.
  const isProse = isOpen && !symbols;
  const usesAutoCorrect = isProse && task.subjectId !== 'english';

  function changeText(newText: string): void {
    setWasRefused(exceedsAnswerLength(newText));
    setForcedSelection(undefined);
    applyEdit({ kind: 'text', partId: part.id, text: newText });
  }

  const insertSymbol = useStableCallback((symbol: string) => {
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    changeText(text.slice(0, start) + symbol + text.slice(end));
    selectionRef.current = { start: start + symbol.length, end: start + symbol.length };
    setForcedSelection(selectionRef.current);
    inputRef.current?.focus();
  });

  return (
    <View style={layout.stackTight}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={text}
        readOnly={isLocked}
        multiline={isOpen}
        autoCapitalize={isProse ? 'sentences' : 'none'}
        autoCorrect={usesAutoCorrect}
        spellCheck={usesAutoCorrect}
        autoComplete="off"
        disableFullscreenUI
        placeholder={
          isLocked
            ? t('verdict.blank')
            : t(symbols ? 'task.paperPlaceholder' : 'task.answerPlaceholder')
        }
        placeholderTextColor={palette.textMuted}
        selection={forcedSelection}
        onChangeText={changeText}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        onFocus={() => {
          setIsFocused(true);
          setShowsSymbols(true);
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isOpen && styles.multiline,
          isFocused && styles.focused,
          isLocked ? styles.locked : styles.editable,
        ]}
      />
      {wasRefused && (
        <AppText role="alert" variant="caption" color="red">
          {t('task.tooLong', { limit: MAX_ANSWER_LENGTH })}
        </AppText>
      )}
      {(isOpen || !isLocked) && <AnswerStatus part={part} text={text} />}
      {symbols && showsSymbols && (
        <SymbolRow symbols={symbols} isDisabled={isLocked} onInsert={insertSymbol} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.ms,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    fontFamily: fonts.reading,
    fontSize: 16,
    color: palette.text,
  },
  // A bounded box scrolls its own caret into view, so a long essay stays above the keyboard.
  // A locked box is not bounded: Android cannot scroll a read-only one.
  editable: { maxHeight: 240 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: palette.primary },
  locked: { borderColor: palette.border, backgroundColor: palette.fill },
}));
