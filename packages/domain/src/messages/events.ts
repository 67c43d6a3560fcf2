import type { NoticeWording } from '../notices/wording';

export const messageNoticeKinds = {
  message_received: {
    roles: ['admin', 'company_contact', 'apprentice'],
    opens: '/messages/{id}',
    en: 'You have a new message',
    nb: 'Du har fått en ny melding',
  },
} as const satisfies Record<string, NoticeWording>;
