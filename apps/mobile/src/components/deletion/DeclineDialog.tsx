import { deletionApi, limits, type DeletionRequest } from '@laeretid/domain';
import { FormDialog, TextField, useSchemaForm } from '@/components/form';
import { Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { declineRequest } from '@/services/deletion';
import { toast } from '@/services/device';

export function DeclineDialog({ request, onClose }: { request: DeletionRequest; onClose: () => void }) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: deletionApi.decline.body,
    defaults: { reason: '' },
    save: (body) => declineRequest(request.id, body),
    onSaved: () => {
      toast.done(t('deletion.decline.done'));
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('deletion.decline.title')} label={t('deletion.decline.confirm')} onClose={onClose}>
      <Txt>{t('deletion.decline.intro', { name: request.personName })}</Txt>
      <TextField form={form} name="reason" label={t('common.reason')} multiline limit={limits.reason} />
    </FormDialog>
  );
}
