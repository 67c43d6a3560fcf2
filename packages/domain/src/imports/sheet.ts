import type { Problem } from '../problems';

/** A workbook's date is midnight UTC of that day, plus any time of day. A CSV file holds only text. */
export type SheetCell = string | number | boolean | Date | null;

export interface SheetRow {
  /** As the spreadsheet numbers it, from 1. */
  line: number;
  cells: readonly SheetCell[];
}

export interface Sheet {
  name: string;
  /** The rows that hold anything. */
  rows: readonly SheetRow[];
}

/** Something to say about one place in the file. */
export interface Finding extends Problem {
  row: number;
  /** The heading as the file has it. Empty when the whole row is meant. */
  column: string;
  value?: string;
}
