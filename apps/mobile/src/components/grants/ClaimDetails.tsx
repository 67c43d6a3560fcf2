import { formatDate, grantClaimsApi, grantStatusWords, todayInOslo, type GrantClaim } from '@laeretid/domain';
import { useState } from 'react';
import { DateField, FormDialog, useSchemaForm } from '@/components/form';
import { ActionButton, ButtonGroup, Facts, Filters, PagedRows, Panel, SelectBox, Txt } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { payClaim, saveClaimDocument, useClaimRows } from '@/services/grants';
import { kroner, signed } from './amounts';
import { ClaimGroupRow } from './ClaimGroupRow';
import { DownloadButtons } from './DownloadButtons';

function PayClaimDialog({ claim, onClose }: { claim: GrantClaim; onClose: () => void }) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: grantClaimsApi.pay.body,
    defaults: { date: todayInOslo() },
    save: (body) => payClaim(claim.id, body),
    onSaved: onClose,
  });
  const [rest] = useState({
    periods: t('grants.periodCount', { count: claim.outstandingPeriods }),
    amount: kroner(claim.outstandingNok),
  });
  return (
    <FormDialog
      form={form}
      title={t('grants.claim.payAll')}
      label={t('grants.period.pay')}
      variant="confirming"
      onClose={onClose}
    >
      <Txt>{t('grants.claim.payMessage', rest)}</Txt>
      <DateField form={form} name="date" label={t('grants.period.paidDate')} />
    </FormDialog>
  );
}

export function ClaimDetails({ claim }: { claim: GrantClaim }) {
  const { t, say } = useWords();
  const [{ q, show }, setFilters] = useUrlFilters<{ q: string; show: 'differing' }>();
  const groups = useClaimRows(claim.id, { q, differing: show === 'differing' });
  const [paying, setPaying] = useState(false);
  const isOpen = claim.outstandingPeriods > 0;

  return (
    <>
      <Panel>
        <Facts
          items={[
            { label: say(grantStatusWords.claimed), value: kroner(claim.amountNok) },
            { label: t('grants.received'), value: kroner(claim.receivedNok) },
            { label: t('grants.difference'), value: signed(claim.differenceNok) },
            { label: t('grants.outstanding'), value: kroner(claim.outstandingNok) },
            { label: t('grants.period.claimDate'), value: formatDate(claim.date) },
            { label: t('grants.run.periods'), value: claim.periods },
          ]}
        />
        {isOpen && <Txt variant="supporting">{t('grants.claim.how')}</Txt>}
        <ButtonGroup>
          {isOpen && <ActionButton icon="check" label={t('grants.claim.payAll')} onPress={() => setPaying(true)} />}
          <DownloadButtons
            of={t('grants.claim.title', { number: claim.number })}
            save={(format) => saveClaimDocument(claim.id, format)}
          />
        </ButtonGroup>
      </Panel>
      <Filters
        search={{ label: t('common.search'), value: q, onChange: (text) => setFilters({ q: text }) }}
        active={show ? 1 : 0}
        onClear={() => setFilters({ show: '' })}
      >
        <SelectBox
          label={t('grants.claim.show')}
          emptyLabel={t('common.all')}
          options={[{ value: 'differing', label: t('grants.claim.differing') }]}
          value={show ?? ''}
          onChange={(value) => setFilters({ show: value })}
        />
      </Filters>
      <PagedRows
        list={groups}
        empty={
          (q ?? show)
            ? { icon: 'search', title: t('common.noMatches.title'), message: t('common.noMatches.message') }
            : { icon: 'grant', title: t('grants.claim.noRows') }
        }
        renderRow={(group) => <ClaimGroupRow group={group} within="claim" />}
      />
      {paying && <PayClaimDialog claim={claim} onClose={() => setPaying(false)} />}
    </>
  );
}
