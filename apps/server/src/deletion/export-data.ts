import { fileIdOf, fileUrlOf, refuse, type Page, type PageQuery, type Person } from '@laeretid/domain';
import { listContracts } from '../contracts/queries';
import type { Reading } from '../core';
import { inBatches, parseJson } from '../database';
import { getContractEvaluations } from '../evaluations/overview';
import { listNotes, listVersions } from '../follow-up/queries';
import { mutedNoticesOf } from '../notices/muting';
import { getPerson } from '../people/queries';
import { listRequests } from './queries';

async function allPages<T>(fetch: (query: PageQuery) => Promise<Page<T>>): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetch({ limit: 500, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export async function personToExport(caller: Reading, id: string): Promise<Person> {
  const person = await getPerson(caller, id);
  return caller.actor.role === 'admin' || caller.actor.id === id ? person : refuse('forbidden');
}

/** An apprentice's own, or those that a contact submitted. */
async function evaluationsOf(own: Reading, contracts: readonly { id: string }[]) {
  const { id, role } = own.actor;
  const isApprentice = role === 'apprentice';
  const written = isApprentice
    ? contracts
    : await own
        .see('evaluations')
        .select('contractId as id')
        .where('submittedBy', '=', id)
        .union(own.see('evaluation_versions').select('contractId as id').where('submittedBy', '=', id))
        .execute();
  const found = await Promise.all(written.map((contract) => getContractEvaluations(own, contract.id)));
  const isTheirs = ({ submittedBy }: { submittedBy: string | null }) => isApprentice || submittedBy === id;
  return {
    evaluations: found.flatMap(({ evaluations }) => evaluations.filter(isTheirs)),
    earlierEvaluations: found.flatMap(({ versions }) => versions.filter(isTheirs)),
    selfAssessments: isApprentice ? found.flatMap(({ selfAssessments }) => selfAssessments) : [],
  };
}

/** The caller's view decides: an administrator's adds the notes that are hidden from the apprentice, also on drafts. */
async function notesOf(caller: Reading, person: Person) {
  const contracts = caller.see('contracts').select('id as contractId').where('apprenticeId', '=', person.id);
  const filters =
    person.role === 'apprentice' ? await contracts.orderBy('startDate').execute() : [{ authorId: person.id }];
  const notes = [];
  for (const filter of filters) notes.push(...(await allPages((query) => listNotes(caller, { ...query, ...filter }))));
  const corrected = await inBatches(
    notes.map(({ id }) => id),
    (ids) => caller.see('note_versions').select('noteId').distinct().where('noteId', 'in', ids).execute(),
  );
  const earlierNotes = [];
  for (const { noteId } of corrected) {
    const versions = await allPages((query) => listVersions(caller, noteId, query));
    earlierNotes.push(...versions.map((version) => ({ noteId, ...version })));
  }
  return { notes, earlierNotes };
}

/** `own` reads as the person would, and `caller` as whoever asked for the export. */
export async function gatherData(caller: Reading, own: Reading, person: Person) {
  const { id, email, role } = person;
  const contracts = role === 'apprentice' ? (await allPages((query) => listContracts(own, query))).map(parseJson) : [];
  return {
    exportedAt: caller.now,
    person,
    mutedNotices: await mutedNoticesOf(caller, id),
    contactFor: await caller
      .see('all_organisations')
      .select(['name', 'contactName', 'contactEmail'])
      .where('contactEmail', '=', email ?? '')
      .execute(),
    contracts,
    ...(await evaluationsOf(own, contracts)),
    ...(await notesOf(caller, person)),
    messages: (
      await own
        .see('messages')
        .innerJoin('threads as thread', 'thread.id', 'messages.threadId')
        .select(['messages.id', 'threadId', 'thread.subject', 'body', 'imageId', 'sentAt'])
        .where('senderId', '=', id)
        .orderBy('messages.arrival')
        .execute()
    ).map(({ imageId, ...message }) => ({ ...message, imageUrl: imageId && fileUrlOf(imageId) })),
    notices: await own.see('notices').select(['kind', 'createdAt', 'readAt']).orderBy('id').execute(),
    deletionRequests: await allPages((query) => listRequests(own, { ...query, personId: id })),
  };
}

export type PersonData = Awaited<ReturnType<typeof gatherData>>;

/** The files of the exported records, and the person's uploads that no record holds. */
export async function gatherFiles(caller: Reading, own: Reading, data: PersonData) {
  const urls = [
    ...data.contracts.map(({ documentUrl }) => documentUrl),
    ...[...data.notes, ...data.earlierNotes].map(({ attachmentUrl }) => attachmentUrl),
    ...data.messages.map(({ imageUrl }) => imageUrl),
  ];
  const ids = [...new Set(urls.flatMap((url) => (url ? [fileIdOf(url)] : [])))];
  const columns = ['files.id', 'files.name'] as const;
  const attached = await inBatches(ids, (batch) =>
    caller.see('files').select(columns).where('files.id', 'in', batch).execute(),
  );
  const loose = await own.see('files').select(columns).where('files.holderId', 'is', null).execute();
  // The number keeps two files of one name apart.
  return [...attached, ...loose].map(({ id, name }, index) => ({
    url: fileUrlOf(id),
    path: `files/${index + 1} ${name}`,
  }));
}

export type ExportedFile = Awaited<ReturnType<typeof gatherFiles>>[number];
