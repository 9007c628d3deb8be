import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useLocale } from '../../../../i18n/useLocale';
import type { SubjectId } from '../../../../modules/content/types';
import { layout, spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';
import { AppText } from '../../../atoms/AppText';
import { Touchable } from '../../../atoms/Touchable';

const MATH_SYMBOLS = [...'√²π·≈≤≥≠=()/^−³°±∞∫⇔αβ'];

export const SYMBOLS_BY_SUBJECT: Partial<Record<SubjectId, string[]>> = {
  'math-advanced': MATH_SYMBOLS,
  'math-basic': MATH_SYMBOLS,
  physics: [...'√²πρΔ≈·=()/^−³°λμΩωηαβγΣ'],
};

interface SymbolRowProps {
  symbols: string[];
  isDisabled: boolean;
  onInsert(symbol: string): void;
}

export const SymbolRow = memo(function SymbolRow({
  symbols,
  isDisabled,
  onInsert,
}: SymbolRowProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.row, isDisabled && styles.disabled]}
    >
      {symbols.map(symbol => (
        <Touchable
          key={symbol}
          aria-label={t('task.insertSymbol', { symbol })}
          isRepeatable
          disabled={isDisabled}
          style={[layout.center, styles.key]}
          onPress={() => onInsert(symbol)}
        >
          <AppText>{symbol}</AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
});

const useStyles = createThemedStyles(palette => ({
  row: { gap: spacing.xs },
  disabled: { opacity: 0.4 },
  key: { borderRadius: 10, backgroundColor: palette.fill },
}));
