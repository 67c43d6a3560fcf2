import {
  assertContractTakesText,
  assertFresh,
  nextStepProblems,
  nextUpdatedAt,
  refuse,
  refuseAny,
  searchKey,
  sharingOf,
  withChanges,
  type Contract,
  type NextStepInput,
  type Note,
  type NoteEdit,
  type NoteInput,
  type NoteSharing,
} from '@laeretid/domain';
import { getContract } from '../contracts/queries';
import { newId, type Writing } from '../core';
import { attachFile } from '../files/attach';
import { recordHistory } from '../history/record';
import { notify } from '../notices/notify';
import { loadRecipients } from '../notices/recipients';
import { remindOfNextSteps } from './daily';
import { refreshLastContacts } from './last-contact';
import { getNote, getNoteRow, peopleOnContract, toNote, type NamedNoteRow } from './queries';
import type { NoteContentRow, NoteRow } from './tables';

type Content = Omit<NoteInput, 'id' | 'contractId'>;

async function assertStepAllowed(
  context: Writing,
  contract: Contract,
  note: NoteSharing & { date: string; nextStep: NextStepInput },
  keptResponsibleId?: string | null,
): Promise<void> {
  const { responsibleId } = note.nextStep;
  // Someone who has since left stays responsible, so that a typing error can still be corrected.
  const candidates =
    responsibleId === keptResponsibleId
      ? context.db.selectFrom('persons').select('persons.role').where('persons.id', '=', responsibleId)
      : peopleOnContract(context, contract).where('persons.id', '=', responsibleId);
  refuseAny(nextStepProblems(note, (await candidates.executeTakeFirst())?.role));
}

/** Checks what the author wrote, and gives the note its attachment. */
async function acceptContent(
  context: Writing,
  { id, contract, before }: { id: string; contract: Contract; before?: NoteRow },
  { date, type, text, attachmentUrl, nextStep, ...choices }: Content,
): Promise<NoteContentRow> {
  const sharing = sharingOf(context.actor.role, choices);
  if (nextStep) await assertStepAllowed(context, contract, { ...sharing, date, nextStep }, before?.stepResponsibleId);
  return {
    date,
    type,
    text,
    visibleToApprentice: sharing.visibleToApprentice ? 1 : 0,
    officeOnly: sharing.officeOnly ? 1 : 0,
    attachmentId: attachmentUrl
      ? await attachFile(context, attachmentUrl, { kind: 'note', id, field: 'attachmentUrl' })
      : null,
    stepText: nextStep?.text ?? null,
    stepDate: nextStep?.date ?? null,
    stepResponsibleId: nextStep?.responsibleId ?? null,
  };
}

export const noteSearchKey = ({ text, stepText }: Pick<NoteRow, 'text' | 'stepText'>): string =>
  searchKey(`${text} ${stepText ?? ''}`);

export async function createNote(context: Writing, { id = newId(), contractId, ...input }: NoteInput): Promise<Note> {
  const { db, actor, officeId, now } = context;
  const taken = await db.selectFrom('notes').select('authorId').where('id', '=', id).executeTakeFirst();
  // A retry succeeds whatever has happened since. Another person's id answers as any hidden record does.
  if (taken) return taken.authorId === actor.id ? getNote(context, id) : refuse('not_found');

  const contract = await getContract(context, contractId);
  assertContractTakesText(contract);
  const content = await acceptContent(context, { id, contract }, input);
  const arrival = newId();
  await db
    .insertInto('notes')
    .values({
      ...content,
      id,
      officeId,
      contractId,
      authorId: actor.id,
      authorRole: actor.role,
      arrival,
      stepArrival: input.nextStep ? arrival : null,
      searchKey: noteSearchKey(content),
      createdAt: now,
      updatedAt: now,
    })
    .execute();
  await refreshLastContacts(context, { id: contractId });

  if (input.nextStep) await remindOfNextSteps(context, id);
  if (actor.role === 'apprentice') {
    const to = (await loadRecipients(context)).onContract(contract, ['admin']);
    await notify(context, [{ kind: 'apprentice_commented', recordId: id, occasion: arrival, contractId, to }]);
  }
  return getNote(context, id);
}

async function findOwnNote(context: Writing, id: string): Promise<NamedNoteRow> {
  const note = await getNoteRow(context, id);
  if (note.authorId !== context.actor.id) refuse('not_note_author');
  return note;
}

const contentOf = (row: NoteContentRow): NoteContentRow => ({
  date: row.date,
  type: row.type,
  text: row.text,
  visibleToApprentice: row.visibleToApprentice,
  officeOnly: row.officeOnly,
  attachmentId: row.attachmentId,
  stepText: row.stepText,
  stepDate: row.stepDate,
  stepResponsibleId: row.stepResponsibleId,
});

/** The one way a note's content changes: the office keeps what it said before. */
async function replaceContent(
  context: Writing,
  before: NoteRow,
  after: NoteContentRow,
  action: 'note_corrected' | 'note_withdrawn',
): Promise<void> {
  const { db, officeId, now } = context;
  const { id, contractId } = before;
  const updatedAt = nextUpdatedAt(before, now);
  const version = { id: newId(), officeId, contractId, noteId: id, writtenAt: before.updatedAt, replacedAt: updatedAt };
  await db
    .insertInto('note_versions')
    .values({ ...contentOf(before), ...version })
    .execute();

  const isNewStep = after.stepDate !== before.stepDate || after.stepResponsibleId !== before.stepResponsibleId;
  await db
    .updateTable('notes')
    .set({
      ...after,
      ...(isNewStep && { stepArrival: after.stepDate && newId(), stepDoneAt: null }),
      searchKey: noteSearchKey(after),
      withdrawnAt: action === 'note_withdrawn' ? now : null,
      updatedAt,
    })
    .where('id', '=', id)
    .execute();
  await refreshLastContacts(context, { id: contractId });
  await recordHistory(context, [{ action, contractId, recordId: id }]);

  if (isNewStep) {
    // The note may now be hidden from the one who was reminded of it.
    await db.deleteFrom('notices').where('recordId', '=', id).where('kind', '=', 'next_step_due').execute();
    await remindOfNextSteps(context, id);
  }
}

export async function correctNote(context: Writing, id: string, { updatedAt, ...changes }: NoteEdit): Promise<Note> {
  const before = await findOwnNote(context, id);
  if (before.withdrawnAt) refuse('note_withdrawn');
  const contract = await getContract(context, before.contractId);
  assertContractTakesText(contract);
  assertFresh(before, updatedAt);
  const after = await acceptContent(context, { id, contract, before }, withChanges<Content>(toNote(before), changes));
  await replaceContent(context, before, after, 'note_corrected');
  return getNote(context, id);
}

export async function withdrawNote(context: Writing, id: string): Promise<Note> {
  const before = await findOwnNote(context, id);
  if (before.withdrawnAt) return toNote(before);
  assertContractTakesText(await getContract(context, before.contractId));
  const emptied = { text: '', attachmentId: null, stepText: null, stepDate: null, stepResponsibleId: null };
  await replaceContent(context, before, { ...contentOf(before), ...emptied }, 'note_withdrawn');
  return getNote(context, id);
}
