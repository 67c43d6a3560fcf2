import {
  claimSelection,
  datedAction,
  monthsInText,
  todayInOslo,
  type ClaimPreview,
  type ClaimSelection,
  type GrantOverview,
} from '@laeretid/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { DateField, FormDialog, useSchemaForm } from '@/components/form';
import {
  ActionButton,
  ButtonGroup,
  Callout,
  Facts,
  PagedRows,
  PageFrame,
  Panel,
  QueryGate,
  Txt,
} from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { refreshScreen } from '@/services/api';
import { toast } from '@/services/device';
import { createClaim, useClaimPreview, useClaimReview, type ReviewFocus } from '@/services/grants';
import { kroner } from './amounts';
import { ClaimFilters } from './ClaimFilters';
import { ClaimGroupRow } from './ClaimGroupRow';
import { halfYearsAgo } from './halfYears';
import { NoRateNote } from './NoRateNote';

type Reviewed = { selection: ClaimSelection; preview: ClaimPreview };

function ConfirmClaim({ selection, preview, onClose }: Reviewed & { onClose: () => void }) {
  const { t, language } = useWords();
  const form = useSchemaForm({
    schema: datedAction,
    defaults: { date: todayInOslo() },
    save: ({ date }) => createClaim({ ...selection, date, fingerprint: preview.fingerprint }),
    onSaved: ({ id, number }) => {
      toast.done(t('grants.run.done', { number }));
      router.replace(`/grants/claims/${id}`);
    },
  });
  const close = () => {
    if (form.failure) void refreshScreen();
    onClose();
  };
  const contents = {
    periods: t('grants.periodCount', { count: preview.periods }),
    months: monthsInText(selection, language),
    amount: kroner(preview.amountNok),
  };
  return (
    <FormDialog form={form} title={t('grants.run.title')} label={t('grants.run.confirm')} onClose={close}>
      <Txt>{t('grants.run.confirmMessage', contents)}</Txt>
      {preview.withoutRate > 0 && (
        <Callout tone="attention" message={t('grants.run.withoutRate', { count: preview.withoutRate })} />
      )}
      <DateField form={form} name="date" label={t('grants.period.claimDate')} />
    </FormDialog>
  );
}

type WarningProps = { preview: ClaimPreview; only?: ReviewFocus; onFocus: (only: ReviewFocus | '') => void };

function Warnings({ preview: { withoutRate, deletedApprentices, notEnded }, only, onFocus }: WarningProps) {
  const { t } = useWords();
  const toggle = (focus: ReviewFocus) => (
    <ActionButton
      compact
      variant="text"
      label={t(only === focus ? 'grants.run.showAll' : 'grants.run.showThese')}
      onPress={() => onFocus(only === focus ? '' : focus)}
    />
  );
  return (
    <>
      {withoutRate > 0 && (
        <NoRateNote message={t('grants.run.withoutRate', { count: withoutRate })}>{toggle('withoutRate')}</NoRateNote>
      )}
      {deletedApprentices > 0 && (
        <Callout
          tone="attention"
          message={t('grants.run.deleted', { count: deletedApprentices })}
          action={toggle('deletedApprentices')}
        />
      )}
      {notEnded > 0 && <Callout tone="attention" message={t('grants.run.notEnded', { count: notEnded })} />}
    </>
  );
}

/** Opens on the oldest half-year that has something to claim. */
export function ClaimRun({ awaiting }: Pick<GrantOverview, 'awaiting'>) {
  const { t } = useWords();
  const [filters, setFilters] = useUrlFilters<Required<ClaimSelection> & { only: ReviewFocus }>();
  const [{ from, to }] = useState(
    () => awaiting.find(({ periods, withoutRate }) => periods > withoutRate) ?? awaiting[0] ?? halfYearsAgo(1),
  );
  const asked = claimSelection.safeParse({ ...filters, from: filters.from ?? from, to: filters.to ?? to });
  const selection = asked.data ?? { from, to };
  const preview = useClaimPreview(selection);
  const only = filters.only && (preview.data?.[filters.only] ? filters.only : undefined);
  const groups = useClaimReview(selection, only);
  // Held from the press on, so that a refresh behind the dialog cannot change what is claimed.
  const [reviewed, setReviewed] = useState<Reviewed>();

  const shown = preview.data;
  const footer = !!shown?.periods && (
    <ButtonGroup>
      <ActionButton
        label={t('grants.run.submit', { amount: kroner(shown.amountNok) })}
        onPress={() => setReviewed({ selection, preview: shown })}
      />
    </ButtonGroup>
  );

  return (
    <PageFrame title={t('grants.run.title')} back="/grants" footer={footer}>
      <ClaimFilters selection={selection} awaiting={awaiting} onChange={setFilters} />
      <QueryGate query={preview}>
        {(loaded) => (
          <>
            {loaded.periods > 0 && (
              <Panel>
                <Facts
                  items={[
                    { label: t('grants.run.amount'), value: kroner(loaded.amountNok) },
                    { label: t('grants.run.periods'), value: loaded.periods },
                    { label: t('grants.run.contracts'), value: loaded.contracts },
                  ]}
                />
              </Panel>
            )}
            <Warnings preview={loaded} only={only} onFocus={(focus) => setFilters({ only: focus })} />
            <PagedRows
              list={groups}
              empty={{ icon: 'done', title: t('grants.run.empty'), message: t('grants.run.emptyMessage') }}
              renderRow={(group) => <ClaimGroupRow group={group} within="review" />}
            />
          </>
        )}
      </QueryGate>
      {reviewed && <ConfirmClaim {...reviewed} onClose={() => setReviewed(undefined)} />}
    </PageFrame>
  );
}
