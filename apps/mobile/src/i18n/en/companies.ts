import type { Catalogue } from '../catalogue';

export const companies = {
  'companies.one': 'Company',
  'companies.add': 'Add company',
  'companies.edit': 'Edit company',
  'companies.search': 'Search by name or organisation number',
  'companies.orgNumberHelp': 'Nine digits.',
  'companies.contactName': 'Contact person',
  'companies.emailHelp': 'Saving invites nobody. You invite contacts from the company’s page.',
  'companies.apprentices': { one: '1 apprentice', other: '{count} apprentices' },
  'companies.empty.title': 'No companies yet',
  'companies.empty.message': 'Add your member companies, or bring them in from a spreadsheet.',
  'companies.contacts': 'Contacts',
  'companies.inviteContact': 'Invite contact',
  'companies.inviteNote': 'A contact sees the apprentices at {company}, and fills in their evaluations.',
  'companies.noContacts.title': 'No contacts yet',
  'companies.noContacts.message': 'Invite one, since only a contact can submit evaluations.',
  'companies.delete.title': 'Delete {name}?',
  'companies.delete.message':
    'Its contacts lose access, and this cannot be undone. Ended contracts are kept. A company with active contracts cannot be deleted.',
  'companies.deleted': '{name} is deleted',
  'companies.added': '{name} is added. The next step is to invite a contact.',
  'companies.open': 'Open the company',
} satisfies Catalogue<'companies'>;
