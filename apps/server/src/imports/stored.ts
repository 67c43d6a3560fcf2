import type { ImportRow, StoredOffice } from '@laeretid/domain';
import { visibleCompanies } from '../companies/queries';
import { presentedContract } from '../contracts/present';
import { contractsWithNames } from '../contracts/queries';
import type { Writing } from '../core';
import { inBatches, parseJson } from '../database';
import { loadGrantRates } from '../grants/sync';
import { getOffice } from '../offices/settings';

/** All that the rows are held against. */
export async function loadStoredOffice(context: Writing, rows: readonly ImportRow[]) {
  const { see, db } = context;
  const companies = await visibleCompanies(context)
    .select(['id', 'name as companyName', 'orgNumber', 'contactName', 'contactEmail'])
    .execute();
  const apprentices = await see('persons')
    .select(['id', 'name', 'email', 'birthDate', 'phone'])
    .where('persons.role', '=', 'apprentice')
    .where('persons.email', 'is not', null)
    .$narrowType<{ email: string }>()
    .execute();
  const contractRows = await contractsWithNames(context)
    .select([presentedContract[context.actor.role], 'apprentice.email', 'company.orgNumber'])
    .where('apprentice.email', 'is not', null)
    .orderBy('contracts.id')
    .$narrowType<{ email: string }>()
    .execute();
  const contracts = contractRows.map(({ contract, ...keys }) => ({ ...parseJson(contract), ...keys }));

  // An address is unique across offices. Only that it is taken is learnt, as when a person is added by hand.
  const own = new Set(apprentices.map(({ email }) => email));
  const taken = await inBatches(
    rows.flatMap(({ values: { email } }) => (email && !own.has(email) ? [email] : [])),
    (emails) => db.selectFrom('persons').select('email').where('email', 'in', emails).execute(),
  );
  const rates = await loadGrantRates(context);
  return {
    companies,
    apprentices,
    contracts,
    takenEmails: new Set(taken.flatMap(({ email }) => email ?? [])),
    trades: (await getOffice(context)).trades,
    schemes: rates.map(({ scheme }) => scheme),
    rates,
  } satisfies StoredOffice & { rates: unknown };
}

export type LoadedOffice = Awaited<ReturnType<typeof loadStoredOffice>>;
