import { compareNames, fillIn, formatDate, roleWords, dayInOslo, type Language } from '@laeretid/domain';
import type { FileReply, Reading } from '../core';
import { pdfReply } from '../documents';
import type { InvitedPerson } from './invitees';

const words = {
  en: {
    title: 'Invite codes for Læretid',
    lead: 'Cut along the lines and give each person their own strip. Whoever has a code can sign in as that person.',
    who: 'For',
    how: 'How to begin',
    code: 'Code',
    steps: 'Open {address} and type the code. It works once, until {date}.',
  },
  nb: {
    title: 'Invitasjonskoder til Læretid',
    lead: 'Klipp langs linjene og gi hver person sin egen stripe. Den som har en kode, kan logge inn som den personen.',
    who: 'Til',
    how: 'Slik kommer du i gang',
    code: 'Kode',
    steps: 'Åpne {address} og skriv inn koden. Den virker én gang, til {date}.',
  },
} satisfies Record<Language, unknown>;

/** By company, since that is where the strips are handed out. */
export function codeSheet(
  { actor: { language }, settings, today }: Reading,
  people: InvitedPerson[],
): Promise<FileReply> {
  const say = words[language];
  const lastDay = formatDate(dayInOslo(people[0]?.invite.expiresAt ?? today));
  const steps = fillIn(say.steps, { address: `${settings.publicUrl}/invite`, date: lastDay });
  const rows = people
    .toSorted((a, b) => compareNames(a.companyName ?? '', b.companyName ?? '') || compareNames(a.name, b.name))
    .map(({ name, role, companyName, email, invite }) => [
      [name, [roleWords[role][language], companyName].filter(Boolean).join(', '), email].join('\n'),
      steps,
      invite.code,
    ]);
  const columns = [{ heading: say.who, share: 1.2 }, { heading: say.how }, { heading: say.code }];
  return pdfReply(`${say.title} ${today}`, {
    title: say.title,
    subtitle: say.lead,
    language,
    madeOn: today,
    blocks: [{ table: { columns, rows } }],
  });
}
