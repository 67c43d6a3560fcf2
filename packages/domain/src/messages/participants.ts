import type { Role } from '../api';

/** Why these people cannot share a thread, or null when they can. */
export function participantsProblem(
  people: readonly { role: Role; orgId: string }[],
): 'one_apprentice_only' | 'one_company_only' | null {
  if (people.filter(({ role }) => role === 'apprentice').length > 1) return 'one_apprentice_only';
  const companies = new Set(people.filter(({ role }) => role === 'company_contact').map(({ orgId }) => orgId));
  return companies.size > 1 ? 'one_company_only' : null;
}
