import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, limits, pageOf, pageQuery, roles } from '../api';
import { evaluationContent, evaluationSchema, evaluationText } from './schemas';
import { evaluationStatuses } from './status';

const evaluationFilter = z.object({
  contractId: fields.id.optional(),
  apprenticeId: fields.id.optional(),
  companyId: fields.id.optional(),
  status: z.enum(evaluationStatuses).optional(),
  /** The evaluations behind one of Home's counters, which cover active contracts. */
  due: z.enum(['soon', 'overdue']).optional(),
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
    body: evaluationContent.partial().extend({ updatedAt: fields.timestamp }),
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
});
