import { z } from 'zod';
import type { PhraseParams } from '../language';
import { problems, type ProblemCode } from './catalogue';
import { describeProblem, problemOfIssue, type Problem } from './problem';

export type FieldProblems = Record<string, Problem>;

const problemSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

export const errorReply = problemSchema.extend({
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  fieldProblems: z.record(z.string(), problemSchema).optional(),
});

export type ErrorReply = z.output<typeof errorReply>;

/** Thrown when a rule forbids something. The server rolls back and answers with `toReply()`. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(
    code: ProblemCode,
    params?: PhraseParams,
    readonly fieldProblems?: FieldProblems,
  ) {
    super(describeProblem({ code, params }, 'en'));
    this.problem = { code, params };
  }

  get status(): number {
    return problems[this.problem.code].status ?? 422;
  }

  toReply(): ErrorReply {
    const { fieldProblems } = this;
    const fields =
      fieldProblems &&
      Object.fromEntries(
        Object.entries(fieldProblems).map(([field, problem]) => [field, describeProblem(problem, 'en')]),
      );
    return { ...this.problem, message: this.message, fields, fieldProblems };
  }
}

export function refuse(code: ProblemCode, params?: PhraseParams): never {
  throw new Refusal(code, params);
}

export function refuseField(field: string, code: ProblemCode, params?: PhraseParams): never {
  throw new Refusal(code, params, { [field]: { code, params } });
}

/** Refuses if there is any problem, with the first as the headline. */
export function refuseAny(fieldProblems: FieldProblems): void {
  const [first] = Object.values(fieldProblems);
  if (first) throw new Refusal(first.code, first.params, fieldProblems);
}

/** Gives the clean value, or refuses with the first problem of each field. */
export function parseOrRefuse<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const parsed = schema.safeParse(input, { reportInput: true });
  if (parsed.success) return parsed.data;
  const found = new Map<string, Problem>();
  for (const issue of parsed.error.issues) {
    const field = issue.path.join('.');
    if (field && !found.has(field)) found.set(field, problemOfIssue(issue));
  }
  refuseAny(Object.fromEntries(found));
  return refuse('malformed_request', { cause: 'expected a JSON object' });
}

/** Makes a rule over several fields part of a schema. */
export function reportAll(fieldProblems: FieldProblems, context: z.RefinementCtx): void {
  for (const [field, { code, params }] of Object.entries(fieldProblems)) {
    context.addIssue({ code: 'custom', path: field.split('.'), message: code, params });
  }
}

/** Refuses an edit that was made from an older version of the record. */
export function assertFresh(record: { updatedAt: string }, sentUpdatedAt: string): void {
  if (Date.parse(record.updatedAt) !== Date.parse(sentUpdatedAt)) refuse('stale');
}

/** The `updatedAt` of an edit: now, and always later than the last, even within one millisecond. */
export const nextUpdatedAt = (record: { updatedAt: string }, now: string): string =>
  now > record.updatedAt ? now : new Date(Date.parse(record.updatedAt) + 1).toISOString();
