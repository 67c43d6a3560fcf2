import {
  cancelInput,
  datedAction,
  fields,
  formatDate,
  limits,
  resumeInput,
  todayInOslo,
  type Contract,
} from '@laeretid/domain';
import { CheckField, DateField, FormDialog, TextField, useSchemaForm } from '@/components/form';
import { Txt } from '@/components/ui';
import { currentWords, useWords, type TextKey } from '@/i18n';
import {
  activateContract,
  cancelContract,
  completeContract,
  resumeContract,
  suspendContract,
} from '@/services/contracts';
import { toast } from '@/services/device';
import { ChangePreview } from './ChangePreview';
import { contractSpan } from './ContractRow';
import { SkippedWork } from './SkippedWork';
import { UnfinishedEvaluations } from './UnfinishedEvaluations';

export type ContractDialogProps = { contract: Contract; onClose: () => void };

/** The API reads a missing date as today. A box that was emptied is more likely a slip. */
export const statedDate = { date: fields.date };

const closing = (onClose: () => void, message: TextKey) => () => {
  onClose();
  toast.done(currentWords().t(message));
};

export function ActivateDialog({ contract, onClose }: ContractDialogProps) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: fields.nothing,
    defaults: {},
    save: () => activateContract(contract),
    onSaved: closing(onClose, 'contracts.activate.done'),
  });
  const parties = { apprentice: contract.apprenticeName, company: contract.companyName, span: contractSpan(contract) };
  return (
    <FormDialog
      form={form}
      title={t('contracts.activate.title')}
      label={t('contracts.activate')}
      variant="confirming"
      onClose={onClose}
    >
      <Txt>{t('contracts.activate.message', parties)}</Txt>
      <ChangePreview change="activate" contract={contract} form={form} />
      <SkippedWork terms={contract} />
    </FormDialog>
  );
}

export function SuspendDialog({ contract, onClose }: ContractDialogProps) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: datedAction.extend(statedDate),
    defaults: { date: todayInOslo() },
    save: (body) => suspendContract(contract, body),
    onSaved: closing(onClose, 'contracts.suspend.done'),
  });
  return (
    <FormDialog form={form} title={t('contracts.suspend.title')} label={t('contracts.suspend')} onClose={onClose}>
      <Txt>{t('contracts.suspend.message')}</Txt>
      <DateField form={form} name="date" label={t('contracts.firstDayAway')} />
      <ChangePreview change="suspend" contract={contract} form={form} />
    </FormDialog>
  );
}

export function ResumeDialog({ contract, onClose }: ContractDialogProps) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: resumeInput.extend(statedDate),
    defaults: { date: todayInOslo(), extendEndDate: false, moveDueDates: false },
    save: (body) => resumeContract(contract, body),
    onSaved: closing(onClose, 'contracts.resume.done'),
  });
  const since = formatDate(contract.breaks.at(-1)?.firstDayAway ?? contract.startDate);
  return (
    <FormDialog form={form} title={t('contracts.resume.title')} label={t('contracts.resume')} onClose={onClose}>
      <Txt>{t('contracts.resume.message', { date: since })}</Txt>
      <DateField form={form} name="date" label={t('contracts.firstDayBack')} />
      <CheckField form={form} name="extendEndDate" label={t('contracts.resume.extend')} />
      <CheckField form={form} name="moveDueDates" label={t('contracts.resume.moveDueDates')} />
      <ChangePreview change="resume" contract={contract} form={form} />
    </FormDialog>
  );
}

export function CancelDialog({ contract, onClose }: ContractDialogProps) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: cancelInput.extend(statedDate),
    defaults: { date: todayInOslo(), reason: '' },
    save: (body) => cancelContract(contract, body),
    onSaved: closing(onClose, 'contracts.cancel.done'),
  });
  return (
    <FormDialog
      form={form}
      title={t('contracts.cancel.title')}
      label={t('contracts.cancel')}
      cancelLabel={t('contracts.cancel.keep')}
      variant="destructive"
      onClose={onClose}
    >
      <Txt>{t('contracts.final')}</Txt>
      <DateField form={form} name="date" label={t('contracts.lastDay')} />
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        help={t('contracts.cancel.reasonHelp')}
        multiline
        limit={limits.reason}
      />
      <ChangePreview change="cancel" contract={contract} form={form} />
    </FormDialog>
  );
}

export function CompleteDialog({ contract, onClose }: ContractDialogProps) {
  const { t } = useWords();
  const today = todayInOslo();
  const form = useSchemaForm({
    schema: datedAction.extend(statedDate),
    defaults: { date: contract.endDate < today ? contract.endDate : today },
    save: (body) => completeContract(contract, body),
    onSaved: closing(onClose, 'contracts.complete.done'),
  });
  return (
    <FormDialog
      form={form}
      title={t('contracts.complete.title')}
      label={t('contracts.complete')}
      variant="confirming"
      onClose={onClose}
    >
      <UnfinishedEvaluations contract={contract} onOpen={onClose} />
      <Txt>{t('contracts.final')}</Txt>
      <DateField form={form} name="date" label={t('contracts.lastDay')} />
      <ChangePreview change="complete" contract={contract} form={form} />
    </FormDialog>
  );
}
