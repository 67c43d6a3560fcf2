import { mayTickOff, refuse, assertContractTakesText, type Note, type Page, type PageQuery } from '@laeretid/domain';
import { getContract } from '../contracts/queries';
import type { Reading, Writing } from '../core';
import { fetchPage, isAnyOf } from '../database';
import { hasOpenStep } from './closing';
import { getNote, notesWithNames, toNote } from './queries';

/** The steps that can still be ticked off. */
export const notesWithOpenStep = (context: Reading) =>
  notesWithNames(context)
    .where(hasOpenStep(context.see('notes')))
    .where(isAnyOf('contracts.status', ['draft', 'active', 'suspended']));

export function listOwnNextSteps(context: Reading, query: PageQuery): Promise<Page<Note>> {
  const own = notesWithOpenStep(context).where('notes.stepResponsibleId', '=', context.actor.id);
  return fetchPage(own, { by: { 'notes.stepDate': 'stepDate', 'notes.id': 'id' } }, query, toNote);
}

/** Leaves `updatedAt` alone, so that it neither conflicts with the author's correction nor looks like one. */
export async function tickOffStep(context: Writing, id: string, done: boolean): Promise<Note> {
  const note = await getNote(context, id);
  if (!note.nextStep) refuse('no_next_step');
  if (!mayTickOff(context.actor, note)) refuse('not_your_step');
  assertContractTakesText(await getContract(context, note.contractId));
  await context.db
    .updateTable('notes')
    .set({ stepDoneAt: done ? context.now : null })
    .where('id', '=', id)
    .execute();
  return getNote(context, id);
}
