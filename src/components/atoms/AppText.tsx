import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { brand, type Palette, type Tone } from '../../theme/colors';
import { typography } from '../../theme/typography';
import { usePalette } from '../../theme/useTheme';

export type TextColor =
  | Tone
  | 'text'
  | 'textMuted'
  | 'heading'
  | 'primary'
  | 'onPrimary'
  | 'white'
  | 'onNavyMuted'
  | 'onNavyWarning'
  | 'limeLight'
  | 'navy';

/** As in both systems' own type scales, large text grows less, so a long word still fits. */
const LARGE_TEXT_MAX_SCALE = 1.6;

/** Caps the growth of the texts inside a fixed bar. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function resolveColor(palette: Palette, color: TextColor): string {
  switch (color) {
    case 'text':
    case 'textMuted':
    case 'heading':
    case 'primary':
    case 'onPrimary':
      return palette[color];
    case 'white':
    case 'onNavyMuted':
    case 'onNavyWarning':
    case 'limeLight':
    case 'navy':
      return brand[color];
    default:
      return palette.tones[color].text;
  }
}

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof typography;
  color?: TextColor;
  isCentered?: boolean;
  /** In a row: `fill` takes the free width, `fixed` never wraps to make room for others. */
  sizing?: 'shrink' | 'fill' | 'fixed';
  /** Digits of equal width, for a number that changes in place. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  sizing = 'shrink',
  isTabular,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const isLarge = variant === 'display' || variant === 'title';
  const maxFontScale =
    useContext(MaxFontScaleContext) ?? (isLarge ? LARGE_TEXT_MAX_SCALE : undefined);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        styles[sizing],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        { color: resolveColor(palette, color) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  fill: { flex: 1, minWidth: 0 },
  fixed: { flexShrink: 0 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
