import { formatNok, grantPeriodsApi, limits, todayInOslo, type GrantPeriod } from '@laeretid/domain';
import { DateField, FormDialog, TextField, useSchemaForm } from '@/components/form';
import { Callout, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { claimPeriod, payPeriod, rejectPeriod, settlePeriod } from '@/services/grants';
import { kroner } from './amounts';
import { datesOf, differenceOf } from './periodLines';

type Props = { period: GrantPeriod; onClose: () => void };

function Subject({ period }: Pick<Props, 'period'>) {
  return <Txt>{[period.apprenticeName, datesOf(period), kroner(period.amountNok ?? '')].join(' · ')}</Txt>;
}

function ClaimDialog({ period, onClose }: Props) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: grantPeriodsApi.claim.body,
    defaults: { date: todayInOslo() },
    save: (body) => claimPeriod(period.id, body),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('grants.period.claim')} label={t('grants.period.claim')} onClose={onClose}>
      <Subject period={period} />
      <DateField form={form} name="date" label={t('grants.period.claimDate')} />
    </FormDialog>
  );
}

function PayDialog({ period, onClose }: Props) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: grantPeriodsApi.pay.body,
    defaults: { date: todayInOslo(), receivedNok: formatNok(period.amountNok ?? '') },
    save: (body) => payPeriod(period.id, body),
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t('grants.period.pay')}
      label={t('grants.period.pay')}
      variant="confirming"
      onClose={onClose}
    >
      <Subject period={period} />
      <DateField form={form} name="date" label={t('grants.period.paidDate')} />
      <TextField
        form={form}
        name="receivedNok"
        kind="decimal"
        label={t('grants.period.receivedAmount')}
        help={t('grants.period.receivedHelp')}
      />
    </FormDialog>
  );
}

function RejectDialog({ period, onClose }: Props) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: grantPeriodsApi.reject.body,
    defaults: { reason: '' },
    save: (body) => rejectPeriod(period.id, body),
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t('grants.period.reject')}
      label={t('grants.period.reject')}
      variant="destructive"
      onClose={onClose}
    >
      <Subject period={period} />
      <TextField
        form={form}
        name="reason"
        multiline
        limit={limits.reason}
        label={t('common.reason')}
        help={t('grants.period.rejectHelp')}
      />
    </FormDialog>
  );
}

function SettleDialog({ period, onClose }: Props) {
  const words = useWords();
  const { t } = words;
  const differenceNok = period.toSettle?.differenceNok ?? undefined;
  const form = useSchemaForm({
    schema: grantPeriodsApi.settle.body,
    defaults: { note: '' },
    save: ({ note }) => settlePeriod(period.id, { note, differenceNok }),
    onSaved: onClose,
  });
  const difference = differenceOf(period, words);
  return (
    <FormDialog form={form} title={t('grants.period.settle')} label={t('grants.period.settle')} onClose={onClose}>
      <Subject period={period} />
      {!!difference && <Callout tone="attention" message={difference} />}
      <TextField
        form={form}
        name="note"
        multiline
        limit={limits.reason}
        label={t('grants.period.note')}
        help={t('grants.period.noteHelp')}
      />
    </FormDialog>
  );
}

export const periodDialogs = { claim: ClaimDialog, pay: PayDialog, reject: RejectDialog, settle: SettleDialog };
