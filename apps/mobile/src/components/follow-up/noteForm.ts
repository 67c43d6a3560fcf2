import {
  nextStepProblems,
  noteInput,
  reportAll,
  sharingOf,
  type FollowUpPerson,
  type NextStepInput,
  type NoteInput,
  type NoteSharing,
  type NoteType,
  type Role,
} from '@laeretid/domain';
import { z } from 'zod';
import type { SchemaForm } from '@/components/form';

type NoteValues = NoteSharing & {
  contractId: string;
  date: string;
  type: NoteType;
  text: string;
  attachmentUrl: string;
  /** The step's fields keep their text while it is switched off. */
  hasStep: boolean;
  nextStep: NextStepInput;
  updatedAt?: string;
};

export type NoteForm = SchemaForm<NoteValues, NoteInput>;

export const blankStep = (responsibleId: string): NextStepInput => ({ text: '', date: '', responsibleId });

/** Checks the next step here too, since a note written without signal reaches the server much later. */
export const noteFormSchema = (authorRole: Role, people: readonly FollowUpPerson[]): z.ZodType<NoteInput, NoteValues> =>
  z.preprocess(
    (values: NoteValues) => ({ ...values, nextStep: values.hasStep ? values.nextStep : null }),
    noteInput.superRefine(({ date, nextStep, ...choices }, context) => {
      if (!nextStep) return;
      // Someone missing from this device's list is left for the server to judge.
      const role = people.find(({ id }) => id === nextStep.responsibleId)?.role ?? authorRole;
      reportAll(nextStepProblems({ ...sharingOf(authorRole, choices), date, nextStep }, role), context);
    }),
  );
