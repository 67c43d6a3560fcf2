import type { Role } from '../api';

type People = readonly { role: Role; orgId: string }[];

/** Why these people cannot share a thread, or null when they can. */
export function participantsProblem(people: People): 'one_apprentice_only' | 'one_company_only' | null {
  if (people.filter(({ role }) => role === 'apprentice').length > 1) return 'one_apprentice_only';
  const companies = new Set(people.filter(({ role }) => role === 'company_contact').map(({ orgId }) => orgId));
  return companies.size > 1 ? 'one_company_only' : null;
}

/** True when an apprentice would meet a contact of a company other than `hostId`, where their contract runs. */
export const pairsStrangers = (people: People, hostId: string | undefined): boolean =>
  people.some(({ role }) => role === 'apprentice') &&
  people.some(({ role, orgId }) => role === 'company_contact' && orgId !== hostId);
