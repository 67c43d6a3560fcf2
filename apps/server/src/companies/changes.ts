import {
  assertFresh,
  isRunning,
  nextUpdatedAt,
  refuse,
  refuseField,
  type CompanyInput,
  type Organisation,
} from '@laeretid/domain';
import { newId, notFound, type Change, type Writing } from '../core';
import { inBatches, insertAll, nameColumns } from '../database';
import { deactivatePeople } from '../people/deactivation';
import { getOrganisation, toOrganisation, visibleCompanies } from './queries';
import type { OrganisationRow } from './tables';

async function assertNumbersFree({ db, officeId }: Change, orgNumbers: string[]): Promise<void> {
  const [holder] = await inBatches(orgNumbers, (batch) =>
    db
      .selectFrom('organisations')
      .select('name')
      .where('officeId', '=', officeId)
      .where('kind', '=', 'company')
      .where('deletedAt', 'is', null)
      .where('orgNumber', 'in', batch)
      .execute(),
  );
  if (holder) refuseField('orgNumber', 'org_number_taken', holder);
}

/** Returns them in the order given. */
export async function addCompanies<const T extends readonly CompanyInput[]>(change: Change, inputs: T) {
  const { db, officeId, now } = change;
  await assertNumbersFree(
    change,
    inputs.map(({ orgNumber }) => orgNumber),
  );
  const rows = inputs.map(({ name, orgNumber, contactName = null, contactEmail = null }): OrganisationRow => ({
    id: newId(),
    officeId,
    kind: 'company',
    ...nameColumns(name),
    orgNumber,
    contactName,
    contactEmail,
    deletedAt: null,
    createdAt: now,
    updatedAt: now,
  }));
  await insertAll(db, 'organisations', rows);
  return rows.map(toOrganisation) as { [K in keyof T]: Organisation };
}

const findCompany = (context: Writing, id: string) =>
  visibleCompanies(context).selectAll().where('organisations.id', '=', id).executeTakeFirstOrThrow(notFound);

export async function updateCompany(
  context: Writing,
  id: string,
  { updatedAt, name, ...changes }: Partial<CompanyInput> & { updatedAt: string },
): Promise<Organisation> {
  const company = await findCompany(context, id);
  assertFresh(company, updatedAt);
  if (changes.orgNumber && changes.orgNumber !== company.orgNumber)
    await assertNumbersFree(context, [changes.orgNumber]);
  await context.db
    .updateTable('organisations')
    .set({ ...changes, ...nameColumns(name ?? company.name), updatedAt: nextUpdatedAt(company, context.now) })
    .where('id', '=', id)
    .execute();
  return getOrganisation(context, id);
}

/** A company with contracts or contacts is hidden rather than removed, so that its records keep their name. */
export async function deleteCompany(context: Writing, id: string): Promise<void> {
  const { db, see, now } = context;
  await findCompany(context, id);
  const contracts = await see('contracts').select('contracts.status').where('contracts.companyId', '=', id).execute();
  if (contracts.some(({ status }) => isRunning(status))) refuse('company_has_running_contracts');
  const contacts = await see('persons')
    .select(['id', 'status', 'deactivatedAt', 'updatedAt'])
    .where('persons.orgId', '=', id)
    .execute();
  if (contracts.length === 0 && contacts.length === 0) {
    await db.deleteFrom('organisations').where('id', '=', id).execute();
    return;
  }
  await db.updateTable('organisations').set({ deletedAt: now }).where('id', '=', id).execute();
  await deactivatePeople(context, contacts);
}
