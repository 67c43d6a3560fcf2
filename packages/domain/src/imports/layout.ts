import { limits } from '../api';
import { refuse } from '../problems';
import { cellText } from './cells';
import { columnLetter, columnOfHeading, importColumnWords, type ImportColumn } from './columns';
import type { Finding, Sheet, SheetRow } from './sheet';

/** How many filled rows a title may take above the headings. */
export const importTitleRows = 30;

/** So many known headings make a sheet a list of contracts, and not one of companies or of notes. */
const HEADINGS_OF_A_LIST = 6;

export interface SheetColumn {
  letter: string;
  heading: string;
  /** Its first value. */
  sample: string;
  /** Null when it is ignored. */
  readAs: ImportColumn | null;
}

export interface SheetLayout {
  sheet: string;
  header: SheetRow;
  /** By position in the sheet. */
  columns: SheetColumn[];
  rows: SheetRow[];
  /** While there is any, no row can be read. */
  problems: Finding[];
}

export interface LayoutChoices {
  sheet?: string;
  /** By column letter, in place of what the heading says. */
  columns?: Partial<Record<string, ImportColumn | 'ignore'>>;
}

const bestOf = <T>(items: readonly T[], score: (item: T) => number): T | undefined =>
  items.reduce<T | undefined>(
    (best, item) => (best === undefined || score(item) > score(best) ? item : best),
    undefined,
  );

const textsOf = ({ cells }: SheetRow) => cells.map(cellText);
const knownHeadings = (row: SheetRow) => new Set(textsOf(row).flatMap((text) => columnOfHeading(text) ?? [])).size;

/** The row with most known headings or, where too few are known, the first of the fullest. */
function headerOf({ rows }: Sheet): SheetRow | undefined {
  const top = rows.slice(0, importTitleRows + 1);
  const known = bestOf(top, knownHeadings);
  return known && knownHeadings(known) > 1 ? known : bestOf(top, (row) => textsOf(row).filter(Boolean).length);
}

function missingColumns(present: ReadonlySet<ImportColumn | null>): ImportColumn[] {
  // Beside a last name alone, "Navn" may hold either the first name or the whole.
  const names: ImportColumn[] =
    present.has('firstName') || present.has('lastName') ? ['firstName', 'lastName'] : ['name'];
  const others: ImportColumn[] = ['email', 'trade', 'companyName', 'orgNumber', 'startDate', 'endDate', 'positionPct'];
  return [...names, ...others].filter((column) => !present.has(column));
}

export const labelOfColumn = ({ heading, letter }: SheetColumn): string => heading || letter;

function columnProblems(columns: readonly SheetColumn[], row: number): Finding[] {
  const twice = columns.flatMap((column): Finding[] => {
    const first = columns.find(({ readAs }) => readAs === column.readAs);
    if (!column.readAs || !first || first === column) return [];
    const params = { first: first.letter, second: column.letter };
    return [{ row, column: labelOfColumn(column), code: 'import_column_twice', params }];
  });
  const missing = missingColumns(new Set(columns.map(({ readAs }) => readAs))).map((column): Finding => {
    const { nb, en } = importColumnWords[column];
    return { row, column: nb, code: 'import_column_missing', params: { nb, en } };
  });
  return [...twice, ...missing];
}

/** Finds the sheet, its headings and what each column holds. */
export function findLayout(sheets: readonly Sheet[], choices: LayoutChoices = {}): SheetLayout {
  const offered = sheets.flatMap((sheet) => {
    if (choices.sheet !== undefined && sheet.name !== choices.sheet) return [];
    const header = headerOf(sheet);
    if (!header) return [];
    const headings = textsOf(header).join().toLowerCase();
    // A list made for printing repeats its headings on each page.
    const rows = sheet.rows.filter((row) => row.line > header.line && textsOf(row).join().toLowerCase() !== headings);
    return [{ sheet: sheet.name, header, rows, known: knownHeadings(header) }];
  });
  const lists = offered.filter(({ known, rows }) => known >= HEADINGS_OF_A_LIST && rows.length > 0);
  const { sheet, header, rows } =
    bestOf(lists.length > 0 ? lists : offered, ({ known }) => known) ??
    refuse(choices.sheet === undefined ? 'import_empty' : 'import_unknown_sheet');
  if (rows.length > limits.importRows) refuse('import_too_many_rows');

  const columns = textsOf(header).map((heading, index): SheetColumn => {
    const letter = columnLetter(index);
    const chosen = choices.columns?.[letter] ?? columnOfHeading(heading);
    const sample = cellText(rows.find(({ cells }) => cellText(cells[index]))?.cells[index]);
    const readAs = chosen === 'ignore' ? null : chosen;
    return { letter, heading: heading.slice(0, limits.name), sample: sample.slice(0, limits.name), readAs };
  });

  const here = { row: header.line, column: '' };
  const problems = columnProblems(columns, header.line);
  if (rows.length === 0) problems.push({ ...here, code: 'import_no_rows' });
  if (lists.length > 1) {
    const names = lists.map((list) => list.sheet).join(', ');
    problems.unshift({ ...here, code: 'import_several_sheets', params: { names } });
  }
  return { sheet, header, columns, rows, problems };
}
