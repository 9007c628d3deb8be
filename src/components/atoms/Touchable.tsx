import { useContext, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';
import { ReportTapContext } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** For steppers and keys, where each of two quick taps counts. */
  isRepeatable?: boolean;
}

/** The base of every control: a thumb-sized target with pressed feedback and a double tap guard. */
export function Touchable({
  onPress,
  style,
  isRepeatable,
  ...pressableProps
}: TouchableProps): ReactElement {
  const reportTap = useContext(ReportTapContext);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={({ nativeEvent }) => {
        // A press from a keyboard or a screen reader has no coordinates.
        if (!isRepeatable && nativeEvent.pageX) {
          reportTap({ x: nativeEvent.pageX, y: nativeEvent.pageY });
        }
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
