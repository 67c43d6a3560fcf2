import { fields, isIsoDate, todayInOslo, type DeletionRequest, type ErasurePreview } from '@laeretid/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { CheckField, DateField, FormActions, useSchemaForm } from '@/components/form';
import { ActionButton, ButtonGroup, Callout, Panel, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { ApiFailure, describeFailure } from '@/services/api';
import { approveRequest, useErasurePreview } from '@/services/deletion';
import { toast } from '@/services/device';
import { useOffice } from '@/services/offices';
import { ErasureLists } from './ErasureLists';

export const understood = z.boolean().refine(Boolean, fields.reports('not_confirmed'));

const schema = z.object({ endsContract: z.boolean(), date: fields.clearable(fields.date), understood });

type Props = { request: DeletionRequest; onDecline: () => void };

function ApprovalForm({ request, preview, onDecline }: Props & { preview: ErasurePreview }) {
  const { t } = useWords();
  const [today] = useState(() => todayInOslo());
  // The approval erases a contract's reasons, this one too, so none is asked for.
  const approval = (ends: boolean, date?: string | null) =>
    ends ? { endContract: { reason: t('deletion.one'), date } } : {};
  const form = useSchemaForm({
    schema,
    defaults: { endsContract: false, date: today, understood: false },
    guarded: false,
    save: ({ endsContract, date }) => approveRequest(request.id, approval(endsContract, date)),
    onSaved: () => toast.done(t('deletion.approve.done')),
  });
  const [endsContract, date] = useWatch({ control: form.control, name: ['endsContract', 'date'] });
  const asChosen = useErasurePreview(request.id, approval(endsContract && isIsoDate(date ?? ''), date));
  const sendsMail = useOffice().data?.sendsMail;
  const { runningContract } = preview;
  return (
    <>
      <ErasureLists summary={asChosen.data ?? preview} />
      {runningContract && (
        <>
          <Callout
            tone="attention"
            title={t('deletion.running.title', { company: runningContract.companyName })}
            message={t('deletion.running.message')}
          />
          <CheckField form={form} name="endsContract" label={t('deletion.running.end')} />
          {endsContract && <DateField form={form} name="date" label={t('contracts.lastDay')} />}
        </>
      )}
      {sendsMail === false && <Callout icon="mail" message={t('deletion.approve.noMail')} />}
      <CheckField
        form={form}
        name="understood"
        label={t('deletion.approve.understood', { name: request.personName })}
      />
      <FormActions form={form} variant="destructive" label={t('deletion.approve.confirm')}>
        <ActionButton variant="outlined" label={t('deletion.decline')} onPress={onDecline} />
      </FormActions>
    </>
  );
}

export function ApprovalPanel(props: Props) {
  const words = useWords();
  const { t } = words;
  const preview = useErasurePreview(props.request.id);
  const refusal = preview.error instanceof ApiFailure ? preview.error.reply?.code : undefined;
  return (
    <Panel title={t('deletion.preview.title')} subtitle={t('deletion.preview.subtitle')}>
      {refusal === 'last_administrator' ? (
        <>
          <Callout tone="attention" message={describeFailure(preview.error, words)} />
          <ButtonGroup>
            <ActionButton variant="outlined" label={t('deletion.decline')} onPress={props.onDecline} />
          </ButtonGroup>
        </>
      ) : (
        <QueryGate query={preview}>{(loaded) => <ApprovalForm {...props} preview={loaded} />}</QueryGate>
      )}
    </Panel>
  );
}
