import { useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useCardContentWidth } from '../../../hooks/useColumnWidth';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { FormulaImage } from '../../../modules/content/types';
import { clamp } from '../../../modules/math';
import { spacing } from '../../../theme/metrics';
import { usePalette } from '../../../theme/useTheme';
import { FONT_SIZES, FontSizeContext, useRichTextResources } from './contexts';
import { SideScroller } from '../../atoms/SideScroller';

/** Pixels per formula unit (1/1000 em) and pixel of font size. Matches the two x-heights. */
export const FORMULA_SCALE = 1.1 / 1000;
/** A block formula shrinks this far to fit before it scrolls. */
const MIN_BLOCK_SCALE = 0.72;
/** The room that a list marker, or an option's control and padding, takes from a line. */
const LINE_INDENT = 72;
/** In formula units. Italic glyphs overhang their box. */
const OVERHANG = 40;

function useFormulaScale(): number {
  return FONT_SIZES[useContext(FontSizeContext)] * useWindowDimensions().fontScale * FORMULA_SCALE;
}

function getOuterWidth(image: FormulaImage): number {
  return image.width + 2 * OVERHANG;
}

function FormulaSvg({ image, scale }: { image: FormulaImage; scale: number }): ReactElement {
  const { taskLoader } = useEnvironment();
  const color = usePalette().text;
  // Phones truncate the size to whole points. The extra height goes on top to keep the baseline.
  const width = Math.ceil(getOuterWidth(image) * scale);
  const height = Math.ceil((image.ascent + image.depth) * scale);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={[-OVERHANG, image.depth - height / scale, width / scale, height / scale].join(' ')}
    >
      <Path d={taskLoader.expandGlyphs(image.path)} fill={color} stroke={color} strokeWidth={8} />
    </Svg>
  );
}

/** A view in a `Text` stands on the baseline, so it is shifted down by the formula's depth. */
export function InlineFormula({ source }: { source: string }): ReactElement[] {
  const formula = useRichTextResources().formulas[source];
  const preferredScale = useFormulaScale();
  const maxWidth = useCardContentWidth() - LINE_INDENT;
  return (formula?.images ?? []).map((image, index) => {
    const scale = Math.min(preferredScale, maxWidth / getOuterWidth(image));
    return (
      <View
        key={index}
        role="img"
        aria-label={formula?.spokenText}
        aria-hidden={index > 0}
        style={{ transform: [{ translateY: image.depth * scale }] }}
      >
        <FormulaSvg image={image} scale={scale} />
      </View>
    );
  });
}

export function BlockFormula({ source }: { source: string }): ReactElement[] {
  const formula = useRichTextResources().formulas[source];
  const preferredScale = useFormulaScale();
  const maxWidth = Math.floor(useCardContentWidth()) - 1;
  return (formula?.images ?? []).map((image, index) => (
    <SideScroller key={index}>
      <View accessible role="img" aria-label={formula?.spokenText} style={styles.block}>
        <FormulaSvg
          image={image}
          scale={clamp(
            maxWidth / getOuterWidth(image),
            preferredScale * MIN_BLOCK_SCALE,
            preferredScale,
          )}
        />
      </View>
    </SideScroller>
  ));
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.xs },
});
