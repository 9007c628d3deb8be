import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Room under the box for its character count and symbol row. */
const CLEARANCE = 88;

/**
 * Scrolls the focused box above the keyboard, which iOS does not do for a multiline one.
 * Returns the scroll view's `onScroll`.
 */
export function useKeyboardScroll(
  scrollRef: RefObject<ScrollView | null>,
): ScrollViewProps['onScroll'] {
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, y, _width, height) => {
        const overlap = y + height + CLEARANCE - endCoordinates.screenY;
        if (overlap > 0) {
          scrollRef.current?.scrollTo({ y: offsetRef.current + overlap, animated: false });
        }
      });
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return ({ nativeEvent }) => {
    offsetRef.current = nativeEvent.contentOffset.y;
  };
}
