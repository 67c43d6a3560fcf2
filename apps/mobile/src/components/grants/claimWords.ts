import type { GrantClaim } from '@laeretid/domain';
import type { PillProps } from '@/components/ui';
import type { Words } from '@/i18n';

export const claimPill = ({ outstandingPeriods }: GrantClaim, { t }: Words): PillProps =>
  outstandingPeriods > 0
    ? { label: t('grants.claim.waiting'), tone: 'info' }
    : { label: t('grants.claim.answered'), tone: 'good' };

/** Joins the parts that are set, with whatever the claim was narrowed to. */
export const withNarrowing = ({ county, scheme, companyName }: GrantClaim, ...first: string[]) =>
  [...first, county, scheme, companyName].filter(Boolean).join(' · ');
