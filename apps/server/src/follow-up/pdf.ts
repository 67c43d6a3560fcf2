import {
  describeAudience,
  fillIn,
  formatDate,
  formatTimestamp,
  nextStepStatusWords,
  noteTypeWords,
  roleWords,
  type Language,
  type Note,
  type Phrase,
} from '@laeretid/domain';
import { getContract } from '../contracts/queries';
import type { FileReply, Reading } from '../core';
import { pdfReply, type PdfBlock } from '../documents';
import { notesWithNames, toNote } from './queries';

const words = {
  title: { en: 'Follow-up log – {name}', nb: 'Oppfølgingslogg – {name}' },
  reader: { en: 'The notes that {name} can see, newest first.', nb: 'Notatene som {name} kan se, nyeste først.' },
  empty: { en: 'There are no notes.', nb: 'Det er ingen notater.' },
  corrected: { en: 'Corrected {when}.', nb: 'Rettet {when}.' },
  withdrawn: { en: 'Withdrawn {when}.', nb: 'Trukket tilbake {when}.' },
  attachment: { en: 'Has an attachment.', nb: 'Har vedlegg.' },
  nextStep: {
    en: 'Next step: {text} ({responsibleName}, {date}). {status}.',
    nb: 'Neste steg: {text} ({responsibleName}, {date}). {status}.',
  },
} satisfies Record<string, Phrase>;

/** One note, for any PDF that holds notes. */
export function noteBlocks(note: Note, language: Language): PdfBlock[] {
  const { nextStep, withdrawnAt, updatedAt } = note;
  const author = `${note.authorName} (${roleWords[note.authorRole][language].toLowerCase()})`;
  const heading = { subheading: `${formatDate(note.date)} · ${noteTypeWords[note.type][language]} · ${author}` };
  if (withdrawnAt)
    return [heading, { aside: fillIn(words.withdrawn[language], { when: formatTimestamp(withdrawnAt) }) }];

  const step =
    nextStep &&
    fillIn(words.nextStep[language], {
      ...nextStep,
      date: formatDate(nextStep.date),
      status: nextStepStatusWords[nextStep.status][language],
    });
  const remarks = [
    describeAudience(note)[language],
    note.attachmentUrl && words.attachment[language],
    updatedAt > note.createdAt && fillIn(words.corrected[language], { when: formatTimestamp(updatedAt) }),
  ];
  return [
    heading,
    { text: note.text },
    ...(step ? [{ text: step }] : []),
    { aside: remarks.filter(Boolean).join(' ') },
  ];
}

export async function logPdf(context: Reading, contractId: string): Promise<FileReply> {
  const { id, language } = context.actor;
  const { apprenticeName, companyName, trade, startDate, endDate, lastDay } = await getContract(context, contractId);
  const reader = await context.see('persons').select('name').where('persons.id', '=', id).executeTakeFirstOrThrow();
  const rows = await notesWithNames(context)
    .where('notes.contractId', '=', contractId)
    .orderBy('notes.date', 'desc')
    .orderBy('notes.arrival', 'desc')
    .execute();
  const notes = rows.flatMap((row) => noteBlocks(toNote(row), language));
  const title = fillIn(words.title[language], { name: apprenticeName });
  return pdfReply(title, {
    title,
    subtitle: `${trade} · ${companyName} · ${formatDate(startDate)}–${formatDate(lastDay ?? endDate)}`,
    language,
    madeOn: context.today,
    blocks: [
      { aside: fillIn(words.reader[language], reader) },
      ...(notes.length > 0 ? notes : [{ text: words.empty[language] }]),
    ],
  });
}
