import type { companies as english } from '../en/companies';

export const companies: typeof english = {
  'companies.one': 'Lærebedrift',
  'companies.add': 'Legg til bedrift',
  'companies.edit': 'Rediger bedriften',
  'companies.search': 'Søk på navn eller organisasjonsnummer',
  'companies.orgNumberHelp': 'Ni siffer.',
  'companies.contactName': 'Kontaktperson',
  'companies.emailHelp': 'Ingen blir invitert når du lagrer. Du inviterer kontaktpersoner fra bedriftens side.',
  'companies.apprentices': { one: '1 lærling', other: '{count} lærlinger' },
  'companies.empty.title': 'Ingen lærebedrifter ennå',
  'companies.empty.message': 'Legg til medlemsbedriftene, eller hent dem fra et regneark.',
  'companies.contacts': 'Kontaktpersoner',
  'companies.inviteContact': 'Inviter kontaktperson',
  'companies.inviteNote': 'En kontaktperson ser lærlingene hos {company} og fyller ut halvårsvurderingene deres.',
  'companies.noContacts.title': 'Ingen kontaktpersoner ennå',
  'companies.noContacts.message': 'Inviter en, for bare kontaktpersoner kan levere halvårsvurderinger.',
  'companies.delete.title': 'Slette {name}?',
  'companies.delete.message':
    'Kontaktpersonene mister tilgangen, og dette kan ikke angres. Avsluttede lærekontrakter beholdes. En bedrift med aktive lærekontrakter kan ikke slettes.',
  'companies.deleted': '{name} er slettet',
  'companies.added': '{name} er lagt til. Neste steg er å invitere en kontaktperson.',
  'companies.open': 'Åpne bedriften',
};
