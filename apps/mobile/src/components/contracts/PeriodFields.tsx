import {
  addMonths,
  contractDateProblems,
  formatMonth,
  isIsoDate,
  startOfMonth,
  suggestEndDate,
  suggestTrialEndDate,
  type Contract,
} from '@laeretid/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, DateField, SelectField, TextField } from '@/components/form';
import { CheckBox, Columns, Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { isNewPercentage, type ContractFormState } from './formValues';

type Props = { form: ContractFormState; stored?: Contract };

/** Keeps a field at its suggestion until something else is typed there. */
function useSuggestion(form: ContractFormState, name: 'endDate' | 'trialEndDate', suggestion: string | undefined) {
  const last = useRef('');
  const offer = useEffectEvent((date: string) => {
    if (!['', last.current].includes(form.getValues(name))) return;
    last.current = date;
    form.setValue(name, date, { shouldDirty: true });
    form.clearErrors(name);
  });
  useEffect(() => {
    if (suggestion) offer(suggestion);
  }, [suggestion]);
}

function laterMonths(startDate: string, endDate: string): string[] {
  const months: string[] = [];
  for (let month = addMonths(startOfMonth(startDate), 1); month <= endDate; month = addMonths(month, 1))
    months.push(month);
  return months;
}

export function PeriodFields({ form, stored }: Props) {
  const { t, language } = useWords();
  const [startDate, endDate, credit, positionPct, percentageChange] = useWatch({
    control: form.control,
    name: ['startDate', 'endDate', 'priorCreditMonths', 'positionPct', 'percentageChange'],
  });
  const [noTrial, setNoTrial] = useState(!!stored && stored.trialEndDate === stored.startDate);
  const hasStart = isIsoDate(startDate);
  const hasSpan =
    hasStart && isIsoDate(endDate) && !contractDateProblems({ startDate, endDate, trialEndDate: startDate }).endDate;

  useSuggestion(
    form,
    'endDate',
    hasStart ? suggestEndDate(startDate, Math.trunc(Math.abs(Number(credit))) || 0) : undefined,
  );
  useSuggestion(form, 'trialEndDate', hasSpan && !noTrial ? suggestTrialEndDate(startDate, endDate) : undefined);

  const { setValue, clearErrors } = form;
  useEffect(() => {
    if (noTrial) setValue('trialEndDate', startDate, { shouldDirty: true });
  }, [noTrial, startDate, setValue]);

  const chooseNoTrial = (none: boolean) => {
    setNoTrial(none);
    clearErrors('trialEndDate');
    if (!none) setValue('trialEndDate', '', { shouldDirty: true });
  };

  const asksFromWhen = isNewPercentage(stored, positionPct);
  return (
    <Panel title={t('contracts.form.period')}>
      <Columns>
        <DateField form={form} name="startDate" label={t('contracts.startDate')} />
        <TextField
          form={form}
          name="priorCreditMonths"
          kind="integer"
          label={t('contracts.form.credit')}
          help={t('contracts.form.creditHelp')}
          optional
        />
      </Columns>
      <Columns>
        <DateField form={form} name="endDate" label={t('contracts.endDate')} help={t('contracts.form.endHelp')} />
        <>
          <DateField form={form} name="trialEndDate" label={t('contracts.trialEndDate')} disabled={noTrial} />
          <CheckBox label={t('contracts.noTrial')} value={noTrial} onChange={chooseNoTrial} />
        </>
      </Columns>
      <TextField
        form={form}
        name="positionPct"
        kind="integer"
        label={t('contracts.positionPct')}
        help={t('contracts.form.percentHelp')}
      />
      {asksFromWhen && (
        <ChoiceField
          form={form}
          name="percentageChange"
          label={t('contracts.form.percentageChange')}
          options={(['fromMonth', 'correction'] as const).map((value) => ({
            value,
            label: t(`contracts.form.${value}`),
            hint: t(`contracts.form.${value}Hint`),
          }))}
        />
      )}
      {asksFromWhen && percentageChange === 'fromMonth' && (
        <SelectField
          form={form}
          name="percentageMonth"
          label={t('contracts.form.percentageMonth')}
          options={(hasSpan ? laterMonths(startDate, endDate) : []).map((month) => ({
            value: month,
            label: formatMonth(month, language),
          }))}
        />
      )}
      {stored?.activatedAt && (
        <DateField form={form} name="tradeTestRegisteredOn" label={t('contracts.tradeTestRegisteredOn')} optional />
      )}
    </Panel>
  );
}
