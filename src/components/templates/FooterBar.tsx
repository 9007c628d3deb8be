import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { BAR_MAX_FONT_SCALE, layout, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { MaxFontScaleContext } from '../atoms/AppText';

/** A bar fixed under a screen's content. It gives its room to the keyboard. */
export function FooterBar({ children }: PropsWithChildren): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={[layout.column, styles.content]}>
        <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.ms,
  },
}));
