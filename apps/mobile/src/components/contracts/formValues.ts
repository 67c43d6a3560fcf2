import {
  contractDateProblems,
  contractFields,
  defaultScheme,
  fields,
  reportAll,
  type Contract,
} from '@laeretid/domain';
import { z } from 'zod';
import type { SchemaForm } from '@/components/form';

const formFields = contractFields.extend({
  priorCreditMonths: fields.clearable(contractFields.shape.priorCreditMonths),
  updatedAt: z.string(),
  percentageChange: z.enum(['', 'fromMonth', 'correction']),
  percentageMonth: z.string(),
});

export type ContractFormValues = z.input<typeof formFields>;

/** Whether the form must ask from when a typed percentage applies. */
export function isNewPercentage(stored: Contract | undefined, typed: unknown): boolean {
  const { data } = contractFields.shape.positionPct.safeParse(typed);
  return !!stored?.activatedAt && data !== undefined && data !== stored.positionPct;
}

export const contractFormSchema = (stored?: Contract) =>
  formFields
    .superRefine((values, context) => {
      reportAll(contractDateProblems(values), context);
      if (!isNewPercentage(stored, values.positionPct)) return;
      if (!values.percentageChange) reportAll({ percentageChange: { code: 'required' } }, context);
      if (values.percentageChange === 'fromMonth' && !values.percentageMonth) {
        reportAll({ percentageMonth: { code: 'required' } }, context);
      }
    })
    .transform(({ percentageChange, percentageMonth, priorCreditMonths, ...terms }) => ({
      ...terms,
      priorCreditMonths: priorCreditMonths ?? 0,
      positionPctFrom: percentageChange === 'fromMonth' ? percentageMonth : null,
    }));

export type ContractFormBody = z.output<ReturnType<typeof contractFormSchema>>;
export type ContractFormState = SchemaForm<ContractFormValues, ContractFormBody>;

export const valuesOf = (contract: Partial<Contract>): ContractFormValues => ({
  companyId: contract.companyId ?? '',
  apprenticeId: contract.apprenticeId ?? '',
  trade: contract.trade ?? '',
  startDate: contract.startDate ?? '',
  endDate: contract.endDate ?? '',
  trialEndDate: contract.trialEndDate ?? '',
  positionPct: String(contract.positionPct ?? 100),
  priorCreditMonths: String(contract.priorCreditMonths || ''),
  documentUrl: contract.documentUrl ?? '',
  responsibleId: contract.responsibleId ?? '',
  scheme: contract.scheme ?? defaultScheme,
  county: contract.county ?? '',
  evaluationsHandledUntil: contract.evaluationsHandledUntil ?? '',
  grantsClaimedUntil: contract.grantsClaimedUntil ?? '',
  tradeTestRegisteredOn: contract.tradeTestRegisteredOn ?? '',
  updatedAt: contract.updatedAt ?? '',
  percentageChange: '',
  percentageMonth: '',
});
