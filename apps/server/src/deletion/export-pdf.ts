import {
  areas,
  areaWords,
  levelWords,
  contractStatusWords,
  dataKinds,
  deletionStatusWords,
  fillIn,
  formatDate,
  formatTimestamp,
  historyFields,
  noticeKinds,
  roleWords,
  type Contract,
  type Evaluation,
  type Language,
  type Phrase,
} from '@laeretid/domain';
import type { PdfBlock } from '../documents';
import { evaluationBlocks } from '../evaluations/pdf';
import { noteBlocks } from '../follow-up/pdf';
import type { ExportedFile, PersonData } from './export-data';

export const exportWords = {
  title: { en: 'Personal data – {name}', nb: 'Personopplysninger – {name}' },
  intro: {
    en: 'The same data is in data.json, and the files are in the folder “files”.',
    nb: 'De samme opplysningene ligger i data.json, og filene i mappen «files».',
  },
  role: { en: 'Role', nb: 'Rolle' },
  email: { en: 'E-mail', nb: 'E-post' },
  phone: { en: 'Phone', nb: 'Telefon' },
  birthDate: { en: 'Birth date', nb: 'Fødselsdato' },
  registered: { en: 'Registered', nb: 'Registrert' },
  language: { en: 'Language', nb: 'Språk' },
  muted: { en: 'No e-mail when', nb: 'Ingen e-post når' },
  contactFor: { en: 'Contact for', nb: 'Kontaktperson for' },
  status: { en: 'Status', nb: 'Status' },
  reason: { en: 'Reason', nb: 'Begrunnelse' },
  evaluations: { en: 'Evaluations', nb: 'Halvårsvurderinger' },
  earlierEvaluations: { en: 'Earlier versions of evaluations', nb: 'Tidligere versjoner av halvårsvurderinger' },
  replaced: { en: 'Replaced {when}', nb: 'Erstattet {when}' },
  messages: { en: 'Messages sent', nb: 'Sendte meldinger' },
  requests: { en: 'Deletion requests', nb: 'Anmodninger om sletting' },
  files: { en: 'Files', nb: 'Filer' },
} satisfies Record<string, Phrase>;

const languageNames: Record<Language, string> = { nb: 'Norsk bokmål', en: 'English' };

type Fact = [label: Phrase, value: string | null];

/** A fact with no value is left out. */
const factsIn = (language: Language, facts: Fact[]): PdfBlock => ({
  facts: facts.flatMap(([label, value]): [string, string][] => (value ? [[label[language], value]] : [])),
});

function contractBlocks(contract: Contract, language: Language): PdfBlock[] {
  const dated = (['startDate', 'endDate', 'trialEndDate', 'lastDay'] as const).map((field): Fact => [
    historyFields[field],
    contract[field] && formatDate(contract[field]),
  ]);
  const breaks = contract.breaks.flatMap(({ firstDayAway, firstDayBack }): Fact[] => [
    [historyFields.firstDayAway, formatDate(firstDayAway)],
    [historyFields.firstDayBack, firstDayBack && formatDate(firstDayBack)],
  ]);
  return [
    { subheading: `${contract.trade} · ${contract.companyName}` },
    factsIn(language, [
      [exportWords.status, contractStatusWords[contract.status][language]],
      ...dated,
      [historyFields.positionPct, `${contract.positionPct} %`],
      [historyFields.priorCreditMonths, contract.priorCreditMonths ? String(contract.priorCreditMonths) : null],
      ...breaks,
      [exportWords.reason, contract.cancelReason],
    ]),
  ];
}

const areaFacts = ({ ratings, comments }: Pick<Evaluation, 'ratings' | 'comments'>, language: Language): Fact[] =>
  areas.map((area) => {
    const level = ratings[area];
    return [
      areaWords[area],
      [level && `${level} · ${levelWords[level][language]}`, comments[area]].filter(Boolean).join('\n'),
    ];
  });

function personFacts({ person, mutedNotices, contactFor }: PersonData, language: Language): PdfBlock {
  return factsIn(language, [
    [exportWords.role, roleWords[person.role][language]],
    [exportWords.email, person.email],
    [exportWords.phone, person.phone],
    [exportWords.birthDate, person.birthDate && formatDate(person.birthDate)],
    [historyFields.trade, person.trade],
    [exportWords.contactFor, contactFor.map(({ name }) => name).join(', ')],
    [exportWords.registered, formatTimestamp(person.createdAt)],
    [exportWords.language, languageNames[person.language]],
    [exportWords.muted, mutedNotices.map((kind) => noticeKinds[kind][language]).join('\n')],
  ]);
}

export function exportBlocks(data: PersonData, files: readonly ExportedFile[], language: Language): PdfBlock[] {
  const section = <T>(heading: Phrase, items: readonly T[], blocksOf: (item: T) => PdfBlock[]): PdfBlock[] =>
    items.length > 0 ? [{ heading: heading[language] }, ...items.flatMap(blocksOf)] : [];
  const replaced = (when: string) => ({
    subheading: fillIn(exportWords.replaced[language], { when: formatTimestamp(when) }),
  });
  const paths = new Map<string | null, string>(files.map(({ url, path }) => [url, path]));
  const fileAt = (url: string | null) => [paths.get(url)].flatMap((aside) => (aside ? [{ aside }] : []));
  const about = (name: string) =>
    data.person.role === 'apprentice' ? [] : [{ aside: `${roleWords.apprentice[language]}: ${name}` }];

  return [
    { aside: exportWords.intro[language] },
    personFacts(data, language),
    ...section(dataKinds.contracts, data.contracts, (contract) => [
      ...contractBlocks(contract, language),
      ...fileAt(contract.documentUrl),
    ]),
    ...section(exportWords.evaluations, data.evaluations, (evaluation) => [
      { subheading: `${formatDate(evaluation.dueDate)} · ${evaluation.apprenticeName} · ${evaluation.companyName}` },
      ...evaluationBlocks(evaluation, language),
    ]),
    ...section(exportWords.earlierEvaluations, data.earlierEvaluations, (version) => [
      replaced(version.reopenedAt),
      ...evaluationBlocks(version, language),
    ]),
    ...section(dataKinds.self_assessments, data.selfAssessments, (written) => [
      { subheading: formatTimestamp(written.updatedAt) },
      factsIn(language, areaFacts(written, language)),
    ]),
    ...section(dataKinds.notes, data.notes, (note) => [
      ...noteBlocks(note, language),
      ...about(note.apprenticeName),
      ...fileAt(note.attachmentUrl),
    ]),
    ...section(dataKinds.note_versions, data.earlierNotes, ({ replacedAt, text, nextStep, attachmentUrl }) => [
      replaced(replacedAt),
      { text: nextStep ? `${text}\n${nextStep.text}` : text },
      ...fileAt(attachmentUrl),
    ]),
    ...section(exportWords.messages, data.messages, ({ sentAt, subject, body, imageUrl }) => [
      { subheading: `${formatTimestamp(sentAt)} · ${subject}` },
      { text: body },
      ...fileAt(imageUrl),
    ]),
    ...section(dataKinds.notices, data.notices, ({ createdAt, kind }) => [
      { text: `${formatTimestamp(createdAt)} · ${noticeKinds[kind][language]}` },
    ]),
    ...section(exportWords.requests, data.deletionRequests, ({ requestedAt, status, reason }) => [
      { subheading: `${formatTimestamp(requestedAt)} · ${deletionStatusWords[status][language]}` },
      ...(reason ? [{ text: reason }] : []),
    ]),
    ...section(exportWords.files, files, ({ path }) => [{ text: path }]),
  ];
}
