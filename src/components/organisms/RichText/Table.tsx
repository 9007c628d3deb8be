import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { useCardContentWidth } from '../../../hooks/useColumnWidth';
import type { Task } from '../../../modules/content/types';
import { sumBy } from '../../../modules/math';
import { spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import { SideScroller } from '../../atoms/SideScroller';
import { listLeaves } from './astText';
import { FONT_SIZES, FontSizeContext, useRichTextResources } from './contexts';
import { FORMULA_SCALE } from './Formula';

const CELL_PADDING = 6;
const BORDER_WIDTH = 1;

const ColumnWidthsContext = createContext<number[]>([]);

/** In em. Errs on the wide side, so that a word is not broken across lines. */
function estimateTextWidth(text: string): number {
  const narrowCount = text.match(/[ijl1tfr.,:;() ]/g)?.length ?? 0;
  const wideCount = text.match(/[mwMW%]/g)?.length ?? 0;
  return 0.2 + 0.64 * text.length - 0.28 * narrowCount + 0.32 * wideCount;
}

/** In em: the widest piece that cannot wrap, and the whole on one line. */
function measureCell(cell: ASTNode, formulas: Task['formulas']): { min: number; max: number } {
  const widths = listLeaves(cell).flatMap(leaf =>
    leaf.type === 'formula'
      ? (formulas[leaf.content]?.images ?? []).map(image => image.width * FORMULA_SCALE + 0.4)
      : leaf.content.split(/ (?!\d{3}\b|%)/).map(estimateTextWidth),
  );
  return { min: Math.max(...widths), max: sumBy(widths, width => width) };
}

/** Yoga has no table layout. Each column gets its minimum, and a share of the rest by its need. */
function getColumnWidths(
  table: ASTNode,
  formulas: Task['formulas'],
  fontSize: number,
  availableWidth: number,
): number[] {
  const rows = table.children.flatMap(section => section.children);
  const columns = (rows[0]?.children ?? []).map((_, index) => {
    const cells = rows
      .flatMap(row => row.children[index] ?? [])
      .map(cell => measureCell(cell, formulas));
    const min = Math.max(...cells.map(cell => cell.min));
    const max = Math.max(...cells.map(cell => cell.max));
    return { minWidth: min * fontSize + 2 * CELL_PADDING, weight: max - min + 1 };
  });
  const freeWidth = Math.max(0, availableWidth - sumBy(columns, column => column.minWidth));
  const totalWeight = sumBy(columns, column => column.weight);
  return columns.map(column => column.minWidth + (freeWidth * column.weight) / totalWeight);
}

export function Table({ node, children }: PropsWithChildren<{ node: ASTNode }>): ReactElement {
  const { formulas } = useRichTextResources();
  const fontSize = FONT_SIZES.table * useWindowDimensions().fontScale;
  const columnWidths = getColumnWidths(
    node,
    formulas,
    fontSize,
    useCardContentWidth() - 2 * BORDER_WIDTH,
  );
  return (
    <SideScroller>
      <View role="table" style={useStyles().table}>
        <FontSizeContext value="table">
          <ColumnWidthsContext value={columnWidths}>{children}</ColumnWidthsContext>
        </FontSizeContext>
      </View>
    </SideScroller>
  );
}

export function TableRow({
  isHeader,
  children,
}: PropsWithChildren<{ isHeader: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      {children}
    </View>
  );
}

export function TableCell({ node, children }: PropsWithChildren<{ node: ASTNode }>): ReactElement {
  const width = useContext(ColumnWidthsContext)[node.index];
  return (
    <View role={node.type === 'th' ? 'columnheader' : 'cell'} style={[useStyles().cell, { width }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  table: {
    borderWidth: BORDER_WIDTH,
    borderColor: palette.border,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: palette.fill },
  bodyRow: { borderTopWidth: BORDER_WIDTH, borderColor: palette.border },
  cell: { padding: CELL_PADDING },
}));
