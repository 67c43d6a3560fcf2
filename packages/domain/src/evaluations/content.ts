import { fillIn, type Phrase } from '../language';
import { areas, type Area, type Level } from './areas';
import type { Assessment, ContractEvaluations, Evaluation, EvaluationContent, SelfAssessment } from './schemas';
import { isSubmitted } from './status';

export type ContentField = `ratings.${Area}` | `comments.${Area}` | 'summary' | 'goals';

/** In the order of the form. */
export const contentFields: readonly ContentField[] = [
  ...areas.flatMap((area) => [`ratings.${area}`, `comments.${area}`] as const),
  'summary',
  'goals',
];

export function splitField(field: ContentField) {
  return field.split('.') as ['ratings' | 'comments', Area] | ['summary' | 'goals', undefined];
}

/** A level or a text, and '' for either when it is not set. */
export function fieldValue(content: Partial<EvaluationContent>, field: ContentField): Level | string {
  const [part, area] = splitField(field);
  return (area ? content[part]?.[area] : content[part]) ?? '';
}

export const differingFields = (a: Partial<EvaluationContent>, b: Partial<EvaluationContent>): ContentField[] =>
  contentFields.filter((field) => fieldValue(a, field) !== fieldValue(b, field));

/** True for a save made from an older version that would change nothing: a second try, after its reply was lost. */
export function repeatsStored(
  stored: Partial<EvaluationContent> & { updatedAt: string },
  { updatedAt, ...sent }: Partial<EvaluationContent> & { updatedAt?: string | null },
): boolean {
  const sentFields = contentFields.filter((field) => sent[splitField(field)[0]] !== undefined);
  return (
    (!updatedAt || Date.parse(updatedAt) < Date.parse(stored.updatedAt)) &&
    sentFields.length > 0 &&
    sentFields.every((field) => fieldValue(sent, field) === fieldValue(stored, field))
  );
}

/** `mine`, with the named fields as they are in `theirs`. */
export function withFieldsFrom(
  mine: EvaluationContent,
  theirs: EvaluationContent,
  taken: readonly ContentField[],
): EvaluationContent {
  const source = (field: ContentField) => (taken.includes(field) ? theirs : mine);
  const byArea = (part: 'ratings' | 'comments') =>
    Object.fromEntries(
      areas.map((area) => [area, source(`${part}.${area}`)[part][area]] as const).filter(([, value]) => value),
    );
  return {
    ratings: byArea('ratings'),
    comments: byArea('comments'),
    summary: source('summary').summary,
    goals: source('goals').goals,
  };
}

/** The last submitted evaluation that was due before this one. */
export const previousEvaluation = (
  { evaluations }: ContractEvaluations,
  { dueDate }: Assessment,
): Evaluation | undefined => evaluations.filter((other) => isSubmitted(other.status) && other.dueDate < dueDate).at(-1);

export const selfAssessmentFor = (
  { selfAssessments }: ContractEvaluations,
  evaluationId: string | null,
): SelfAssessment | undefined => selfAssessments.find((written) => written.evaluationId === evaluationId);

export function evaluationName({ periodNo, extra }: Pick<Assessment, 'periodNo' | 'extra'>): Phrase {
  const { en, nb } = extra
    ? { en: 'Extra evaluation, period {periodNo}', nb: 'Ekstra vurdering, periode {periodNo}' }
    : { en: 'Period {periodNo}', nb: 'Periode {periodNo}' };
  return { en: fillIn(en, { periodNo }), nb: fillIn(nb, { periodNo }) };
}
