import { z } from 'zod';
import { limits } from '../api';
import { companiesApi } from '../companies';
import { contractDateProblems, contractFields, suggestTrialEndDate, trialEndAfter } from '../contracts';
import { yearOf, type IsoDate } from '../dates';
import { peopleApi } from '../people';
import { problemOfIssue, type Problem } from '../problems';
import {
  cellText,
  damageIn,
  dependsOnOrder,
  monthsIn,
  orderShownBy,
  readDateCell,
  readDigitsCell,
  readPercentageCell,
  type DateOrder,
} from './cells';
import { importColumns, type ImportColumn } from './columns';
import { labelOfColumn, type SheetLayout } from './layout';
import type { Finding, SheetRow } from './sheet';

export type { DateOrder };

const [person, company, contract] = [peopleApi.create.body.shape, companiesApi.create.body.shape, contractFields.shape];

const rowFields = z.object({
  name: person.name,
  birthDate: person.birthDate,
  email: person.email,
  phone: person.phone,
  trade: contract.trade,
  companyName: company.name,
  orgNumber: company.orgNumber,
  startDate: contract.startDate,
  endDate: contract.endDate,
  positionPct: contract.positionPct,
  trialEndDate: contract.trialEndDate.optional(),
  priorCreditMonths: contract.priorCreditMonths,
  scheme: contract.scheme,
  county: contract.county,
  contactName: company.contactName,
  contactEmail: company.contactEmail,
});

export type ImportValues = z.output<typeof rowFields>;
export type ImportField = keyof ImportValues;

const rowFieldNames = Object.keys(rowFields.shape) as ImportField[];

/** A row with a problem keeps its good values, so that its other problems are found in the same run. */
export type ImportRow = { line: number } & (
  { whole: true; values: ImportValues } | { whole: false; values: Partial<ImportValues> }
);

export interface ReadRows {
  rows: ImportRow[];
  problems: Finding[];
  /** How dates such as `1/2/2026` were read. `unknown` when nothing tells, and null when there are none. */
  dateOrder: DateOrder | 'unknown' | null;
  headingOf(field: ImportColumn): string;
}

type Texts = Record<ImportColumn, string>;

function readValues(texts: Texts, today: IsoDate, order: DateOrder | null) {
  const values: Record<string, unknown> = {};
  const problems = new Map<ImportColumn, Problem>();
  const year = yearOf(today);
  const date = (text: string, yearsAhead = 2 * limits.contractYears) =>
    readDateCell(text, { order, latestYear: year + yearsAhead });

  const readers: Partial<Record<ImportField, (text: string) => string | number | Problem | undefined>> = {
    birthDate: (text) => {
      const day = date(text, 0);
      return typeof day === 'string' && day > today ? { code: 'date_in_future' } : day;
    },
    startDate: (text) => date(text),
    endDate: (text) => date(text),
    phone: readDigitsCell,
    orgNumber: readDigitsCell,
    positionPct: readPercentageCell,
    priorCreditMonths: (text) => monthsIn(text) ?? { code: 'import_not_months' },
    trialEndDate: (text) => {
      const months = monthsIn(text);
      if (months !== null)
        return typeof values.startDate === 'string' ? trialEndAfter(values.startDate, months) : undefined;
      return /\d/.test(text) ? date(text) : { code: 'import_not_trial' };
    },
  };

  for (const column of importColumns) {
    const damage = damageIn(texts[column]);
    if (damage) problems.set(column, damage);
  }
  if (!texts.name && (texts.firstName || texts.lastName)) {
    for (const part of ['firstName', 'lastName'] as const) if (!texts[part]) problems.set(part, { code: 'required' });
  }
  for (const field of rowFieldNames) {
    if (problems.has(field)) continue;
    const text = field === 'name' ? texts.name || `${texts.firstName} ${texts.lastName}`.trim() : texts[field];
    const typed = text === '' ? undefined : readers[field] ? readers[field](text) : text;
    if (typeof typed === 'object') {
      problems.set(field, typed);
      continue;
    }
    const parsed = rowFields.shape[field].safeParse(typed, { reportInput: true });
    const issue = parsed.error?.issues[0];
    if (issue) problems.set(field, text === '' ? { code: 'required' } : problemOfIssue(issue));
    else values[field] = parsed.data;
  }

  const { startDate, endDate, trialEndDate } = values as Partial<ImportValues>;
  if (startDate && endDate) {
    const dates = { startDate, endDate, trialEndDate: trialEndDate ?? suggestTrialEndDate(startDate, endDate) };
    for (const [field, problem] of Object.entries(contractDateProblems(dates)))
      problems.set(field as ImportField, problem);
  }
  return { values, problems };
}

const dateColumns = ['birthDate', 'startDate', 'endDate', 'trialEndDate'] as const;

/** The file's own dates settle the order when some show it and none shows the other. */
function orderOfDates(rows: readonly Texts[], chosen?: DateOrder): ReadRows['dateOrder'] {
  const dates = rows.flatMap((texts) => dateColumns.map((column) => texts[column])).filter(dependsOnOrder);
  if (dates.length === 0) return null;
  const [shown, other] = new Set(dates.flatMap((text) => orderShownBy(text) ?? []));
  return chosen ?? (shown && !other ? shown : 'unknown');
}

export function readRows(layout: SheetLayout, today: IsoDate, chosenOrder?: DateOrder): ReadRows {
  const positions = new Map(layout.columns.map(({ readAs }, index) => [readAs, index]));
  const headingOf = (column: ImportColumn) => {
    const found = layout.columns[positions.get(column) ?? positions.get('firstName') ?? -1];
    return found ? labelOfColumn(found) : '';
  };
  if (layout.problems.length > 0) return { rows: [], problems: layout.problems, dateOrder: null, headingOf };

  const textsOf = ({ cells }: SheetRow) =>
    Object.fromEntries(importColumns.map((column) => [column, cellText(cells[positions.get(column) ?? -1])])) as Texts;
  const written = layout.rows.map((row) => ({ ...row, texts: textsOf(row) }));
  const dateOrder = orderOfDates(
    written.map(({ texts }) => texts),
    chosenOrder,
  );

  const read: ReadRows = { rows: [], problems: [], dateOrder, headingOf };
  for (const { line, cells, texts } of written) {
    const report = (column: string, problem: Problem, value?: string) =>
      read.problems.push({ row: line, column, ...problem, value: value?.slice(0, limits.name) || undefined });
    const filled = importColumns.filter((column) => texts[column]);
    const spilled = cells.slice(layout.columns.length).map(cellText).find(Boolean);
    if (spilled) report('', { code: 'import_row_too_long' }, spilled);
    else if (filled.length > 2 && (texts.email || texts.companyName || texts.trade)) {
      const { values, problems } = readValues(texts, today, dateOrder === 'unknown' ? null : dateOrder);
      for (const [column, problem] of problems) report(headingOf(column), problem, texts[column]);
      read.rows.push({ line, whole: problems.size === 0, values } as ImportRow);
    } else if (filled[0]) report(headingOf(filled[0]), { code: 'import_not_a_contract' }, texts[filled[0]]);
  }
  return read;
}
