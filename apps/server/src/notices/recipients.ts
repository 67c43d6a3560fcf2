import type { Role } from '@laeretid/domain';
import type { Change } from '../core';
import { groupBy } from '../database';
import { personHasAccess } from '../people/conditions';

interface Parties {
  companyId: string;
  apprenticeId: string;
  responsibleId: string | null;
}

export interface Recipients {
  administrators: string[];
  /** The office is the contract's responsible administrator, or all of them when it has none. */
  onContract(contract: Parties, roles: readonly Role[]): string[];
}

/** Reads the office's staff and contacts once, for any number of notices. */
export async function loadRecipients({ db, officeId }: Change): Promise<Recipients> {
  const people = await db
    .selectFrom('persons')
    .select(['id', 'orgId'])
    .where('officeId', '=', officeId)
    .where('role', 'in', ['admin', 'company_contact'])
    .where(personHasAccess)
    .execute();
  const byOrganisation = groupBy(people, ({ orgId }) => orgId);
  const membersOf = (orgId: string) => byOrganisation.get(orgId)?.map(({ id }) => id) ?? [];
  const administrators = membersOf(officeId);
  return {
    administrators,
    onContract({ companyId, apprenticeId, responsibleId }, roles) {
      const admin = responsibleId && administrators.includes(responsibleId) ? [responsibleId] : administrators;
      const byRole: Record<Role, string[]> = {
        admin,
        company_contact: membersOf(companyId),
        apprentice: [apprenticeId],
      };
      return roles.flatMap((role) => byRole[role]);
    },
  };
}
