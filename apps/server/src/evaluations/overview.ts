import { contractTakesText, isRunning, type ContractEvaluations, type EvaluationVersion } from '@laeretid/domain';
import { getContract } from '../contracts/queries';
import type { Reading } from '../core';
import { evaluationsOn, withParsedAreas } from './queries';
import { selfAssessmentsOn, upcomingEvaluation } from './self-assessments';

async function versionsOn({ see }: Reading, contractId: string): Promise<EvaluationVersion[]> {
  const rows = await see('evaluation_versions')
    .leftJoin('persons as submitter', 'submitter.id', 'evaluation_versions.submittedBy')
    .selectAll('evaluation_versions')
    .select('submitter.name as submittedByName')
    .where('evaluation_versions.contractId', '=', contractId)
    .orderBy('evaluation_versions.id', 'desc')
    .execute();
  return rows.map(({ contractId: _, ...row }) => ({ ...withParsedAreas(row), extra: row.extra === 1 }));
}

export async function getContractEvaluations(context: Reading, contractId: string): Promise<ContractEvaluations> {
  const [contract, evaluations, versions, selfAssessments, upcoming] = await Promise.all([
    getContract(context, contractId),
    evaluationsOn(context, contractId),
    versionsOn(context, contractId),
    selfAssessmentsOn(context, contractId),
    upcomingEvaluation(context, contractId),
  ]);
  const takesText = isRunning(contract.status) && contractTakesText(contract);
  const upcomingIdIfSeen = evaluations.find(({ id }) => id === upcoming?.id)?.id ?? null;
  return {
    contractId,
    takesText,
    // On an ended contract only started evaluations remain, so a date would give the draft away.
    upcomingDueDate: takesText && upcoming ? upcoming.dueDate : null,
    evaluations,
    versions,
    selfAssessments: selfAssessments.map((written) => ({
      ...written,
      evaluationId: written.evaluationId ?? upcomingIdIfSeen,
    })),
  };
}
