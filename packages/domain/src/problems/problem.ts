import type { z } from 'zod';
import { formatDate, isIsoDate } from '../dates';
import { fillIn, type Language, type PhraseParams } from '../language';
import { isProblemCode, problems, type ProblemCode } from './catalogue';

export interface Problem {
  code: ProblemCode;
  params?: PhraseParams;
}

/** A date among the params is shown as dd.mm.yyyy. A code from a newer server reads as a general fault. */
export function describeProblem(
  { code, params = {} }: { code: string; params?: PhraseParams },
  language: Language,
): string {
  const shown = Object.entries(params).map(([name, value]): [string, string | number] => [
    name,
    typeof value === 'string' && isIsoDate(value) ? formatDate(value) : value,
  ]);
  return fillIn(problems[isProblemCode(code) ? code : 'server_fault'][language], Object.fromEntries(shown));
}

/** Parse with `reportInput`, or a value of the wrong type reads as a missing one. */
export function problemOfIssue(issue: z.core.$ZodIssue): Problem {
  if (isProblemCode(issue.message)) {
    return issue.code === 'custom' && issue.params
      ? { code: issue.message, params: issue.params }
      : { code: issue.message };
  }
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_high';
    return { code, params: { max: Number(issue.maximum) } };
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return { code: 'required' };
    return { code: issue.origin === 'string' ? 'too_short' : 'too_low', params: { min: Number(issue.minimum) } };
  }
  return { code: issue.input === undefined || issue.input === null || issue.input === '' ? 'required' : 'invalid' };
}
