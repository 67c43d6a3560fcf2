import { z } from 'zod';
import { fields, limits } from '../api';
import { contractStatuses } from '../contracts/status';
import { areas, levels } from './areas';
import { evaluationStatuses } from './status';

export const evaluationText = fields.text(limits.evaluationText);

export const ratingsSchema = z.partialRecord(z.enum(areas), z.literal(levels));
export const areaCommentsSchema = z.partialRecord(z.enum(areas), evaluationText);

/** What the company writes. */
export const evaluationContent = z.object({
  ratings: ratingsSchema,
  comments: areaCommentsSchema,
  summary: evaluationText,
  goals: evaluationText,
});
export type EvaluationContent = z.output<typeof evaluationContent>;

export const evaluationSchema = evaluationContent.extend({
  id: z.string(),
  contractId: z.string(),
  contractStatus: z.enum(contractStatuses),
  apprenticeId: z.string(),
  apprenticeName: z.string(),
  companyName: z.string(),
  periodNo: z.number(),
  extra: z.boolean(),
  dueDate: z.string(),
  status: z.enum(evaluationStatuses),
  submittedBy: z.string().nullable(),
  submittedByName: z.string().nullable(),
  submittedAt: z.string().nullable(),
  apprenticeComment: z.string().nullable(),
  acknowledgedAt: z.string().nullable(),
  updatedAt: z.string(),
});
export type Evaluation = z.output<typeof evaluationSchema>;
