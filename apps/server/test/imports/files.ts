import writeExcelFile, { type SheetData } from 'write-excel-file/node';
import { newEmail, newOrgNumber } from '../support';

export type Row = Record<string, string>;

/** A clean row for a new apprentice at a new company. */
export const newRow = (changes: Row = {}): Row => ({
  Navn: 'Åse Ødegård',
  Fødselsdato: '12.04.2007',
  'E-post': newEmail(),
  Telefon: '91234567',
  Lærefag: 'Tømrerfaget',
  Bedrift: 'Bø Bygg AS',
  Organisasjonsnummer: newOrgNumber(),
  Startdato: '01.08.2025',
  Sluttdato: '01.08.2027',
  Stillingsprosent: '80',
  ...changes,
});

export function csvOf(rows: Row[], delimiter = ';'): string {
  const headings = [...new Set(rows.flatMap(Object.keys))];
  const lines = [headings, ...rows.map((row) => headings.map((heading) => row[heading] ?? ''))];
  return lines.map((cells) => `${cells.join(delimiter)}\r\n`).join('');
}

export const workbookOf = (sheets: Record<string, SheetData>): Promise<Buffer> =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

const dateCell = (date: string) => ({ type: Date, value: new Date(date), format: 'dd.mm.yyyy' });

const firstNames = ['Åse', 'Bjørn', 'Emma', 'Håkon', 'Máret', 'Ola', 'Sølvi', 'Yusuf', 'Ingrid', 'Jonas'];
const lastNames = ['Ødegård', 'Sæther', 'Hansen', 'Ås', 'Nguyen', 'Solberg', 'Kowalski'];

/** A list as an office keeps it, with five apprentices to a company. The first contract is on row 4, and each 50th is followed by an empty row. */
export function messyList(count: number, startYear: number): SheetData {
  const orgNumbers = Array.from({ length: Math.ceil(count / 5) }, newOrgNumber);
  const contactEmails = orgNumbers.map(newEmail);
  const rows = Array.from({ length: count }, (_, index) => {
    const company = Math.floor(index / 5);
    const oneOf = <T>(...ways: T[]) => ways[index % ways.length];
    const row = [
      oneOf(...lastNames),
      ` ${oneOf(...firstNames)} `,
      dateCell(new Date(Date.UTC(startYear - 20, 0, 1 + (index % 997))).toISOString()),
      oneOf(newEmail(), ` ${newEmail().toUpperCase()}`),
      oneOf(91234567, '912 34 567'),
      oneOf('Tømrerfaget', 'kokkfaget ', 'Bilfaget, lette kjøretøy'),
      `Fjord Bygg ${company + 1} AS`,
      oneOf<string | number>(Number(orgNumbers[company]), orgNumbers[company].replace(/(...)(?=.)/g, '$1 ')),
      oneOf<string | ReturnType<typeof dateCell>>(
        dateCell(`${startYear}-08-01`),
        `01.08.${startYear}`,
        `1.8.${startYear % 100}`,
        `${startYear}-08-01`,
      ),
      `31.07.${startYear + 2}`,
      oneOf<unknown>({ type: Number, value: 0.8, format: '0%' }, '80 %', 80),
      'Geir Haugen',
      contactEmails[company],
      oneOf(null, 'Ring før besøk'),
    ];
    return index % 50 === 49 ? [row, []] : [row];
  });
  const headings =
    'ETTERNAVN|fornavn |Født|E-post| Mobil|Lærefag|Lærebedrift|Org.nr.|Startdato|Sluttdato|Stilling %|Instruktør|Kontakt e-post|Merknad';
  return [['Lærlinger, løpende kontrakter'], [], headings.split('|'), ...rows.flat()] as SheetData;
}
