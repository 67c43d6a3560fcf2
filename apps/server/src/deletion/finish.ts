import { dataInventory, dataKinds, declaredColumns } from '@laeretid/domain';
import { changeOffice, type Services } from '../core';
import { groupBy, inBatches } from '../database';
import { erasableColumns, erasePerson, purgeContracts } from './erase';
import { ledgerEntriesAmong, ledgerFile, mergeIntoLedger, readLedger, type LedgerEntry } from './ledger';
import { Tally } from './tally';

/** The columns whose values an erasure takes away, by table. */
export const erasableText: Record<string, string[]> = Object.fromEntries(
  Object.entries(dataInventory).flatMap(([table, declaration]) => {
    const columns = declaredColumns(declaration)
      .filter(({ kind }) => ['erased', 'erased_for_apprentice', 'replaced'].includes(dataKinds[kind].fate))
      // The planner needs to know how ids and statuses are spread, and they outlast an erasure anyway.
      .filter(({ column }) => !/^(id|status|kind)$|Id$|At$/.test(column))
      .map(({ column }) => column);
    return columns.length > 0 ? [[table, columns]] : [];
  }),
);

/**
 * Does what committed erasures have left to do: the ledger, the files, and the traces in the database's own files.
 * The chores are struck off last and each can be done twice, so a crash at any point is mended by the next call.
 */
export async function finishErasures({ database, files, settings }: Services): Promise<void> {
  const chores = await database.reader.selectFrom('erasure_chores').selectAll().execute();
  if (chores.length === 0) return;

  if (database.durable) await mergeIntoLedger(ledgerFile(settings.dataDir), ledgerEntriesAmong(chores));
  for (const { kind, id } of chores) if (kind === 'file') await files.remove(id);
  await database.scrub(Object.keys(erasableText));

  const ids = chores.map(({ id }) => id);
  await database.transaction('erasure chores', (db) =>
    inBatches(ids, (batch) => db.deleteFrom('erasure_chores').where('id', 'in', batch).execute()),
  );
}

/**
 * Erases every person and purges every contract in the installation's ledger that the database still holds, as it
 * does after a restore, and returns how many of each. A second call finds none.
 */
export async function eraseAgain(services: Services): Promise<{ persons: number; contracts: number }> {
  const { database, settings } = services;
  const entries = database.durable ? await readLedger(ledgerFile(settings.dataDir)) : [];
  const idsOf = (kind: LedgerEntry['kind']) => entries.filter((entry) => entry.kind === kind).map(({ id }) => id);
  const persons = await inBatches([...new Set(idsOf('person'))], (ids) =>
    database.reader
      .selectFrom('persons')
      .select([...erasableColumns, 'officeId'])
      .where('id', 'in', ids)
      .where('status', '!=', 'deleted')
      .execute(),
  );
  const contracts = await inBatches([...new Set(idsOf('contract'))], (ids) =>
    database.reader.selectFrom('contracts').select(['id', 'officeId']).where('id', 'in', ids).execute(),
  );

  for (const person of persons)
    await changeOffice(services, person, (change) => erasePerson(change, person, new Tally()));
  for (const [officeId, expired] of groupBy(contracts, (contract) => contract.officeId)) {
    await changeOffice(services, { officeId }, (change) =>
      inBatches(
        expired.map(({ id }) => id),
        (ids) => purgeContracts(change, ids, new Tally()).then(() => []),
      ),
    );
  }
  await finishErasures(services);
  return { persons: persons.length, contracts: contracts.length };
}
