import type { ReactElement, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing } from '../../theme/metrics';

interface ScrollColumnProps extends Pick<ScrollViewProps, 'children' | 'onScroll'> {
  ref?: Ref<ScrollView>;
  /** Set if a bar under the column already keeps clear of the home indicator. */
  hasFooter?: boolean;
}

export function useColumnContentStyle(hasFooter = false): StyleProp<ViewStyle> {
  const { bottom } = useSafeAreaInsets();
  return [layout.column, styles.content, !hasFooter && { paddingBottom: bottom + spacing.md }];
}

/** The scrolling, centred body of a screen. */
export function ScrollColumn({ hasFooter, ...scrollProps }: ScrollColumnProps): ReactElement {
  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      style={layout.fill}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useColumnContentStyle(hasFooter), layout.stack]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.md } });
