import type { FileReply } from '../core';
import type { Pdf } from './pdf-content';
import type { Sheet } from './spreadsheet';

export type * from './pdf-content';
export type { Sheet, SheetColumn } from './spreadsheet';

// Both writers load on first use, which is in a worker thread.

const fileName = (name: string, extension: string) =>
  `${name.replace(/[\\/:*?"<>|\p{Cc}]/gu, '-').slice(0, 120)}.${extension}`;

/** `name` is the file's name without its extension. */
export async function pdfReply(name: string, pdf: Pdf): Promise<FileReply> {
  const { writePdf } = await import('./pdf');
  return { name: fileName(name, 'pdf'), contentType: 'application/pdf', bytes: await writePdf(pdf) };
}

export async function spreadsheetReply(name: string, sheets: Sheet[]): Promise<FileReply> {
  const { writeSpreadsheet } = await import('./spreadsheet');
  return {
    name: fileName(name, 'xlsx'),
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    bytes: await writeSpreadsheet(sheets),
  };
}
