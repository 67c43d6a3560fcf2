import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';

/** A PDF's text on one line. */
export async function textOfPdf(pdf: Uint8Array): Promise<string> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.join(' ').replace(/\s+/g, ' ');
}

export const sheetsOf = (workbook: Uint8Array) => readExcelFile(Buffer.from(workbook));
