import { StyleSheet, type TextStyle } from 'react-native';
import { hasParents, type ASTNode } from 'react-native-markdown-display';
import { fonts } from '../../../theme/typography';

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.readingBold },
  italic: { fontFamily: fonts.readingItalic },
  boldItalic: { fontFamily: fonts.readingBoldItalic },
});

/** The face of text inside `ancestors`, or undefined if none of them adds emphasis. */
export function getEmphasisStyle(ancestors: ASTNode[]): TextStyle | undefined {
  const isBold = hasParents(ancestors, 'strong');
  if (hasParents(ancestors, 'em')) {
    return isBold ? styles.boldItalic : styles.italic;
  }
  return isBold ? styles.bold : undefined;
}
