import { roles } from '../api/roles';
import type { Phrase } from '../language';
import type { NoticeWording } from '../notices/wording';

export const deletionHistoryActions = {
  deletion_requested: { en: 'Deletion requested', nb: 'Anmodning om sletting mottatt' },
  deletion_withdrawn: { en: 'Deletion request withdrawn', nb: 'Anmodning om sletting trukket' },
  deletion_declined: { en: 'Deletion request declined', nb: 'Anmodning om sletting avslått' },
  person_erased: { en: 'Personal data erased', nb: 'Personopplysninger slettet' },
} as const satisfies Record<string, Phrase>;

const opensRequest = '/deletion-requests/{id}';

export const deletionNoticeKinds = {
  deletion_requested: {
    roles: ['admin'],
    opens: opensRequest,
    en: 'A deletion request has arrived',
    nb: 'En anmodning om sletting har kommet',
  },
  deletion_due: {
    roles: ['admin'],
    opens: opensRequest,
    en: 'A deletion request needs an answer now',
    nb: 'En anmodning om sletting må besvares nå',
  },
  deletion_declined: {
    roles,
    opens: opensRequest,
    en: 'Your deletion request was declined',
    nb: 'Anmodningen din om sletting er avslått',
  },
} as const satisfies Record<string, NoticeWording>;
