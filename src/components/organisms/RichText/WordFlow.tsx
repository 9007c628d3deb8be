import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { InlineFormula } from './Formula';
import { getEmphasisStyle } from './readingFont';

interface Fragment {
  type: string;
  content: string;
  style?: TextStyle;
}

/** Splits text after each space. */
function listFragments(node: ASTNode, ancestors: ASTNode[]): Fragment[] {
  if (node.children.length > 0) {
    return node.children.flatMap(child => listFragments(child, [node, ...ancestors]));
  }
  const contents =
    node.type === 'text' ? (node.content.match(/[^ ]* |[^ ]+/g) ?? []) : [node.content];
  return contents.map(content => ({
    type: node.type,
    content,
    style: getEmphasisStyle(ancestors),
  }));
}

/** Groups the fragments that no space or line break separates. */
function groupIntoWords(fragments: Fragment[]): Fragment[][] {
  const words: Fragment[][] = [[]];
  for (const fragment of fragments) {
    if (fragment.type === 'softbreak') {
      words.push([fragment], []);
      continue;
    }
    words.at(-1)?.push(fragment);
    if (fragment.content.endsWith(' ')) {
      words.push([]);
    }
  }
  return words;
}

interface WordFlowProps {
  node: ASTNode;
  label: string;
  textStyle: StyleProp<TextStyle>;
}

/** Lays a paragraph out word by word, with its formulas as ordinary views. */
export function WordFlow({ node, label, textStyle }: WordFlowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={label} style={styles.flow}>
      {groupIntoWords(listFragments(node, [])).map((word, wordIndex) => (
        <View
          key={wordIndex}
          style={word[0]?.type === 'softbreak' ? styles.lineBreak : styles.flow}
        >
          {word.map(({ type, content, style }, index) =>
            type === 'formula' ? (
              <InlineFormula key={index} source={content} />
            ) : (
              // An ordinary space at the end of a `Text` may be measured as having no width.
              <Text key={index} style={[textStyle, style]}>
                {content.replace(/ $/, '\u00A0')}
              </Text>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flow: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  lineBreak: { width: '100%', height: 0 },
});
