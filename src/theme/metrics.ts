import { StyleSheet } from 'react-native';
import { brand } from './colors';

export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;
export const radii = { chip: 6, button: 12, card: 16, sheet: 24, pill: 999 } as const;
export const TOUCH_TARGET = 44;
export const COLUMN_MAX_WIDTH = 640;
/** Bars that stay on screen grow less than content does, so that they leave room for it. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.04)',
  glow: `0 6px 24px ${brand.limeGlow}`,
  softGlow: '0 8px 20px rgba(148, 194, 60, 0.16)',
} as const;

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: { width: '100%', maxWidth: COLUMN_MAX_WIDTH, alignSelf: 'center' },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowBetween: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  baseline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  stackTight: { gap: spacing.sm },
  stack: { gap: spacing.ms },
});
