import {
  formatMonth,
  formatMonths,
  halfYearOf,
  laterOf,
  earlierOf,
  monthsAfter,
  type ClaimSelection,
  type GrantOverview,
} from '@laeretid/domain';
import { useState } from 'react';
import { CompanyFilter } from '@/components/companies/CompanyField';
import { Columns, Filters, SelectBox } from '@/components/ui';
import { useWords } from '@/i18n';
import { useChoiceOptions } from './choices';
import { halfYearsWith } from './halfYears';

const OTHER_MONTHS = 'other';

type Props = {
  selection: ClaimSelection;
  awaiting: GrantOverview['awaiting'];
  onChange: (changes: Partial<ClaimSelection>) => void;
};

export function ClaimFilters({ selection, awaiting, onChange }: Props) {
  const { t, language } = useWords();
  const { from, to, county = '', scheme = '', companyId = '' } = selection;
  const { schemes, counties } = useChoiceOptions();
  const [wantsOther, setWantsOther] = useState(false);
  const isHalfYear = !wantsOther && halfYearOf(from).from === from && halfYearOf(from).to === to;

  const halfYears = halfYearsWith([...awaiting, selection, halfYearOf(to)]);
  const halfYearOptions = halfYears.map((halfYear) => {
    const months = formatMonths(halfYear, language);
    const count = awaiting.find((waiting) => waiting.from === halfYear.from)?.periods;
    return { value: halfYear.from, label: count ? t('grants.run.awaiting', { months, count }) : months };
  });
  const months = halfYears
    .flatMap((halfYear) => [0, 1, 2, 3, 4, 5].map((back) => monthsAfter(halfYear.to, -back)))
    .map((month) => ({ value: month, label: formatMonth(month, language) }));

  const chooseHalfYear = (value: string) => {
    setWantsOther(value === OTHER_MONTHS);
    if (value !== OTHER_MONTHS) onChange(halfYearOf(value));
  };

  return (
    <>
      <Columns>
        <SelectBox
          label={t('grants.halfYear')}
          options={[...halfYearOptions, { value: OTHER_MONTHS, label: t('grants.run.otherMonths') }]}
          value={isHalfYear ? from : OTHER_MONTHS}
          onChange={chooseHalfYear}
        />
        {!isHalfYear && (
          <SelectBox
            label={t('grants.run.from')}
            options={months}
            value={from}
            onChange={(first) => onChange({ from: first, to: laterOf(first, to) })}
          />
        )}
        {!isHalfYear && (
          <SelectBox
            label={t('grants.run.to')}
            options={months}
            value={to}
            onChange={(last) => onChange({ from: earlierOf(from, last), to: last })}
          />
        )}
      </Columns>
      <Filters
        active={[county, scheme, companyId].filter(Boolean).length}
        onClear={() => onChange({ county: '', scheme: '', companyId: '' })}
      >
        <SelectBox
          label={t('grants.county')}
          emptyLabel={t('common.all')}
          options={counties}
          value={county}
          onChange={(value) => onChange({ county: value })}
        />
        <SelectBox
          label={t('grants.scheme')}
          emptyLabel={t('common.all')}
          options={schemes}
          value={scheme}
          onChange={(value) => onChange({ scheme: value })}
        />
        <CompanyFilter value={companyId} onChange={(value) => onChange({ companyId: value })} />
      </Filters>
    </>
  );
}
