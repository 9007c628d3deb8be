import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { Text, useWindowDimensions } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { fonts } from '../../../theme/typography';
import { createThemedStyles } from '../../../theme/useTheme';
import { getSpokenText, listLeaves } from './astText';
import { FONT_SIZES, FontSizeContext, useRichTextResources } from './contexts';
import { WordFlow } from './WordFlow';

interface ParagraphProps extends PropsWithChildren {
  node?: ASTNode;
  isBold?: boolean;
}

/** One run of wrapping text. */
export function Paragraph({ node, isBold, children }: ParagraphProps): ReactElement {
  const styles = useStyles();
  const size = useContext(FontSizeContext);
  const { formulas } = useRichTextResources();
  const { fontScale } = useWindowDimensions();
  const style = [styles.text, styles[size], isBold && styles.bold];
  if (!node || !listLeaves(node).some(leaf => leaf.type === 'formula')) {
    return <Text style={style}>{children}</Text>;
  }
  // A phone's screen reader takes a `Text` as one element and skips the views inside it.
  const label = getSpokenText(node, formulas);
  // Android scales the gap for a view in a `Text` as it scales fonts, which is non-linear from
  // version 14 on, so the gap matches the formula only at the default text size.
  if (fontScale !== 1) {
    return <WordFlow node={node} label={label} textStyle={style} />;
  }
  return (
    <Text aria-label={label} style={style}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(palette => ({
  text: { maxWidth: '100%', overflow: 'visible', fontFamily: fonts.reading, color: palette.text },
  bold: { fontFamily: fonts.readingBold, color: palette.heading },
  reading: { fontSize: FONT_SIZES.reading },
  compact: { fontSize: FONT_SIZES.compact },
  table: { fontSize: FONT_SIZES.table },
}));
