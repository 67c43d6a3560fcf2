import type { Phrase } from '../language';

export const deletionStatuses = ['pending', 'approved', 'declined'] as const;
export type DeletionStatus = (typeof deletionStatuses)[number];

export const deletionStatusWords: Record<DeletionStatus, Phrase> = {
  pending: { en: 'Pending', nb: 'Venter' },
  approved: { en: 'Approved', nb: 'Innvilget' },
  declined: { en: 'Declined', nb: 'Avslått' },
};

/** Goes with every refusal (GDPR art. 12(4)). */
export const rightToComplain: Phrase = {
  en: 'You can complain to Datatilsynet, the Norwegian Data Protection Authority (datatilsynet.no), or take the matter to court.',
  nb: 'Du kan klage til Datatilsynet (datatilsynet.no) eller bringe saken inn for domstolene.',
};
