import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { fonts } from '../../../theme/typography';
import { createThemedStyles } from '../../../theme/useTheme';
import { getSpokenText, listLeaves } from './astText';
import { FONT_SIZES, FontSizeContext, useRichTextResources } from './contexts';

interface ParagraphProps extends PropsWithChildren {
  node?: ASTNode;
  isBold?: boolean;
}

/** One run of wrapping text. */
export function Paragraph({ node, isBold, children }: ParagraphProps): ReactElement {
  const styles = useStyles();
  const size = useContext(FontSizeContext);
  const { formulas } = useRichTextResources();
  // A phone's screen reader takes a `Text` as one element and skips the views inside it.
  const hasFormula = node && listLeaves(node).some(leaf => leaf.type === 'formula');
  return (
    <Text
      aria-label={hasFormula ? getSpokenText(node, formulas) : undefined}
      style={[styles.text, styles[size], isBold && styles.bold]}
    >
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(palette => ({
  text: { fontFamily: fonts.reading, color: palette.text },
  bold: { fontFamily: fonts.readingBold, color: palette.heading },
  reading: { fontSize: FONT_SIZES.reading },
  compact: { fontSize: FONT_SIZES.compact },
  table: { fontSize: FONT_SIZES.table },
}));
