import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, space, textScale } from '@/theme';
import { Txt } from './Txt';

type Column = { title: string; numeric?: boolean; minWidth?: number };

type Props = {
  /** The table's name for screen readers. */
  label: string;
  columns: readonly Column[];
  rows: readonly { key: string; cells: readonly ReactNode[] }[];
  totals?: readonly ReactNode[];
};

/** A small table for inside a panel. It scrolls sideways where it does not fit. */
export function FiguresTable({ label, columns, rows, totals }: Props) {
  const line = (key: string, cells: readonly ReactNode[], kind: 'head' | 'body' | 'totals') => (
    <View
      key={key}
      role="row"
      style={[styles.row, kind !== 'head' && styles.ruled, kind === 'totals' && styles.totals]}
    >
      {columns.map(({ numeric, minWidth = 104 }, index) => (
        <View
          key={index}
          role={kind === 'head' ? 'columnheader' : 'cell'}
          style={[styles.cell, { width: minWidth * textScale }, numeric && styles.right]}
        >
          {typeof cells[index] === 'object' ? (
            cells[index]
          ) : (
            <Txt
              variant={kind === 'body' ? 'supporting' : 'label'}
              color={kind === 'head' ? palette.supporting : palette.title}
              style={numeric && styles.figure}
            >
              {cells[index]}
            </Txt>
          )}
        </View>
      ))}
    </View>
  );

  return (
    <ScrollView horizontal tabIndex={0} style={styles.scroll} contentContainerStyle={styles.fill}>
      <View role="table" aria-label={label} style={styles.fill}>
        {line(
          'head',
          columns.map(({ title }) => title),
          'head',
        )}
        {rows.map(({ key, cells }) => line(key, cells, 'body'))}
        {totals && line('totals', totals, 'totals')}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, outlineColor: palette.focus },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1, borderColor: palette.cardBorder },
  totals: { backgroundColor: palette.caution },
  cell: { flexGrow: 1, alignItems: 'flex-start', paddingHorizontal: space.sm, paddingVertical: space.md },
  right: { alignItems: 'flex-end' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
