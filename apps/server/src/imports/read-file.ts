import { isUtf8 } from 'node:buffer';
import { text } from 'node:stream/consumers';
import { importTitleRows, limits, refuse, Refusal, type Sheet, type SheetCell, type SheetRow } from '@laeretid/domain';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { checkedWorkbook } from './workbook';

const MOST_COLUMNS = 500;
const MOST_LINES = 2 ** 20;
const SAMPLE_LENGTH = 100_000;

const isFilled = (cell: SheetCell) => cell !== null && (typeof cell !== 'string' || cell.trim() !== '');

function addRow(rows: SheetRow[], line: number, cells: SheetCell[]): void {
  const width = cells.findLastIndex(isFilled) + 1;
  if (width > MOST_COLUMNS || line > MOST_LINES) refuse('import_too_large');
  if (width > 0) rows.push({ line, cells: cells.slice(0, MOST_COLUMNS) });
}

async function decode(bytes: Uint8Array): Promise<string> {
  if (isUtf8(bytes)) return new TextDecoder().decode(bytes);
  const decoder = new AutoDetectDecoderStream({ defaultEncoding: 'windows-1252', minConfidence: 0.96 });
  // It guesses from all of its first chunk, which for a whole file takes seconds and hundreds of megabytes.
  decoder.write(bytes.subarray(0, SAMPLE_LENGTH));
  return text(decoder.end(bytes.subarray(SAMPLE_LENGTH)));
}

async function readCsv(bytes: Uint8Array): Promise<Sheet> {
  const content = await decode(bytes);
  if (content.includes('\0')) refuse('import_wrong_type');
  const rows: SheetRow[] = [];
  let line = 0;
  // Excel shows no row for its own `sep=;` line.
  const lines = content.replace(/^sep=.(\r\n?|\n)/, '').split(/\r\n?|\n/, MOST_LINES + 2);
  if (lines.length > MOST_LINES + 1) refuse('import_too_many_rows');
  const csv = lines.join('\n');
  // Guessing and fast mode each split all that they are given into lines, before any limit can stop them.
  const { meta } = Papa.parse(csv.slice(0, SAMPLE_LENGTH), {
    delimitersToGuess: [';', '\t', ',', '|'],
    preview: 1,
  });
  Papa.parse<string[]>(csv, {
    delimiter: meta.delimiter,
    fastMode: false,
    step({ data, errors }) {
      addRow(rows, ++line, data);
      if (errors.some(({ type }) => type === 'Quotes')) refuse('import_open_quote', { row: line });
      if (rows.length > limits.importRows + importTitleRows + 1) refuse('import_too_many_rows');
    },
  });
  return { name: '', rows };
}

async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return (await readWorkbook(checkedWorkbook(bytes))).map(({ sheet, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => addRow(rows, index + 1, cells as SheetCell[]));
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('import_unreadable');
  }
}

/** Goes by the content, since a file's name often says another type. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const type = (await fileTypeFromBuffer(bytes.subarray(0, 16)))?.ext;
  if (type === 'pdf' || type === 'cfb') refuse('import_wrong_type');
  return type === 'zip' ? readXlsx(bytes) : [await readCsv(bytes)];
}
