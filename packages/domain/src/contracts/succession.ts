import { addDays, laterOf } from '../dates';
import { refuse, refuseAny, refuseField } from '../problems';
import type { CompanyChange, Contract, ContractInput } from './schemas';
import { contractDateProblems, percentageOn, type DatedPercentage } from './terms';

/** The terms on which the apprentice goes on at another company, on the day after `ended`'s last. */
export function successorTerms(
  ended: Contract,
  change: Omit<CompanyChange, 'reason'>,
): ContractInput & { percentages: DatedPercentage[] } {
  if (!ended.activatedAt || !ended.lastDay) refuse('cannot_change_company');
  if (change.companyId === ended.companyId) refuseField('companyId', 'same_company');

  const startDate = laterOf(addDays(ended.lastDay, 1), ended.startDate);
  const dates = { startDate, endDate: change.endDate ?? ended.endDate, trialEndDate: change.trialEndDate ?? startDate };
  refuseAny(contractDateProblems(dates));

  const positionPct = change.positionPct ?? ended.positionPct;
  const percentages =
    positionPct === ended.positionPct
      ? [
          { from: null, positionPct: percentageOn(ended.percentages, startDate) },
          ...ended.percentages.filter(({ from }) => from !== null && from > startDate),
        ]
      : [{ from: null, positionPct }];
  // What was handled or claimed elsewhere must not come back under the new company.
  const stillSkipping = (until: string | null) => (until && until >= startDate ? until : null);

  return {
    ...dates,
    companyId: change.companyId,
    apprenticeId: ended.apprenticeId,
    trade: ended.trade,
    positionPct,
    percentages,
    documentUrl: change.documentUrl,
    responsibleId: ended.responsibleId,
    scheme: ended.scheme ?? undefined,
    county: ended.county,
    tradeTestRegisteredOn: ended.tradeTestRegisteredOn,
    evaluationsHandledUntil: stillSkipping(ended.evaluationsHandledUntil),
    grantsClaimedUntil: stillSkipping(ended.grantsClaimedUntil),
  };
}
