import {
  contractTakesText,
  fileUrlOf,
  type FollowUpPerson,
  type NextStep,
  type Note,
  type NoteFilter,
  type NoteVersion,
  type Page,
  type PageQuery,
} from '@laeretid/domain';
import { getContract } from '../contracts/queries';
import { notFound, type Reading } from '../core';
import { containsText, fetchPage } from '../database';
import { personHasAccess } from '../people/conditions';
import { isFollowedUp } from './closing';
import type { NoteContentRow } from './tables';

/** The notes that the caller sees, as `toNote` takes them. */
export const notesWithNames = ({ see }: Pick<Reading, 'see'>) =>
  see('notes')
    // Left joins, so that both engines start from the notes and look up names only for those that match.
    .leftJoin('contracts', 'contracts.id', 'notes.contractId')
    .leftJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .leftJoin('organisations as company', 'company.id', 'contracts.companyId')
    .leftJoin('persons as author', 'author.id', 'notes.authorId')
    .leftJoin('persons as responsible', 'responsible.id', 'notes.stepResponsibleId')
    .selectAll('notes')
    .select((eb) => [
      eb.ref('contracts.status').$notNull().as('contractStatus'),
      eb.ref('contracts.apprenticeId').$notNull().as('apprenticeId'),
      eb.ref('apprentice.name').$notNull().as('apprenticeName'),
      eb.ref('company.name').$notNull().as('companyName'),
      eb.ref('author.name').$notNull().as('authorName'),
      'apprentice.status as apprenticeStatus',
      'responsible.name as responsibleName',
      eb
        .case()
        .when(isFollowedUp(see('notes')))
        .then(eb.lit(1))
        .else(eb.lit(0))
        .end()
        .as('followedUp'),
    ]);

export type NamedNoteRow = Awaited<ReturnType<ReturnType<typeof notesWithNames>['execute']>>[number];

function toContent(row: NoteContentRow & { responsibleName: string | null }) {
  const { stepText: text, stepDate: date, stepResponsibleId: responsibleId, responsibleName } = row;
  return {
    date: row.date,
    type: row.type,
    text: row.text,
    visibleToApprentice: row.visibleToApprentice === 1,
    officeOnly: row.officeOnly === 1,
    attachmentUrl: row.attachmentId && fileUrlOf(row.attachmentId),
    nextStep:
      date && responsibleId ? { text: text ?? '', date, responsibleId, responsibleName: responsibleName ?? '' } : null,
  };
}

export function toNote(row: NamedNoteRow): Note {
  const content = toContent(row);
  const status: NextStep['status'] = row.stepDoneAt ? 'done' : row.followedUp ? 'followed_up' : 'open';
  return {
    id: row.id,
    contractId: row.contractId,
    apprenticeId: row.apprenticeId,
    apprenticeName: row.apprenticeName,
    companyName: row.companyName,
    authorId: row.authorId,
    authorName: row.authorName,
    authorRole: row.authorRole,
    ...content,
    nextStep: content.nextStep && { ...content.nextStep, status },
    readOnly: !contractTakesText({ status: row.contractStatus, apprenticeDeleted: row.apprenticeStatus === 'deleted' }),
    withdrawnAt: row.withdrawnAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

export const getNoteRow = (context: Reading, id: string): Promise<NamedNoteRow> =>
  notesWithNames(context).where('notes.id', '=', id).executeTakeFirstOrThrow(notFound);

export const getNote = async (context: Reading, id: string): Promise<Note> => toNote(await getNoteRow(context, id));

export function listNotes(context: Reading, query: NoteFilter & PageQuery): Promise<Page<Note>> {
  const { contractId, q, type, authorId, from, to, mine } = query;
  let notes = notesWithNames(context);
  if (contractId) notes = notes.where('notes.contractId', '=', contractId);
  if (type) notes = notes.where('notes.type', '=', type);
  if (authorId) notes = notes.where('notes.authorId', '=', authorId);
  if (from) notes = notes.where('notes.date', '>=', from);
  if (to) notes = notes.where('notes.date', '<=', to);
  if (mine) notes = notes.where('contracts.responsibleId', '=', context.actor.id);
  for (const word of q ? q.split(' ') : []) notes = notes.where(containsText(['notes.searchKey'], word));
  const by = { 'notes.date': 'date', 'notes.arrival': 'arrival' } as const;
  return fetchPage(notes, { by, direction: 'desc' }, query, toNote);
}

export async function listVersions(context: Reading, noteId: string, query: PageQuery): Promise<Page<NoteVersion>> {
  await getNoteRow(context, noteId);
  const versions = context
    .see('note_versions')
    .leftJoin('persons as responsible', 'responsible.id', 'note_versions.stepResponsibleId')
    .selectAll('note_versions')
    .select('responsible.name as responsibleName')
    .where('noteId', '=', noteId);
  return fetchPage(versions, { by: { 'note_versions.id': 'id' }, direction: 'desc' }, query, (row) => ({
    id: row.id,
    ...toContent(row),
    writtenAt: row.writtenAt,
    replacedAt: row.replacedAt,
  }));
}

interface Parties {
  officeId: string;
  companyId: string;
  apprenticeId: string;
  activatedAt: string | null;
}

/** Those with access who see the contract, among the people whom the caller sees. */
export const peopleOnContract = ({ see }: Reading, { officeId, companyId, apprenticeId, activatedAt }: Parties) =>
  see('persons')
    .select(['persons.id', 'persons.name', 'persons.role', 'persons.sortKey'])
    .where(personHasAccess)
    .where((eb) =>
      eb.or([
        eb.and([eb('persons.orgId', '=', officeId), eb('persons.role', '=', 'admin')]),
        ...(activatedAt ? [eb('persons.orgId', '=', companyId), eb('persons.id', '=', apprenticeId)] : []),
      ]),
    );

export async function listFollowUpPeople(
  context: Reading,
  contractId: string,
  query: PageQuery,
): Promise<Page<FollowUpPerson>> {
  const people = peopleOnContract(context, await getContract(context, contractId));
  const by = { 'persons.sortKey': 'sortKey', 'persons.id': 'id' } as const;
  return fetchPage(people, { by }, query, ({ id, name, role }) => ({ id, name, role }));
}
