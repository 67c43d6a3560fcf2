import { fields, grantShareInput, type GrantShare } from '@laeretid/domain';
import { useWatch } from 'react-hook-form';
import { DateField, FormDialog, RecordField, TextField, useSchemaForm } from '@/components/form';
import { useWords } from '@/i18n';
import { searchCompanies } from '@/services/companies';
import { toast } from '@/services/device';
import { saveShare } from '@/services/grants';

const schema = grantShareInput.extend({ updatedAt: fields.timestamp.optional() });

export function ShareDialog({ share, onClose }: { share?: GrantShare; onClose: () => void }) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema,
    defaults: {
      updatedAt: share?.updatedAt,
      companyId: share?.companyId ?? '',
      validFrom: share?.validFrom ?? '',
      sharePct: share?.sharePct ?? '',
    },
    save: (body) => saveShare(body, share?.id),
    onSaved: () => {
      toast.done(t('common.saved'));
      onClose();
    },
  });
  const isOverride = !!useWatch({ control: form.control, name: 'companyId' });
  return (
    <FormDialog form={form} title={t(share ? 'grants.share.correct' : 'grants.share.add')} onClose={onClose}>
      <RecordField
        form={form}
        name="companyId"
        label={t('companies.one')}
        emptyLabel={t('grants.share.everyone')}
        search={searchCompanies}
        valueName={share?.companyName ?? undefined}
      />
      <DateField form={form} name="validFrom" label={t('grants.validFrom')} help={t('grants.share.dateHelp')} />
      <TextField
        form={form}
        name="sharePct"
        kind="integer"
        label={t('grants.share.pct')}
        help={isOverride ? t('grants.share.pctHelp') : undefined}
      />
    </FormDialog>
  );
}
