import { refuse } from '@laeretid/domain';
import { Unzip, UnzipInflate, zipSync } from 'fflate';

// 10,000 rows of 40 columns come to about half of each.
const MOST_UNPACKED_BYTES = 40 * 1024 * 1024;
const MOST_CELLS = 2_000_000;
const MOST_PARTS = 2_000;

// Deflate packs at most about 1,000 to 1, so one slice cannot overshoot the limit by much.
const SLICE_BYTES = 8 * 1024;

/** Counts what really comes out, since a ZIP's own sizes can say anything. */
function unpackXml(bytes: Uint8Array): Map<string, Uint8Array[]> {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const unzip = new Unzip((part) => {
    if (!/^xl\/.*\.(xml|rels)$/.test(part.name) || /^xl\/(pivot|drawings|calcChain)/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    if (size > MOST_UNPACKED_BYTES || parts.size > MOST_PARTS) refuse('import_too_large');
  }
  return parts;
}

/** The reader fills in every cell up to the farthest, so one stray value in a far corner would cost gigabytes. */
function cellsSpanned(xml: string): number {
  let [row, lastRow, lastFilledRow, lastColumn] = [0, 0, 0, 0];
  for (const [tag, letters = '', digits] of xml.matchAll(
    /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r=["']([A-Z]*)(\d+)[^<>]*>/g,
  )) {
    row = letters ? Math.max(row, Number(digits)) : Number(digits);
    lastRow = Math.max(lastRow, row);
    if (!letters || tag.endsWith('/>')) continue;
    lastFilledRow = row;
    lastColumn = Math.max(
      lastColumn,
      [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return lastRow + lastFilledRow * lastColumn;
}

// The reader knows the 1904 calendar only as `"1"`, where LibreOffice writes `"true"`, and takes `#N/A` for an empty cell.
const withoutPitfalls = (xml: string) =>
  xml.replace('date1904="true"', 'date1904="1"').replace(/(<(?:\w+:)?c\s[^<>]*t=)"e"/g, '$1"str"');

/** The workbook's sheets, packed again once they are known to be of a size that can be read. */
export function checkedWorkbook(bytes: Uint8Array): ArrayBuffer {
  const parts = unpackXml(bytes);
  if (!parts.has('xl/workbook.xml')) refuse('import_wrong_type');
  let cells = 0;
  const checked = [...parts].map(([name, chunks]) => {
    const xml = Buffer.concat(chunks).toString();
    cells += cellsSpanned(xml);
    if (cells > MOST_CELLS) refuse('import_too_large');
    return [name, Buffer.from(withoutPitfalls(xml))] as const;
  });
  return zipSync(Object.fromEntries(checked), { level: 0 }).buffer;
}
