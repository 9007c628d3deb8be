import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_MAX_WIDTH, spacing } from '../theme/metrics';

/** The width of the centred column. */
export function useColumnWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(COLUMN_MAX_WIDTH, useSafeAreaFrame().width - left - right);
}

/** The width inside the padding and border of a card in the column. */
export function useCardContentWidth(): number {
  return useColumnWidth() - 4 * spacing.md - 2;
}

/** True if the column is narrower than `width` once the system's text size is allowed for. */
export function useIsColumnNarrowerThan(width: number): boolean {
  return useColumnWidth() / useWindowDimensions().fontScale < width;
}
