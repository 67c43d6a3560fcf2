import type { Catalogue } from '../catalogue';

export const notices = {
  'notices.markAll': 'Mark all as read',
  'notices.new': 'New',
  'notices.empty.title': 'No notices yet',
  'notices.empty.message': 'You are told here when something needs you, such as an evaluation.',
  'notices.settings.title': 'Notification settings',
  'notices.settings.help': 'Choose what also comes by e-mail. You always see everything in the app.',
  'notices.settings.noMail': 'Your office has not set up e-mail, so none is sent yet.',
} satisfies Catalogue<'notices'>;
