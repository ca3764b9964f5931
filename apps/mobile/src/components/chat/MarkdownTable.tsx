import { clamp, unzip } from 'es-toolkit';
import type { Tokens } from 'marked';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { MarkdownInline } from './MarkdownInline';

const CHARACTER_WIDTH = 9;
const MIN_COLUMN_WIDTH = 56;
const MAX_COLUMN_WIDTH = 180;

/** Rows are laid out separately, so a column needs a fixed width for its cells to align. */
function estimateColumnWidth(cells: Tokens.TableCell[]): number {
  const characterCount = Math.max(...cells.map(({ text }) => text.length));
  return clamp(
    characterCount * CHARACTER_WIDTH + 2 * spacing.sm,
    MIN_COLUMN_WIDTH,
    MAX_COLUMN_WIDTH,
  );
}

export function MarkdownTable({ token: { header, rows } }: { token: Tokens.Table }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const allRows = [header, ...rows];
  const columnWidths = unzip(allRows).map((cells) => estimateColumnWidth(cells) * fontScale);

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      style={[styles.table, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      {allRows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[
            styles.row,
            rowIndex === 0
              ? { backgroundColor: colors.fill }
              : { borderTopWidth: 1, borderTopColor: colors.border },
          ]}
        >
          {cells.map((cell, columnIndex) => (
            <Text
              key={columnIndex}
              weight={cell.header ? 'semibold' : 'regular'}
              style={[
                styles.cell,
                { width: columnWidths[columnIndex], textAlign: cell.align ?? 'auto' },
              ]}
            >
              <MarkdownInline tokens={cell.tokens} />
            </Text>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: radii.control },
  content: { flexDirection: 'column', flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, padding: spacing.sm },
});
