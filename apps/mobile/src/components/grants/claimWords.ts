import type { GrantClaim } from '@laeretid/domain';
import type { PillProps } from '@/components/ui';
import type { Words } from '@/i18n';
import { isZero, signed } from './amounts';

export const claimPill = ({ outstandingPeriods }: GrantClaim, { t }: Words): PillProps =>
  outstandingPeriods > 0
    ? { label: t('grants.claim.waiting'), tone: 'info' }
    : { label: t('grants.claim.answered'), tone: 'good' };

export const differencePill = ({ differenceNok }: Pick<GrantClaim, 'differenceNok'>, { t }: Words): PillProps | false =>
  !isZero(differenceNok) && { label: `${t('grants.difference')} ${signed(differenceNok)}`, tone: 'wrong' };

/** Joins the parts that are set, with whatever the claim was narrowed to. */
export const withNarrowing = ({ county, scheme, companyName }: GrantClaim, ...first: string[]) =>
  [...first, county, scheme, companyName].filter(Boolean).join(' · ');
