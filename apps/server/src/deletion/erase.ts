import {
  dataInventory,
  dataKinds,
  fileInventory,
  mentionReplacer,
  nextUpdatedAt,
  searchKey,
  type DataKind,
  type Person,
} from '@laeretid/domain';
import { sql } from 'kysely';
import type { Change } from '../core';
import { refreshLastContacts } from '../follow-up/last-contact';
import { recountGrants } from '../grants/tallies';
import { recordHistory } from '../history/record';
import { equals, placesOf, rowsWithin, type Condition, type Reach } from './reach';
import { addChores, blankColumns, mentionColumns, removeFiles, removeRows, replaceMentions } from './rows';
import type { Tally } from './tally';

export type Erasable = Pick<Person, 'id' | 'role' | 'orgId' | 'name' | 'email' | 'phone'>;

export const erasableColumns = ['id', 'role', 'orgId', 'name', 'email', 'phone'] as const;

/** A table's rows go before those that they refer to. */
const childrenFirst = Object.entries(dataInventory).reverse();

/** The rows of a table from which this kind of data goes, or undefined if there are none. */
function rowsToErase(person: Erasable, table: string, kind: DataKind): Condition | undefined {
  const { fate } = dataKinds[kind];
  const owner = dataInventory[table]?.person;
  if (fate === 'erased' && owner) return equals(owner, person.id);
  if (fate === 'erased_for_apprentice' && person.role === 'apprentice')
    return rowsWithin(table, { contracts: equals('apprenticeId', person.id) });
  return undefined;
}

const heldBy = (holder: string): Condition =>
  holder === 'unattached' ? sql`"holderKind" is null` : equals('holderKind', holder);

async function eraseOwnData(change: Change, person: Erasable, tally: Tally): Promise<void> {
  for (const [holder, kind] of Object.entries(fileInventory)) {
    const rows = rowsToErase(person, 'files', kind);
    if (rows) tally.add('erased', kind, await removeFiles(change, sql`${heldBy(holder)} and ${rows}`));
  }
  // Other people's notices would lead to notes that are gone.
  const notes = rowsToErase(person, 'notes', 'notes');
  if (notes) await removeRows(change, 'notices', sql`"recordId" in (select id from notes where ${notes})`);

  for (const [table, { removedAs, holds }] of childrenFirst) {
    for (const kind of removedAs ? [removedAs] : (Object.keys(holds) as DataKind[])) {
      const rows = rowsToErase(person, table, kind);
      if (!rows) continue;
      const count = await (removedAs ? removeRows(change, table, rows) : blankColumns(change, table, kind, rows));
      // A message's image is counted once, as a file.
      if (!Object.values<DataKind>(fileInventory).includes(kind)) tally.add('erased', kind, count);
    }
  }
}

async function loadOthers({ db, officeId }: Change, person: Erasable) {
  const people = await db
    .selectFrom('persons')
    .select([...erasableColumns, 'searchKey'])
    .where('officeId', '=', officeId)
    .where('id', '!=', person.id)
    .where('status', '!=', 'deleted')
    .execute();
  const companies = await db.selectFrom('organisations').selectAll().where('officeId', '=', officeId).execute();
  const ownKey = searchKey(person.name);
  return {
    companies,
    namesakes: people.filter((other) => other.searchKey === ownKey),
    texts: [
      ...people.flatMap(({ name, email }) => (email ? [name, email] : [name])),
      ...companies.map(({ name }) => name),
    ],
  };
}

type Others = Awaited<ReturnType<typeof loadOthers>>;

async function eraseAsCompanyContact(change: Change, person: Erasable, others: Others, tally: Tally): Promise<void> {
  const withoutName = mentionReplacer({ name: person.name }, others.texts);
  for (const { id, contactName, contactEmail, updatedAt } of others.companies) {
    const ownEmail = !!contactEmail && contactEmail === person.email;
    const ownCompany = id === person.orgId && !others.namesakes.some(({ orgId }) => orgId === id);
    const ownName = !!contactName && withoutName(contactName) !== contactName && (ownEmail || ownCompany);
    if (!ownEmail && !ownName) continue;
    await change.db
      .updateTable('organisations')
      .set({
        contactName: ownName ? null : contactName,
        contactEmail: ownEmail ? null : contactEmail,
        updatedAt: nextUpdatedAt({ updatedAt }, change.now),
      })
      .where('id', '=', id)
      .execute();
    tally.add('erased', 'company_contact', 1);
  }
}

async function replaceInOthersText(change: Change, person: Erasable, others: Others, tally: Tally): Promise<void> {
  const { alone, shared } = placesOf(person, others.namesakes);
  const everything = mentionReplacer(person, others.texts);
  const allButName = mentionReplacer({ ...person, name: null }, others.texts);

  for (const [table] of childrenFirst.filter(([name]) => mentionColumns(name).length > 0)) {
    const onContractOrThread = rowsWithin(table, alone);
    const passes = onContractOrThread
      ? [
          { rows: onContractOrThread, replace: everything },
          { rows: rowsWithin(table, shared), replace: allButName },
        ]
      : [{ rows: equals('officeId', change.officeId), replace: others.namesakes.length > 0 ? allButName : everything }];
    for (const { rows, replace } of passes) {
      if (rows) for (const kind of await replaceMentions(change, table, rows, replace)) tally.add('replaced', kind, 1);
    }
  }
}

/** Erases a person as the inventory says. `finishErasures` must follow the commit. */
export async function erasePerson(change: Change, person: Erasable, tally: Tally): Promise<void> {
  const others = await loadOthers(change, person);
  tally.hasNamesake ||= others.namesakes.length > 0;
  await eraseOwnData(change, person, tally);
  await refreshLastContacts(change, { apprenticeId: person.id });
  await eraseAsCompanyContact(change, person, others, tally);
  await replaceInOthersText(change, person, others, tally);

  await change.db
    .updateTable('deletion_requests')
    .set({ status: 'approved', decidedBy: change.actorId, decidedAt: change.now })
    .where('personId', '=', person.id)
    .where('status', '=', 'pending')
    .execute();
  await recordHistory(change, [{ action: 'person_erased', personId: person.id }]);
  await addChores(change, 'person', [person.id]);
  await tellDevices(change);
}

/** What a purge counts a table's rows as. */
const purgedAs: Record<string, DataKind> = {
  contracts: 'contracts',
  evaluations: 'evaluation_dates',
  grantPeriods: 'grants',
  self_assessments: 'self_assessments',
  notes: 'notes',
  note_versions: 'note_versions',
};

/** Removes contracts with all that hangs from them. `finishErasures` must follow the commit. */
export async function purgeContracts(change: Change, ids: readonly string[], tally: Tally): Promise<void> {
  if (ids.length === 0) return;
  const reach: Reach = { contracts: sql`id in (${sql.join(ids)})` };
  for (const [table] of childrenFirst) {
    const rows = rowsWithin(table, reach);
    if (!rows) continue;
    if (table === 'files') {
      for (const [holder, kind] of Object.entries(fileInventory))
        tally.add('erased', kind, await removeFiles(change, sql`${heldBy(holder)} and ${rows}`));
      continue;
    }
    const count = await removeRows(change, table, rows);
    if (purgedAs[table]) tally.add('erased', purgedAs[table], count);
  }
  await recountGrants(change);
  await addChores(change, 'contract', ids);
  await tellDevices(change);
}

/** Every reply carries this count, and a device drops its cache when it changes. */
async function tellDevices({ db, officeId }: Change): Promise<void> {
  await db
    .updateTable('offices')
    .set((eb) => ({ erasureCount: eb('erasureCount', '+', 1) }))
    .where('id', '=', officeId)
    .execute();
}
