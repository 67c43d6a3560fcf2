import { z } from 'zod';
import { fields, limits } from '../api';
import { contractStatuses } from '../contracts/status';
import { areas, levels, type Area } from './areas';
import { evaluationStatuses } from './status';

export const evaluationText = fields.text(limits.evaluationText);

const area = z.enum(areas);
const level = z.literal(levels);

/** What the company writes. */
export const evaluationContent = z.object({
  ratings: z.partialRecord(area, level),
  comments: z.partialRecord(area, evaluationText),
  summary: evaluationText,
  goals: evaluationText,
});
export type EvaluationContent = z.output<typeof evaluationContent>;

function withoutUnset<T>(byArea: Partial<Record<Area, T | null>> | null): Partial<Record<Area, T>> {
  return Object.fromEntries(Object.entries(byArea ?? {}).filter(([, value]) => value !== null && value !== undefined));
}

const textOrNull = evaluationText.nullable().transform((text) => text ?? '');

/** The content as a client sends it: a field that is left out stays, and null means not set. */
export const draftInput = z
  .object({
    ratings: z.partialRecord(area, level.nullish()).nullable().transform(withoutUnset),
    comments: z.partialRecord(area, evaluationText.nullish()).nullable().transform(withoutUnset),
    summary: textOrNull,
    goals: textOrNull,
  })
  .partial();

const assessment = evaluationContent.extend({
  id: z.string(),
  periodNo: z.number(),
  extra: z.boolean(),
  dueDate: z.string(),
  submittedBy: z.string().nullable(),
  submittedByName: z.string().nullable(),
  submittedAt: z.string().nullable(),
  apprenticeComment: z.string().nullable(),
  acknowledgedAt: z.string().nullable(),
});
/** What an evaluation and its earlier versions have in common. */
export type Assessment = z.output<typeof assessment>;

export const evaluationSchema = assessment.extend({
  contractId: z.string(),
  contractStatus: z.enum(contractStatuses),
  apprenticeId: z.string(),
  apprenticeName: z.string(),
  companyName: z.string(),
  status: z.enum(evaluationStatuses),
  /** Null while it is unstarted. */
  savedAt: z.string().nullable(),
  updatedAt: z.string(),
});
export type Evaluation = z.output<typeof evaluationSchema>;

const evaluationVersionSchema = assessment.extend({ evaluationId: z.string(), reopenedAt: z.string() });
export type EvaluationVersion = z.output<typeof evaluationVersionSchema>;

export const selfAssessmentSchema = evaluationContent.pick({ ratings: true, comments: true }).extend({
  /** The evaluation that it stands beside. The apprentice gets null until that one is submitted. */
  evaluationId: z.string().nullable(),
  updatedAt: z.string(),
});
export type SelfAssessment = z.output<typeof selfAssessmentSchema>;

export const contractEvaluationsSchema = z.object({
  contractId: z.string(),
  /** False once the contract has ended or the apprentice is deleted. */
  takesText: z.boolean(),
  /** When the evaluation that a self-assessment would be for is due. */
  upcomingDueDate: z.string().nullable(),
  /** By due date. */
  evaluations: z.array(evaluationSchema),
  /** The latest first. */
  versions: z.array(evaluationVersionSchema),
  selfAssessments: z.array(selfAssessmentSchema),
});
export type ContractEvaluations = z.output<typeof contractEvaluationsSchema>;
