import {
  areas,
  areaWords,
  evaluationName,
  evaluationStatusWords,
  formatDate,
  formatTimestamp,
  isSubmitted,
  levelWords,
  refuse,
  type Assessment,
  type Evaluation,
  type Language,
} from '@laeretid/domain';
import type { Reading } from '../core';
import { pdfReply, type PdfBlock } from '../documents';
import { getEvaluation, listEvaluations } from './queries';

const words = {
  en: {
    title: 'Half-year evaluation',
    company: 'Host company',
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

/** The levels, the texts, and who submitted and acknowledged when. */
export function evaluationBlocks(assessment: Assessment, language: Language): PdfBlock[] {
  const { ratings, comments, submittedAt, submittedByName, acknowledgedAt } = assessment;
  const say = words[language];
  const facts: [string, string][] = areas.map((area) => {
    const level = ratings[area];
    return [areaWords[area][language], level ? `${level} – ${levelWords[level][language]}` : '–'];
  });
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

function pdfOf({ actor: { language }, today }: Reading, evaluations: Evaluation[]) {
  const { apprenticeName } = evaluations[0] ?? refuse('no_submitted_evaluations');
  const say = words[language];
  const blocks = evaluations.flatMap((evaluation, index): PdfBlock[] => [
    ...(index > 0 ? [{ pageBreak: true } as const] : []),
    { heading: evaluationName(evaluation)[language] },
    {
      facts: [
        [say.company, evaluation.companyName],
        [say.due, formatDate(evaluation.dueDate)],
        [say.status, evaluationStatusWords[evaluation.status][language]],
      ],
    },
    ...evaluationBlocks(evaluation, language),
  ]);
  return pdfReply(`${say.title} ${apprenticeName}`, {
    title: say.title,
    subtitle: apprenticeName,
    language,
    madeOn: today,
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
