import type { Catalogue } from '../catalogue';

export const messages = {
  'messages.title': 'Messages',
  'messages.new': 'New thread',
  'messages.empty.title': 'No messages yet',
  'messages.empty.message': 'Press New thread to write to someone.',
  'messages.own': 'Only threads I am in',
  'messages.unread': { one: '1 unread', other: '{count} unread' },
  'messages.to': 'To',
  'messages.choose': 'Choose people',
  'messages.remove': 'Remove {name}',
  'messages.subject': 'Subject',
  'messages.message': 'Message',
  'messages.image': 'Image',
  'messages.addImage': 'Add an image',
  'messages.send': 'Send',
  'messages.officeReads': 'The office’s administrators can read this thread.',
  'messages.joins': 'You join the thread if you write in it.',
  'messages.earlier': 'Show earlier messages',
  'messages.removed': 'The message has been removed.',
  'messages.you': 'You',
  'messages.readBy': 'Read by {names}',
} satisfies Catalogue<'messages'>;
