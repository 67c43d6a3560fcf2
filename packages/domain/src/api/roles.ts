import type { Phrase } from '../language';

export const roles = ['admin', 'company_contact', 'apprentice'] as const;
export type Role = (typeof roles)[number];

export const adminOnly = ['admin'] as const;

export const roleWords: Record<Role, Phrase> = {
  admin: { en: 'Administrator', nb: 'Administrator' },
  company_contact: { en: 'Company contact', nb: 'Kontaktperson' },
  apprentice: { en: 'Apprentice', nb: 'Lærling' },
};
