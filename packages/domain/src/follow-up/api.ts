import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, pageOf, pageQuery, roles } from '../api';
import {
  followUpPersonSchema,
  followUpStandingSchema,
  noteEdit,
  noteInput,
  noteSchema,
  noteTypes,
  noteVersionSchema,
} from './schemas';

const noteFilter = z.object({
  contractId: fields.id.optional(),
  /** Every word must be in the text or the next step. */
  q: fields.search,
  type: z.enum(noteTypes).optional(),
  authorId: fields.id.optional(),
  from: fields.date.optional(),
  to: fields.date.optional(),
  /** Only those on contracts for which the caller is responsible. */
  mine: fields.flag.optional(),
});
export type NoteFilter = z.output<typeof noteFilter>;

const standingFilter = z.object({
  q: fields.search,
  mine: fields.flag.optional(),
  flagged: fields.flag.optional(),
  /** Keeps each company's contracts together, the company with the longest silence first. */
  byCompany: fields.flag.optional(),
});
export type StandingFilter = z.output<typeof standingFilter>;

export const followUpApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/follow-up-notes',
    summary: 'Follow-up notes, newest first',
    roles,
    query: pageQuery.extend(noteFilter.shape),
    response: pageOf(noteSchema),
  },
  get: { method: 'GET', path: '/follow-up-notes/:id', summary: 'One note', roles, response: noteSchema },
  create: {
    method: 'POST',
    path: '/follow-up-notes',
    summary: 'Write a note',
    roles,
    body: noteInput,
    response: noteSchema,
  },
  update: {
    method: 'PUT',
    path: '/follow-up-notes/:id',
    summary: 'Correct a note of your own, keeping the earlier version',
    roles,
    body: noteEdit,
    response: noteSchema,
  },
  withdraw: {
    method: 'POST',
    path: '/follow-up-notes/:id/withdraw',
    summary: 'Withdraw a note of your own, keeping the earlier version',
    roles,
    response: noteSchema,
  },
  tickOff: {
    method: 'POST',
    path: '/follow-up-notes/:id/next-step',
    summary: "Tick off the note's next step, or undo that",
    roles,
    body: z.object({ done: z.boolean().default(true) }),
    response: noteSchema,
  },
  versions: {
    method: 'GET',
    path: '/follow-up-notes/:id/versions',
    summary: "A note's earlier versions, newest first",
    roles: adminOnly,
    query: pageQuery,
    response: pageOf(noteVersionSchema),
  },
  nextSteps: {
    method: 'GET',
    path: '/next-steps',
    summary: "The notes with an open next step that is the caller's, by its date",
    roles,
    query: pageQuery,
    response: pageOf(noteSchema),
  },
  standings: {
    method: 'GET',
    path: '/follow-up',
    summary: 'Running contracts with their last contact and next step, longest silence first',
    roles: ['admin', 'company_contact'],
    query: pageQuery.extend(standingFilter.shape),
    response: pageOf(followUpStandingSchema),
  },
  pdf: {
    method: 'GET',
    path: '/contracts/:id/follow-up-log',
    summary: "A PDF of the contract's log, as the caller may see it",
    roles,
    response: 'file',
  },
  people: {
    method: 'GET',
    path: '/contracts/:id/follow-up-people',
    summary: "Those who can write in a contract's log and be given a next step",
    roles,
    query: pageQuery,
    response: pageOf(followUpPersonSchema),
  },
});
