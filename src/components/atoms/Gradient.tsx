import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = { down: { x2: 0, y2: 1 }, right: { x2: 1, y2: 0 }, diagonal: { x2: 1, y2: 1 } };

interface GradientProps {
  colors: readonly string[];
  direction: keyof typeof END_POINTS;
  borderRadius?: number;
}

/** Fills its parent, behind the siblings that follow it. */
export const Gradient = memo(function Gradient({
  colors,
  direction,
  borderRadius,
}: GradientProps): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[styles.fill, { borderRadius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} {...END_POINTS[direction]}>
            {colors.map((color, index) => (
              <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
