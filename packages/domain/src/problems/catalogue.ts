import { accountProblems } from '../accounts/problems';
import { companyProblems } from '../companies/problems';
import { contractProblems } from '../contracts/problems';
import { deletionProblems } from '../deletion/problems';
import { evaluationProblems } from '../evaluations/problems';
import { fileProblems } from '../files/problems';
import { followUpProblems } from '../follow-up/problems';
import { grantProblems } from '../grants/problems';
import { importProblems } from '../imports/problems';
import { messageProblems } from '../messages/problems';
import { personProblems } from '../people/problems';
import { generalProblems } from './general';
import type { ProblemWording } from './wording';

const catalogue = {
  ...generalProblems,
  ...accountProblems,
  ...companyProblems,
  ...personProblems,
  ...contractProblems,
  ...evaluationProblems,
  ...fileProblems,
  ...grantProblems,
  ...followUpProblems,
  ...deletionProblems,
  ...messageProblems,
  ...importProblems,
};

export type ProblemCode = keyof typeof catalogue;

/** Every reason for which the API refuses a request. */
export const problems: Record<ProblemCode, ProblemWording> = catalogue;

export const isProblemCode = (code: string): code is ProblemCode => Object.hasOwn(problems, code);
