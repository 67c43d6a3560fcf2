import {
  areas,
  areaWords,
  evaluationName,
  evaluationStatusWords,
  formatDate,
  formatTimestamp,
  isSubmitted,
  levelInWords,
  refuse,
  type Assessment,
  type Evaluation,
  type Language,
  type Level,
  selfAssessmentFor,
  type SelfAssessment,
} from '@laeretid/domain';
import { getContract } from '../contracts/queries';
import type { Reading } from '../core';
import { groupBy } from '../database';
import { pdfReply, type PdfBlock } from '../documents';
import { getContractEvaluations } from './overview';
import { getEvaluation, listEvaluations } from './queries';

const words = {
  en: {
    title: 'Half-year evaluation',
    company: 'Host company',
    trade: 'Trade',
    contract: 'Contract',
    self: 'The apprentice’s self-assessment',
    unsubmitted: 'not submitted',
    due: 'Due date',
    status: 'Status',
    summary: 'Summary',
    goals: 'Agreed goals',
    submitted: 'Submitted',
    acknowledged: 'Acknowledged by the apprentice',
    comment: 'The apprentice’s comment',
  },
  nb: {
    title: 'Halvårsvurdering',
    company: 'Lærebedrift',
    trade: 'Lærefag',
    contract: 'Lærekontrakt',
    self: 'Lærlingens egenvurdering',
    unsubmitted: 'ikke levert',
    due: 'Frist',
    status: 'Status',
    summary: 'Oppsummering',
    goals: 'Avtalte mål',
    submitted: 'Levert',
    acknowledged: 'Bekreftet av lærlingen',
    comment: 'Lærlingens kommentar',
  },
};

const section = (subheading: string, text?: string | null): PdfBlock[] => (text ? [{ subheading }, { text }] : []);

const inWords = (level: Level | undefined, language: Language) => (level ? levelInWords(level)[language] : '–');

/** The levels, the texts, and who submitted and acknowledged when. */
export function evaluationBlocks(assessment: Assessment, language: Language): PdfBlock[] {
  const { ratings, comments, submittedAt, submittedByName, acknowledgedAt } = assessment;
  const say = words[language];
  const facts: [string, string][] = areas.map((area) => [areaWords[area][language], inWords(ratings[area], language)]);
  if (submittedAt) facts.push([say.submitted, `${formatTimestamp(submittedAt)}, ${submittedByName ?? '–'}`]);
  if (acknowledgedAt) facts.push([say.acknowledged, formatTimestamp(acknowledgedAt)]);
  return [
    { facts },
    ...areas.flatMap((area) => section(areaWords[area][language], comments[area])),
    ...section(say.summary, assessment.summary),
    ...section(say.goals, assessment.goals),
    ...section(say.comment, assessment.apprenticeComment),
  ];
}

function selfAssessmentBlocks(self: SelfAssessment | undefined, language: Language): PdfBlock[] {
  if (!self) return [];
  const lines = areas
    .filter((area) => self.ratings[area] || self.comments[area])
    .map((area) => ({
      text: `${areaWords[area][language]}: ${inWords(self.ratings[area], language)}\n${self.comments[area] ?? ''}`.trim(),
    }));
  return [{ subheading: words[language].self }, ...lines];
}

async function pdfOf(context: Reading, evaluations: Evaluation[]) {
  const { apprenticeName } = evaluations[0] ?? refuse('no_submitted_evaluations');
  const { language } = context.actor;
  const say = words[language];
  const blocks: PdfBlock[] = [];
  for (const [contractId, onContract] of groupBy(evaluations, ({ contractId }) => contractId)) {
    const { companyName, trade, startDate, endDate, lastDay } = await getContract(context, contractId);
    const overview = await getContractEvaluations(context, contractId);
    for (const evaluation of onContract) {
      const name = evaluationName(evaluation)[language];
      if (blocks.length > 0) blocks.push({ pageBreak: true });
      blocks.push(
        { heading: isSubmitted(evaluation.status) ? name : `${name} (${say.unsubmitted})` },
        {
          facts: [
            [say.company, companyName],
            [say.trade, trade],
            [say.contract, `${formatDate(startDate)} – ${formatDate(lastDay ?? endDate)}`],
            [say.due, formatDate(evaluation.dueDate)],
            [say.status, evaluationStatusWords[evaluation.status][language]],
          ],
        },
        ...evaluationBlocks(evaluation, language),
        ...selfAssessmentBlocks(selfAssessmentFor(overview, evaluation.id), language),
      );
    }
  }
  return pdfReply(`${say.title} ${apprenticeName}`, {
    title: say.title,
    subtitle: apprenticeName,
    language,
    madeOn: context.today,
    blocks,
  });
}

export const evaluationPdf = async (context: Reading, id: string) => pdfOf(context, [await getEvaluation(context, id)]);

export async function apprenticePdf(context: Reading, apprenticeId: string) {
  const { items } = await listEvaluations(context, { apprenticeId, limit: 500 });
  return pdfOf(
    context,
    items.filter(({ status }) => isSubmitted(status)),
  );
}
