import type { Role } from '../api';
import type { FieldProblems } from '../problems';
import { isSharedWith, type NoteSharing } from './audience';
import type { NextStepInput, Note } from './schemas';

/** `responsibleRole` is missing for someone who does not see the contract. */
export function nextStepProblems(
  note: NoteSharing & { date: string; nextStep: NextStepInput },
  responsibleRole: Role | undefined,
): FieldProblems {
  const problems: FieldProblems = {};
  if (note.nextStep.date < note.date) problems['nextStep.date'] = { code: 'step_before_note' };
  if (!responsibleRole || !isSharedWith(responsibleRole, note)) {
    problems['nextStep.responsibleId'] = { code: 'responsible_cannot_see_note' };
  }
  return problems;
}

export const mayTickOff = (person: { id: string; role: Role }, note: Pick<Note, 'authorId' | 'nextStep'>): boolean =>
  person.role === 'admin' || person.id === note.authorId || person.id === note.nextStep?.responsibleId;
