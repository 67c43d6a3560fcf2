import { z } from 'zod';
import { adminOnly, defineEndpoints } from '../api';
import { evaluationStatuses } from '../evaluations/status';
import { grantEffectSchema } from '../grants/schemas';
import { companyChange, contractEdit, contractSchema, datedAction, resumeInput } from './schemas';

const plannedEvaluation = z.object({
  id: z.string(),
  periodNo: z.number(),
  extra: z.boolean(),
  dueDate: z.string(),
  status: z.enum(evaluationStatuses),
});
export type PlannedEvaluation = z.output<typeof plannedEvaluation>;

const contractPreviewSchema = z.object({
  /** As the change leaves it. For a change of company, the next contract. */
  contract: contractSchema,
  evaluations: z.object({
    made: z.array(plannedEvaluation),
    moved: z.array(plannedEvaluation.extend({ from: z.string() })),
    removed: z.array(plannedEvaluation),
    /** Started, not submitted, and left read-only by the contract's end. */
    unfinished: z.array(plannedEvaluation),
  }),
  grants: grantEffectSchema,
});
export type ContractPreview = z.output<typeof contractPreviewSchema>;

const previewOf = <const Path extends string>(path: Path, change: string) =>
  ({
    method: 'POST',
    path,
    summary: `What ${change} would do to evaluations and grants. Nothing is saved`,
    roles: adminOnly,
    response: contractPreviewSchema,
  }) as const;

export const contractPreviewsApi = defineEndpoints({
  update: { ...previewOf('/contracts/:id/preview', 'an edit'), body: contractEdit },
  activate: previewOf('/contracts/:id/activate/preview', 'activating'),
  suspend: { ...previewOf('/contracts/:id/suspend/preview', 'suspending'), body: datedAction },
  resume: { ...previewOf('/contracts/:id/resume/preview', 'resuming'), body: resumeInput },
  cancel: { ...previewOf('/contracts/:id/cancel/preview', 'cancelling'), body: datedAction },
  complete: { ...previewOf('/contracts/:id/complete/preview', 'completing'), body: datedAction },
  changeCompany: {
    ...previewOf('/contracts/:id/change-company/preview', 'a change of company'),
    body: companyChange.omit({ reason: true, documentUrl: true }),
  },
});
