import type { Role } from '../api';

/** Why these people cannot share a thread, or null when they can. `hostId` is where the apprentice's contract runs. */
export function participantsProblem(
  people: readonly { role: Role; orgId: string }[],
  hostId: string | undefined,
): 'one_apprentice_only' | 'one_company_only' | 'not_at_company' | null {
  const apprentices = people.filter(({ role }) => role === 'apprentice');
  if (apprentices.length > 1) return 'one_apprentice_only';
  const [companyId, another] = new Set(
    people.filter(({ role }) => role === 'company_contact').map(({ orgId }) => orgId),
  );
  if (another) return 'one_company_only';
  return apprentices.length > 0 && companyId && companyId !== hostId ? 'not_at_company' : null;
}
