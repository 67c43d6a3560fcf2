import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  'messages.title': 'Meldinger',
  'messages.new': 'Ny samtale',
  'messages.empty.title': 'Ingen meldinger ennå',
  'messages.empty.message': 'Trykk på Ny samtale for å skrive til noen.',
  'messages.own': 'Bare samtaler jeg er med i',
  'messages.unread': { one: '1 ulest', other: '{count} uleste' },
  'messages.to': 'Til',
  'messages.choose': 'Velg mottakere',
  'messages.remove': 'Fjern {name}',
  'messages.subject': 'Emne',
  'messages.message': 'Melding',
  'messages.image': 'Bilde',
  'messages.addImage': 'Legg ved et bilde',
  'messages.send': 'Send',
  'messages.officeReads': 'Administratorene på opplæringskontoret kan lese denne samtalen.',
  'messages.joins': 'Du blir med i samtalen hvis du skriver i den.',
  'messages.earlier': 'Vis eldre meldinger',
  'messages.removed': 'Meldingen er fjernet.',
  'messages.you': 'Du',
  'messages.readBy': 'Lest av {names}',
};
