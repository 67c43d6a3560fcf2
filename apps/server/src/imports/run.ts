import {
  activated,
  describeProblem,
  duePeriods,
  findLayout,
  planImport,
  readRows,
  skippedGrants,
  suggestTrialEndDate,
  type Contract,
  type Finding,
  type ImportPlan,
  type ImportReport,
  type importsApi,
} from '@laeretid/domain';
import type { Actor } from '../access';
import { addCompanies } from '../companies/changes';
import { newDraft } from '../contracts/drafting';
import { insertContracts } from '../contracts/store';
import { writeAs, type Input, type Services, type Writing } from '../core';
import { surroundings } from '../core/context';
import { inBatches } from '../database';
import { addPeople } from '../people/changes';
import { loadStoredOffice, type LoadedOffice } from './stored';

type ImportInput = Input<typeof importsApi.run>;

/** Ids and names by organisation number and by e-mail. */
type Parties = Map<string, { id: string; name: string }>;

const storedParties = ({ companies, apprentices }: LoadedOffice): Parties =>
  new Map([
    ...companies.map(({ orgNumber, id, companyName }) => [orgNumber, { id, name: companyName }] as const),
    ...apprentices.map((person) => [person.email, person] as const),
  ]);

async function addParties(context: Writing, plan: ImportPlan, parties: Parties): Promise<void> {
  const companies = plan.companies.map((values) => ({ ...values, name: values.companyName }));
  for (const company of await addCompanies(context, companies)) parties.set(company.orgNumber, company);
  const apprentices = plan.apprentices.map((values) => ({ ...values, role: 'apprentice' as const }));
  for (const person of await addPeople(context, apprentices)) parties.set(person.email ?? '', person);
}

function activeContracts(
  context: Writing,
  plan: ImportPlan,
  parties: Parties,
  query: ImportInput['query'],
): Contract[] {
  const { evaluationsHandledUntil, grantsClaimedUntil } = query;
  return plan.contracts.map((values) => {
    // On a dry run a new company or apprentice has no id, and its key serves as one.
    const company = parties.get(values.orgNumber) ?? { id: values.orgNumber, name: values.companyName };
    const apprentice = parties.get(values.email) ?? { id: values.email, name: values.name };
    const terms = {
      ...values,
      companyId: company.id,
      apprenticeId: apprentice.id,
      trialEndDate: values.trialEndDate ?? suggestTrialEndDate(values.startDate, values.endDate),
      evaluationsHandledUntil,
      grantsClaimedUntil,
    };
    return activated(
      newDraft(context, terms, { companyName: company.name, apprenticeName: apprentice.name }),
      context.now,
    );
  });
}

function whatTheDatesSkip(
  { today }: Writing,
  office: LoadedOffice,
  contracts: Contract[],
  query: ImportInput['query'],
) {
  const dueDates = contracts.flatMap((contract) => duePeriods(contract).map(({ dueDate }) => dueDate));
  const made = dueDates.filter((dueDate) => dueDate > (query.evaluationsHandledUntil ?? ''));
  // A day that an apprentice's earlier contract covers earns nothing here, so those are planned too.
  const apprenticeIds = new Set(contracts.map(({ apprenticeId }) => apprenticeId));
  const earlier = office.contracts
    .filter(({ activatedAt, apprenticeId }) => activatedAt && apprenticeIds.has(apprenticeId))
    .map((contract) => ({ ...contract, grantsClaimedUntil: null }));
  return {
    evaluations: { skipped: dueDates.length - made.length, pastDue: made.filter((dueDate) => dueDate < today).length },
    skippedGrants: skippedGrants(query.grantsClaimedUntil ? [...earlier, ...contracts] : [], office.rates),
  };
}

const worded = (finding: Finding) => ({ ...finding, message: describeProblem(finding, 'en') });

export async function runImport(services: Services, actor: Actor, { file, query }: ImportInput): Promise<ImportReport> {
  const { readSheets } = await import('./read-file');
  const sheets = await readSheets(file.bytes);
  const layout = findLayout(sheets, query);
  const read = readRows(layout, surroundings(services).today, query.dateOrder);
  const understood = {
    sheets: sheets.filter(({ rows }) => rows.length > 0).map(({ name }) => name),
    sheet: layout.sheet,
    headerRow: layout.header.line,
    columns: layout.columns.filter(({ heading, sample }) => heading || sample),
    dateOrder: read.dateOrder,
  };

  return writeAs(services, actor, async (context) => {
    const office = await loadStoredOffice(context, read.rows);
    const found = planImport(read, office, context.today);
    const plan = found.problems.length > 0 ? { ...found, companies: [], apprentices: [], contracts: [] } : found;
    const parties = storedParties(office);
    if (!query.dryRun) await addParties(context, plan, parties);
    const contracts = activeContracts(context, plan, parties, query);
    // A batch at a time, so that only its evaluations and grant periods are in memory.
    if (!query.dryRun) await inBatches(contracts, (batch) => insertContracts(context, batch).then(() => []));
    return {
      created: { companies: plan.companies.length, apprentices: plan.apprentices.length, contracts: contracts.length },
      problems: plan.problems.map(worded),
      notes: plan.notes.map(worded),
      unchanged: plan.unchanged,
      ...understood,
      ...whatTheDatesSkip(context, office, contracts, query),
    };
  });
}
