import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, limits, pageOf, pageQuery, roles } from '../api';
import {
  contractEvaluationsSchema,
  draftInput,
  evaluationSchema,
  evaluationText,
  selfAssessmentSchema,
} from './schemas';
import { evaluationStatuses } from './status';

const evaluationFilter = z.object({
  contractId: fields.id.optional(),
  apprenticeId: fields.id.optional(),
  companyId: fields.id.optional(),
  status: z.enum(evaluationStatuses).optional(),
  /** `soon` and `overdue` are Home's counters, which cover active contracts. `open` is all that can still be submitted. */
  due: z.enum(['open', 'soon', 'overdue']).optional(),
  /** Only those on contracts for which the caller is responsible. */
  mine: fields.flag.optional(),
});
export type EvaluationFilter = z.output<typeof evaluationFilter>;

export const evaluationsApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/evaluations',
    summary: 'Evaluations, by due date',
    roles,
    query: pageQuery.extend(evaluationFilter.shape),
    response: pageOf(evaluationSchema),
  },
  get: { method: 'GET', path: '/evaluations/:id', summary: 'One evaluation', roles, response: evaluationSchema },
  saveDraft: {
    method: 'PUT',
    path: '/evaluations/:id',
    summary: 'Save the draft',
    roles: ['admin', 'company_contact'],
    body: draftInput.extend({ updatedAt: fields.timestamp }),
    response: evaluationSchema,
  },
  submit: {
    method: 'POST',
    path: '/evaluations/:id/submit',
    summary: 'Submit the saved draft',
    roles: ['company_contact'],
    body: z.object({ updatedAt: fields.timestamp }),
    response: evaluationSchema,
  },
  acknowledge: {
    method: 'POST',
    path: '/evaluations/:id/acknowledge',
    summary: 'Confirm having read the evaluation',
    roles: ['apprentice'],
    body: z.object({ comment: fields.clearable(evaluationText), updatedAt: fields.timestamp.optional() }),
    response: evaluationSchema,
  },
  reopen: {
    method: 'POST',
    path: '/evaluations/:id/reopen',
    summary: 'Turn a submitted evaluation back into a draft, keeping the submitted version',
    roles: adminOnly,
    body: z.object({ reason: fields.clearable(fields.text(limits.reason)) }),
    response: evaluationSchema,
  },
  move: {
    method: 'POST',
    path: '/evaluations/:id/move',
    summary: 'Move the due date',
    roles: adminOnly,
    body: z.object({ dueDate: fields.date }),
    response: evaluationSchema,
  },
  addExtra: {
    method: 'POST',
    path: '/evaluations',
    summary: 'Add an extra evaluation, such as a final one',
    roles: adminOnly,
    body: z.object({ contractId: fields.id, dueDate: fields.date }),
    response: evaluationSchema,
  },
  removeExtra: {
    method: 'DELETE',
    path: '/evaluations/:id',
    summary: 'Remove an extra evaluation that nobody has started',
    roles: adminOnly,
    response: fields.nothing,
  },
  ofContract: {
    method: 'GET',
    path: '/contracts/:id/evaluations',
    summary: 'A contract’s evaluations, with their earlier versions and the self-assessments',
    roles,
    response: contractEvaluationsSchema,
  },
  saveSelfAssessment: {
    method: 'PUT',
    path: '/contracts/:id/self-assessment',
    summary: 'Save the self-assessment for the next evaluation. The first save has no `updatedAt`',
    roles: ['apprentice'],
    body: draftInput.pick({ ratings: true, comments: true }).extend({ updatedAt: fields.timestamp.nullish() }),
    response: selfAssessmentSchema,
  },
  pdf: { method: 'GET', path: '/evaluations/:id/pdf', summary: 'One evaluation as a PDF', roles, response: 'file' },
  apprenticePdf: {
    method: 'GET',
    path: '/persons/:id/evaluations/pdf',
    summary: 'An apprentice’s submitted evaluations as one PDF',
    roles,
    response: 'file',
  },
});
