import { companyChange, limits, todayInOslo } from '@laeretid/domain';
import { router } from 'expo-router';
import { CompanyField } from '@/components/companies/CompanyField';
import { AttachmentField } from '@/components/files';
import { DateField, FormDialog, TextField, useSchemaForm } from '@/components/form';
import { Columns, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { changeCompany } from '@/services/contracts';
import { toast } from '@/services/device';
import { ChangePreview } from './ChangePreview';
import { statedDate, type ContractDialogProps } from './StatusDialogs';

export function ChangeCompanyDialog({ contract, onClose }: ContractDialogProps) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: companyChange.extend(statedDate),
    defaults: {
      companyId: '',
      date: todayInOslo(),
      reason: t('contracts.changeCompany.usualReason'),
      endDate: contract.endDate,
      trialEndDate: '',
      positionPct: String(contract.positionPct),
      documentUrl: '',
    },
    save: (body) => changeCompany(contract, body),
    onSaved(next) {
      onClose();
      toast.done(t('contracts.changeCompany.done', { company: next.companyName }));
      router.replace(`/apprentices/${next.apprenticeId}?contract=${next.id}`);
    },
  });
  const title = t('contracts.changeCompany');
  return (
    <FormDialog form={form} title={title} label={title} onClose={onClose}>
      <Txt>{t('contracts.changeCompany.message', { company: contract.companyName })}</Txt>
      <CompanyField form={form} label={t('contracts.changeCompany.company')} />
      <Columns min={200}>
        <DateField form={form} name="date" label={t('contracts.changeCompany.lastDay')} />
        <DateField form={form} name="endDate" label={t('contracts.changeCompany.endDate')} />
      </Columns>
      <Columns min={200}>
        <TextField form={form} name="positionPct" kind="integer" label={t('contracts.positionPct')} />
        <DateField form={form} name="trialEndDate" label={t('contracts.trialEndDate')} optional />
      </Columns>
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        help={t('contracts.cancel.reasonHelp')}
        limit={limits.reason}
      />
      <AttachmentField form={form} name="documentUrl" label={t('contracts.scan')} />
      <ChangePreview change="changeCompany" contract={contract} form={form} />
    </FormDialog>
  );
}
