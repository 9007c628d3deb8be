import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useLocale } from '../../i18n/useLocale';
import type { Tone } from '../../theme/colors';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/useTheme';
import { AppText } from './AppText';

const SIZE = 50;
const STROKE_WIDTH = 4;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface ProgressRingProps {
  percentage: number;
  tone: Tone;
}

export const ProgressRing = memo(function ProgressRing({
  percentage,
  tone,
}: ProgressRingProps): ReactElement {
  const palette = usePalette();
  const { t } = useLocale();
  const size = SIZE * Math.max(1, useWindowDimensions().fontScale);
  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...CIRCLE} stroke={palette.track} />
          {percentage > 0 && (
            <Circle
              {...CIRCLE}
              stroke={palette.tones[tone].text}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
              transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
            />
          )}
        </Svg>
      </View>
      <AppText variant="chip">{t('common.percentage', { value: percentage })}</AppText>
    </View>
  );
});
