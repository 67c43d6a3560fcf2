import { z } from 'zod';
import { fields, limits, roles } from '../api';
import { contractStatuses } from '../contracts/status';

export const noteTypes = ['visit', 'call', 'meeting', 'other'] as const;
export type NoteType = (typeof noteTypes)[number];

const nextStepInput = z.object({ text: fields.name, date: fields.date, responsibleId: fields.id });
export type NextStepInput = z.output<typeof nextStepInput>;

const noteContent = z.object({
  date: fields.date,
  type: z.enum(noteTypes),
  text: fields.requiredText(limits.noteText),
  visibleToApprentice: z.boolean().optional(),
  /** Hides the note from the company. */
  officeOnly: z.boolean().optional(),
  attachmentUrl: fields.clearable(fields.fileUrl),
  nextStep: nextStepInput.nullish(),
});

/** Sending the same `id` again makes no second note. */
export const noteInput = noteContent.extend({ id: fields.id.optional(), contractId: fields.id });
export type NoteInput = z.output<typeof noteInput>;

export const noteEdit = noteContent.partial().extend({ updatedAt: fields.timestamp });
export type NoteEdit = z.output<typeof noteEdit>;

const plannedStep = z.object({
  text: z.string(),
  date: z.string(),
  responsibleId: z.string(),
  responsibleName: z.string(),
});

/** `followed_up`: the responsible person has since written a note that the reader can see. */
const nextStepSchema = plannedStep.extend({ status: z.enum(['open', 'done', 'followed_up']) });
export type NextStep = z.output<typeof nextStepSchema>;

const writtenContent = z.object({
  date: z.string(),
  type: z.enum(noteTypes),
  text: z.string(),
  visibleToApprentice: z.boolean(),
  officeOnly: z.boolean(),
  attachmentUrl: z.string().nullable(),
});

export const noteSchema = writtenContent.extend({
  id: z.string(),
  contractId: z.string(),
  apprenticeId: z.string(),
  apprenticeName: z.string(),
  companyName: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  authorRole: z.enum(roles),
  nextStep: nextStepSchema.nullable(),
  /** True once the contract has ended or its apprentice is deleted. */
  readOnly: z.boolean(),
  /** A withdrawn note is empty, and listed only for its author and the office. */
  withdrawnAt: z.string().nullable(),
  createdAt: z.string(),
  /** Later than `createdAt` once the note is corrected or withdrawn. */
  updatedAt: z.string(),
});
export type Note = z.output<typeof noteSchema>;

export const noteVersionSchema = writtenContent.extend({
  id: z.string(),
  nextStep: plannedStep.nullable(),
  writtenAt: z.string(),
  replacedAt: z.string(),
});
export type NoteVersion = z.output<typeof noteVersionSchema>;

export const followUpPersonSchema = z.object({ id: z.string(), name: z.string(), role: z.enum(roles) });
export type FollowUpPerson = z.output<typeof followUpPersonSchema>;

export const followUpStandingSchema = z.object({
  contractId: z.string(),
  status: z.enum(contractStatuses),
  apprenticeId: z.string(),
  apprenticeName: z.string(),
  companyId: z.string(),
  companyName: z.string(),
  trade: z.string(),
  /** The date of the latest note by the office or the company. */
  lastContact: z.string().nullable(),
  /** Since the last contact or, without one, since the contract began. */
  silentDays: z.number(),
  flagged: z.boolean(),
  /** The earliest open one. */
  nextStep: nextStepSchema.nullable(),
});
export type FollowUpStanding = z.output<typeof followUpStandingSchema>;
