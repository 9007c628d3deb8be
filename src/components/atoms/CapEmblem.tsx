import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { brand } from '../../theme/colors';

/** The white student cap. `assets/icon/` has the same drawing for the launcher icons. */
export function CapEmblem({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M20 62C20 88 80 88 80 62Z" fill={brand.scrim} />
        <Path
          d="M31 73C38 78 48 79 55 78"
          stroke={brand.indigo}
          strokeWidth={2}
          strokeLinecap="round"
          fill="none"
        />
        <Path
          d="M50 18C76 18 96 25 96 36C96 43 89 48 82 51H18C11 48 4 43 4 36C4 25 24 18 50 18Z"
          fill={brand.white}
        />
        <Path d="M18 48C38 44 62 44 82 48L81 66C62 63 38 63 19 66Z" fill={brand.navy} />
        <Circle cx={50} cy={54.5} r={5} fill={brand.gold} />
      </Svg>
    </View>
  );
}
