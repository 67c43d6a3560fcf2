import type { Phrase } from '../language';
import type { NoticeWording } from '../notices/wording';

export const followUpHistoryActions = {
  note_corrected: { en: 'Follow-up note corrected', nb: 'Oppfølgingsnotat rettet' },
  note_withdrawn: { en: 'Follow-up note withdrawn', nb: 'Oppfølgingsnotat trukket tilbake' },
} as const satisfies Record<string, Phrase>;

const opensNote = '/follow-up/{id}';

export const followUpNoticeKinds = {
  next_step_due: {
    roles: ['admin', 'company_contact', 'apprentice'],
    opens: opensNote,
    en: 'A next step is due',
    nb: 'Et neste steg har frist',
  },
  apprentice_commented: {
    roles: ['admin'],
    opens: opensNote,
    en: 'An apprentice wrote a follow-up comment',
    nb: 'En lærling har skrevet en kommentar til oppfølgingen',
  },
} as const satisfies Record<string, NoticeWording>;
