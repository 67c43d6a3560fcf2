import type { Role } from '../api';
import type { Phrase } from '../language';

export interface NoteSharing {
  visibleToApprentice: boolean;
  officeOnly: boolean;
}

/** The author's choices, with the defaults filled in and what their role cannot choose put right. */
export function sharingOf(authorRole: Role, { visibleToApprentice, officeOnly }: Partial<NoteSharing>): NoteSharing {
  if (authorRole === 'apprentice') return { visibleToApprentice: true, officeOnly: officeOnly ?? true };
  return {
    visibleToApprentice: visibleToApprentice ?? false,
    officeOnly: authorRole === 'admin' && (officeOnly ?? false),
  };
}

/** Whether those of this role who see the contract also see the note. */
export function isSharedWith(role: Role, { visibleToApprentice, officeOnly }: NoteSharing): boolean {
  return { admin: true, company_contact: !officeOnly, apprentice: visibleToApprentice }[role];
}

export function describeAudience(sharing: NoteSharing): Phrase {
  const apprentice = isSharedWith('apprentice', sharing);
  if (isSharedWith('company_contact', sharing)) {
    return apprentice
      ? {
          en: 'Seen by the office, the company and the apprentice.',
          nb: 'Synlig for opplæringskontoret, bedriften og lærlingen.',
        }
      : {
          en: 'Seen by the office and the company, not by the apprentice.',
          nb: 'Synlig for opplæringskontoret og bedriften, ikke for lærlingen.',
        };
  }
  return apprentice
    ? {
        en: 'Seen by the office and the apprentice, not by the company.',
        nb: 'Synlig for opplæringskontoret og lærlingen, ikke for bedriften.',
      }
    : { en: 'Seen by the office only.', nb: 'Bare synlig for opplæringskontoret.' };
}
