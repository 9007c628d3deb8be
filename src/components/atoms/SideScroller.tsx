import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** For content that may be wider than the column. Narrower content is stretched to fill it. */
export function SideScroller({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 }, content: { flexGrow: 1 } });
