import { formatOrgNumber, officesApi, starterTrades, type Office } from '@laeretid/domain';
import { z } from 'zod';
import { FormActions, TextField, useSchemaForm } from '@/components/form';
import { Callout, Panel, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { toast } from '@/services/device';
import { updateOffice } from '@/services/offices';

const { body } = officesApi.update;

// Trades are typed or pasted one to a line, and a fault in any line is shown at the box.
const schema = body.extend({
  ownTrades: z.string().transform((typed, context) => {
    const trades = body.shape.ownTrades.safeParse(typed.split('\n').filter((line) => line.trim()));
    for (const issue of trades.error?.issues ?? []) context.addIssue({ ...issue, path: [] });
    return trades.data;
  }),
});

export function SettingsForm({ office }: { office: Office }) {
  const { t } = useWords();
  const { name, ownTrades, followUpIntervalDays, retentionYears, updatedAt } = office;
  const form = useSchemaForm({
    schema,
    defaults: { name, ownTrades: ownTrades.join('\n'), followUpIntervalDays, retentionYears, updatedAt },
    save: updateOffice,
    onSaved: () => toast.done(t('common.saved')),
  });
  return (
    <>
      <Panel
        title={t('accounts.setup.office')}
        subtitle={`${t('common.orgNumber')} ${formatOrgNumber(office.orgNumber)}`}
      >
        <TextField form={form} name="name" label={t('accounts.setup.officeName')} />
        <Callout icon="mail" tone="neutral" message={t(office.sendsMail ? 'offices.mail.on' : 'offices.mail.off')} />
      </Panel>
      <Panel title={t('offices.trades')}>
        <Txt variant="supporting">{t('offices.trades.starter', { trades: starterTrades.join(' · ') })}</Txt>
        <TextField
          form={form}
          name="ownTrades"
          multiline
          optional
          label={t('offices.trades.own')}
          help={t('offices.trades.help')}
        />
      </Panel>
      <Panel title={t('offices.routines')}>
        <TextField
          form={form}
          name="followUpIntervalDays"
          kind="integer"
          label={t('offices.followUp')}
          help={t('offices.followUp.help')}
        />
        <TextField
          form={form}
          name="retentionYears"
          kind="integer"
          label={t('offices.retention')}
          help={t('offices.retention.help')}
        />
      </Panel>
      <FormActions form={form} />
    </>
  );
}
