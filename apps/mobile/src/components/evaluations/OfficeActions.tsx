import { evaluationsApi, isSubmitted, limits, type Evaluation } from '@laeretid/domain';
import { useState } from 'react';
import { DateField, FormDialog, TextField, useSchemaForm } from '@/components/form';
import { ActionButton, confirm, goBack, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { addExtraEvaluation, moveDueDate, removeExtraEvaluation, reopenEvaluation } from '@/services/evaluations';

type DateProps = {
  title: string;
  dueDate: string;
  save: (body: { dueDate: string }) => Promise<unknown>;
  onClose: () => void;
};

function DueDateDialog({ title, dueDate, save, onClose }: DateProps) {
  const { t } = useWords();
  const form = useSchemaForm({ schema: evaluationsApi.move.body, defaults: { dueDate }, save, onSaved: onClose });
  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      <DateField form={form} name="dueDate" label={t('evaluations.dueDate')} />
    </FormDialog>
  );
}

function ReopenDialog({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: evaluationsApi.reopen.body,
    defaults: { reason: '' },
    save: (body) => reopenEvaluation(id, body),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('evaluations.reopen')} label={t('evaluations.reopen')} onClose={onClose}>
      <Txt>{t('evaluations.reopenMessage')}</Txt>
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        help={t('evaluations.reasonHelp')}
        limit={limits.reason}
        multiline
        optional
      />
    </FormDialog>
  );
}

export function AddExtraButton({ contractId }: { contractId: string }) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton variant="outlined" icon="add" label={t('evaluations.addExtra')} onPress={() => setOpen(true)} />
      {open && (
        <DueDateDialog
          title={t('evaluations.addExtra')}
          dueDate=""
          save={(body) => addExtraEvaluation(contractId, body)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function OfficeActions({ evaluation: { id, status, dueDate, extra, savedAt } }: { evaluation: Evaluation }) {
  const { t } = useWords();
  const [dialog, setDialog] = useState<'move' | 'reopen'>();
  const close = () => setDialog(undefined);
  const action = isSubmitted(status) ? 'reopen' : 'move';
  const remove = async () => {
    const title = t('evaluations.remove');
    if (!(await confirm({ title, message: t('evaluations.removeMessage'), confirmLabel: title, destructive: true })))
      return;
    await removeExtraEvaluation(id);
    goBack('/evaluations');
  };
  return (
    <>
      <ActionButton
        compact
        variant="outlined"
        icon={action === 'move' ? 'calendar' : 'undo'}
        label={t(`evaluations.${action}`)}
        onPress={() => setDialog(action)}
      />
      {extra && !savedAt && <ActionButton compact variant="text" label={t('evaluations.remove')} onPress={remove} />}
      {dialog === 'move' && (
        <DueDateDialog
          title={t('evaluations.move')}
          dueDate={dueDate}
          save={(body) => moveDueDate(id, body)}
          onClose={close}
        />
      )}
      {dialog === 'reopen' && <ReopenDialog id={id} onClose={close} />}
    </>
  );
}
