import type { ASTNode } from 'react-native-markdown-display';
import type { Task } from '../../../modules/content/types';

export function listLeaves(node: ASTNode): ASTNode[] {
  return node.children.length === 0 ? [node] : node.children.flatMap(listLeaves);
}

/** The node's text, with each formula in words. */
export function getSpokenText(node: ASTNode, formulas: Task['formulas']): string {
  return listLeaves(node)
    .map(leaf =>
      leaf.type === 'formula' ? formulas[leaf.content]?.spokenText : leaf.content || ' ',
    )
    .join('');
}
