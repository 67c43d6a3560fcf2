import { isRunning, type Contract } from '../contracts';
import type { IsoDate } from '../dates';
import { counties, stateSchemes } from '../grants';
import type { Problem } from '../problems';
import { searchKey } from '../text';
import type { ImportField, ImportRow, ImportValues, ReadRows } from './rows';
import type { Finding } from './sheet';

const companyFields = ['companyName', 'contactName', 'contactEmail'] as const;
const apprenticeFields = ['name', 'birthDate', 'phone'] as const;
const termFields = [
  'trade',
  'endDate',
  'positionPct',
  'trialEndDate',
  'priorCreditMonths',
  'scheme',
  'county',
] as const;

type Values = { [Field in ImportField]?: ImportValues[Field] | null };

/** The office as it is stored, under the import's names for the fields. */
export interface StoredOffice {
  companies: readonly (Values & { orgNumber: string })[];
  apprentices: readonly (Values & { email: string })[];
  contracts: readonly (Contract & { email: string; orgNumber: string })[];
  /** Addresses in the file that anyone but this office's apprentices has. */
  takenEmails: ReadonlySet<string>;
  trades: readonly string[];
  schemes: readonly string[];
}

export interface ImportPlan {
  companies: ImportValues[];
  apprentices: ImportValues[];
  contracts: ImportValues[];
  /** Rows whose contract is stored already, or stands on an earlier row. */
  unchanged: number;
  problems: Finding[];
  /** Worth a look, and no bar to importing. */
  notes: Finding[];
}

/** A record that is stored, or that the file has given, with the row that gave each value. */
interface Known {
  values: Values;
  stored: boolean;
  lines: Partial<Record<ImportField, number>>;
}

const schemeKey = (scheme: string) =>
  searchKey(scheme).replace(/^basis ?([12])$/, (_, n: string) => `basis ${'i'.repeat(Number(n))}`);

const countyKey = (county: string) => searchKey(county).replace(/ fylke(skommune)?$/, '');

function comparable(field: ImportField, value: string | number): string {
  if (field === 'phone')
    return String(value)
      .replace(/\D/g, '')
      .replace(/^(00)?47(?=\d{8}$)/, '');
  return field === 'scheme' ? schemeKey(String(value)) : searchKey(String(value));
}

/** Gives each word the spelling that the office has or, failing that, its first in the file. */
function speller(known: readonly string[], keyOf = searchKey): (word: string) => string {
  const spellings = new Map(known.map((word) => [keyOf(word), word]));
  return (word) => spellings.get(keyOf(word)) ?? (spellings.set(keyOf(word), word), word);
}

const storedBy = <T extends Values>(records: readonly T[], keyOf: (record: T) => string) =>
  new Map<string, Known>(records.map((values) => [keyOf(values), { values, stored: true, lines: {} }]));

const contractKey = ({ email, orgNumber, startDate }: Values) => `${email} ${orgNumber} ${startDate}`;
const personKey = ({ name, birthDate }: Values) => `${searchKey(name ?? '')} ${birthDate}`;

/** What the rows would add to the office, and where they disagree with it or with each other. */
export function planImport({ rows, problems, headingOf }: ReadRows, office: StoredOffice, today: IsoDate): ImportPlan {
  const plan: ImportPlan = {
    companies: [],
    apprentices: [],
    contracts: [],
    unchanged: 0,
    problems: [...problems],
    notes: [],
  };
  const companies = storedBy(office.companies, ({ orgNumber }) => orgNumber);
  const apprentices = storedBy(office.apprentices, ({ email }) => email);
  const contracts = storedBy(office.contracts, contractKey);
  const drafts = new Set(office.contracts.filter(({ status }) => status === 'draft').map(contractKey));
  for (const contract of office.contracts) if (contract.status !== 'draft') drafts.delete(contractKey(contract));
  /** The row of each apprentice's running contract; null for a stored one. */
  const running = new Map<string, number | null>(
    office.contracts.filter(({ status }) => isRunning(status)).map(({ email }) => [email, null]),
  );
  const emailsByPerson = new Map(office.apprentices.map((person) => [personKey(person), person.email]));
  const spellTrade = speller(office.trades);
  const spellCounty = speller(counties, countyKey);
  const spellScheme = speller([...stateSchemes, ...office.schemes], schemeKey);

  const finding = ({ line, values }: ImportRow, field: ImportField, problem: Problem): Finding => ({
    row: line,
    column: headingOf(field),
    value: values[field]?.toString(),
    ...problem,
  });

  /** Holds the row against the record with its key, which the row starts if there is none. */
  function match(records: Map<string, Known>, key: string, row: ImportRow, fields: readonly ImportField[]): Known {
    const known = records.get(key) ?? { values: { ...row.values }, stored: false, lines: {} };
    records.set(key, known);
    for (const field of fields) {
      const [given, had] = [row.values[field], known.values[field]];
      if (given === undefined || given === null) continue;
      const line = (known.lines[field] ??= row.line);
      if (had === undefined || had === null) {
        if (!known.stored) Object.assign(known.values, { [field]: given });
        else if (line === row.line) plan.notes.push(finding(row, field, { code: 'import_left_empty' }));
      } else if (comparable(field, given) !== comparable(field, had)) {
        const code = known.stored ? 'import_differs_from_stored' : 'import_differs_from_row';
        plan.problems.push(finding(row, field, { code, params: { other: had, row: line } }));
      }
    }
    return known;
  }

  const [newCompanies, newApprentices] = [new Set<Values>(), new Set<Values>()];
  for (const row of rows) {
    const { values } = row;
    const { email, orgNumber, startDate } = values;
    values.trade &&= spellTrade(values.trade);
    values.county &&= spellCounty(values.county);
    values.scheme &&= spellScheme(values.scheme);

    const company = orgNumber && match(companies, orgNumber, row, companyFields);
    if (!email) continue;
    if (office.takenEmails.has(email)) {
      plan.problems.push(finding(row, 'email', { code: 'email_taken' }));
      continue;
    }
    const apprentice = match(apprentices, email, row, apprenticeFields);
    if (!company || !startDate) continue;

    const key = contractKey(values);
    const isNew = !contracts.has(key);
    const contract = match(contracts, key, row, termFields);
    const runningOn = running.get(email);
    if (drafts.has(key)) plan.problems.push(finding(row, 'startDate', { code: 'import_is_draft' }));
    else if (!isNew) plan.unchanged++;
    else if (runningOn === null) plan.problems.push(finding(row, 'email', { code: 'already_has_active_contract' }));
    else if (runningOn) {
      plan.problems.push(finding(row, 'email', { code: 'import_second_contract', params: { row: runningOn } }));
    } else {
      running.set(email, row.line);
      if (!row.whole) continue;
      plan.contracts.push(contract.values as ImportValues);
      if (!company.stored) newCompanies.add(company.values);
      if (!apprentice.stored) newApprentices.add(apprentice.values);
      if (row.values.endDate < today) plan.notes.push(finding(row, 'endDate', { code: 'import_end_passed' }));
      const other = values.birthDate && emailsByPerson.get(personKey(values));
      if (other && other !== email)
        plan.notes.push(finding(row, 'email', { code: 'import_namesake', params: { other } }));
      else emailsByPerson.set(personKey(values), email);
    }
  }

  plan.companies = [...newCompanies] as ImportValues[];
  plan.apprentices = [...newApprentices] as ImportValues[];
  plan.problems.sort((a, b) => a.row - b.row);
  return plan;
}
