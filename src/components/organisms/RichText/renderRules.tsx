import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hasParents, type ASTNode, type RenderRules } from 'react-native-markdown-display';
import { isBlockFormula } from '../../../modules/content/markdownParser';
import { layout, spacing } from '../../../theme/metrics';
import { Divider } from '../../atoms/Divider';
import { Code, CodeBlock, ListItem, Quote } from './blocks';
import { InlineFigure } from './Figure';
import { BlockFormula, InlineFormula } from './Formula';
import { Paragraph } from './Paragraph';
import { getEmphasisStyle } from './readingFont';
import { Table, TableCell, TableRow } from './Table';

/** Keeps the punctuation or case ending that touches a formula on its line. */
const WORD_JOINER = '\u2060';

function renderChildren(node: ASTNode, children: ReactNode[]): ReactElement {
  return <Fragment key={node.key}>{children}</Fragment>;
}

function renderEmphasis(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactElement {
  return (
    <Text key={node.key} style={getEmphasisStyle([node, ...parents])}>
      {children}
    </Text>
  );
}

function renderHeading(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <View key={node.key} accessible role="heading" style={styles.heading}>
      {children}
    </View>
  );
}

function renderList(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <View key={node.key} role="list" style={layout.stackTight}>
      {children}
    </View>
  );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactElement {
  const marker =
    list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + node.index}.` : '•';
  return (
    <ListItem key={node.key} marker={marker}>
      {children}
    </ListItem>
  );
}

function renderCell(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <TableCell key={node.key} node={node}>
      {children}
    </TableCell>
  );
}

function renderTextGroup(node: ASTNode, children: ReactNode[], [parent]: ASTNode[]): ReactElement {
  const [firstChild] = node.children;
  if (firstChild?.type === 'formula' && isBlockFormula(firstChild.content)) {
    return <BlockFormula key={node.key} source={firstChild.content} />;
  }
  return (
    <Paragraph key={node.key} node={node} isBold={/^(heading|th)/.test(parent?.type ?? '')}>
      {children}
    </Paragraph>
  );
}

function renderText(node: ASTNode, _: ReactNode[], [parent]: ASTNode[]): string {
  const followsFormula =
    parent?.children[node.index - 1]?.type === 'formula' && !node.content.startsWith(' ');
  const precedesFormula =
    parent?.children[node.index + 1]?.type === 'formula' && !node.content.endsWith(' ');
  return (followsFormula ? WORD_JOINER : '') + node.content + (precedesFormula ? WORD_JOINER : '');
}

/** One rule for each node type that the content compiler lets through. */
export const RENDER_RULES: RenderRules = {
  body: renderChildren,
  paragraph: renderChildren,
  inline: renderChildren,
  textgroup: renderTextGroup,
  text: renderText,
  softbreak: () => '\n',
  hardbreak: () => null,
  strong: renderEmphasis,
  em: renderEmphasis,
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  hr: node => <Divider key={node.key} />,
  blockquote: (node, children) => <Quote key={node.key}>{children}</Quote>,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  code_inline: node => <Code key={node.key} code={node.content} />,
  fence: node => <CodeBlock key={node.key} code={node.content} />,
  table: (node, children) => (
    <Table key={node.key} node={node}>
      {children}
    </Table>
  ),
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children, parents) => (
    <TableRow key={node.key} isHeader={hasParents(parents, 'thead')}>
      {children}
    </TableRow>
  ),
  th: renderCell,
  td: renderCell,
  formula: node => <InlineFormula key={node.key} source={node.content} />,
  image: node => <InlineFigure key={node.key} node={node} />,
};

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: -6 },
});
