import { historyFields, type historyApi, type HistoryChange, type HistoryEntry, type Page } from '@laeretid/domain';
import type { Input, Reading } from '../core';
import { fetchPage, inBatches } from '../database';

const namesSomeone = ({ field }: HistoryChange) => ['person', 'company'].includes(historyFields[field].kind);

async function withNames({ see }: Reading, entries: HistoryEntry[]): Promise<HistoryEntry[]> {
  const values = entries.flatMap(({ changes }) => changes.filter(namesSomeone)).flatMap(({ from, to }) => [from, to]);
  const found = await inBatches([...new Set(values.filter((value) => typeof value === 'string'))], (ids) =>
    see('persons')
      .select(['persons.id', 'persons.name'])
      .where('persons.id', 'in', ids)
      .unionAll(
        see('all_organisations')
          .select(['organisations.id', 'organisations.name'])
          .where('organisations.id', 'in', ids),
      )
      .execute(),
  );
  const nameOf = (value: HistoryChange['from']) => found.find(({ id }) => id === value)?.name ?? null;
  return entries.map((entry) => ({
    ...entry,
    changes: entry.changes.map((change) =>
      namesSomeone(change) ? { ...change, from: nameOf(change.from), to: nameOf(change.to) } : change,
    ),
  }));
}

export async function listHistory(
  context: Reading,
  query: Input<typeof historyApi.list>['query'],
): Promise<Page<HistoryEntry>> {
  let entries = context
    .see('history')
    .leftJoin('persons as actor', 'actor.id', 'history.actorId')
    .select([
      'history.id',
      'contractId',
      'personId',
      'recordId',
      'action',
      'actorId',
      'actor.name as actorName',
      'changes',
      'reason',
      'at',
    ]);
  if (query.contractId) entries = entries.where('contractId', '=', query.contractId);
  if (query.personId) entries = entries.where('personId', '=', query.personId);
  const page = await fetchPage(entries, { by: { 'history.id': 'id' }, direction: 'desc' }, query, (row) => ({
    ...row,
    changes: JSON.parse(row.changes) as HistoryChange[],
  }));
  return { ...page, items: await withNames(context, page.items) };
}
