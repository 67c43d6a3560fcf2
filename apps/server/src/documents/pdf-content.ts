import type { IsoDate, Language } from '@laeretid/domain';

export interface PdfColumn {
  heading: string;
  /** Its share of the width, beside the other columns'. 1 unless given. */
  share?: number;
  align?: 'right';
}

export interface PdfTable {
  columns: PdfColumn[];
  rows: string[][];
  /** A last row in bold. */
  total?: string[];
}

/** Long text flows onto more pages, and a table repeats its headings on each. */
export type PdfBlock =
  | { heading: string }
  | { subheading: string }
  | { text: string }
  /** Small and grey. */
  | { aside: string }
  | { facts: [label: string, value: string][] }
  | { table: PdfTable }
  | { pageBreak: true };

export interface Pdf {
  title: string;
  subtitle?: string;
  language: Language;
  /** Printed at the foot of each page. */
  madeOn: IsoDate;
  blocks: PdfBlock[];
}
