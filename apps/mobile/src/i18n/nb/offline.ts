import type { offline as english } from '../en/offline';

export const offline: typeof english = {
  'offline.title': 'Ikke sendt ennå',
  'offline.help': 'Lagret på denne enheten. Det som venter, sendes når du er på nett.',
  'offline.savedOnDevice': 'Lagret på denne enheten. Det sendes når du er på nett.',
  'offline.draft': 'Utkast til halvårsvurdering: {name}',
  'offline.note': 'Notat: {name}',
  'offline.waiting': 'Venter',
  'offline.refused': 'Ikke godtatt',
  'offline.open': 'Åpne',
  'offline.copy': 'Kopier teksten',
  'offline.discard.title': 'Vil du forkaste dette for godt?',
  'offline.discard.message': 'Det finnes bare på denne enheten.',
  'offline.signOut.title': 'Vil du logge ut og miste det som ikke er sendt?',
  'offline.signOut.message': 'Denne enheten har tekst som ikke har nådd serveren. Den slettes når du logger ut.',
  'offline.signOut.confirm': 'Logg ut likevel',
};
