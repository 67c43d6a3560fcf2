import writeExcelFile, { type Cell } from 'write-excel-file/node';

export interface SheetColumn {
  heading: string;
  /** A `date` cell is `YYYY-MM-DD`, and `money` is kroner, as the API's string or a number. `text` unless given. */
  kind?: 'text' | 'date' | 'money' | 'number';
  /** In characters. */
  width?: number;
}

type Value = string | number | null;

export interface Sheet {
  /** At most 31 characters. Never a user's text, since Excel forbids several signs in it. */
  name: string;
  columns: SheetColumn[];
  rows: Value[][];
  /** A last row in bold. A column of dates or numbers takes only those, or null. */
  total?: Value[];
}

function toCell({ kind = 'text' }: SheetColumn, value: Value | undefined, bold = false): Cell {
  if (value === null || value === undefined) return null;
  const weight = bold ? { fontWeight: 'bold' as const } : {};
  // Typed as a string, a text that starts with `=` is never a formula.
  if (kind === 'text') return { type: String, value: String(value), format: '@', ...weight };
  if (kind === 'date') return { type: Date, value: new Date(`${value}T00:00:00Z`), format: 'dd.mm.yyyy', ...weight };
  return { type: Number, value: Number(value), format: kind === 'money' ? '#,##0.00' : undefined, ...weight };
}

export function writeSpreadsheet(sheets: Sheet[]): Promise<Buffer> {
  return writeExcelFile(
    sheets.map(({ name, columns, rows, total }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: columns.map(({ heading, kind = 'text', width }) => ({
        width: width ?? Math.max(heading.length + 2, kind === 'text' ? 26 : 13),
      })),
      data: [
        columns.map(({ heading }) => toCell({ heading }, heading, true)),
        ...(total ? [...rows, total] : rows).map((row) =>
          columns.map((column, index) => toCell(column, row[index], row === total)),
        ),
      ],
    })),
  ).toBuffer();
}
