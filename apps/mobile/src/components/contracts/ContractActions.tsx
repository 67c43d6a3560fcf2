import { allowsContractAction, hasEnded, type Contract } from '@laeretid/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ActionButton, ButtonGroup, confirm } from '@/components/ui';
import { useWords } from '@/i18n';
import { discardDraft } from '@/services/contracts';
import { toast } from '@/services/device';
import { ChangeCompanyDialog } from './ChangeCompanyDialog';
import { ActivateDialog, CancelDialog, CompleteDialog, ResumeDialog, SuspendDialog } from './StatusDialogs';

const actions = [
  { name: 'activate', label: 'contracts.activate', icon: 'check', variant: 'confirming', Ask: ActivateDialog },
  { name: 'resume', label: 'contracts.resume', icon: 'play', variant: 'filled', Ask: ResumeDialog },
  { name: 'suspend', label: 'contracts.suspend', icon: 'pause', variant: 'outlined', Ask: SuspendDialog },
  {
    name: 'change_company',
    label: 'contracts.changeCompany',
    icon: 'swap',
    variant: 'outlined',
    Ask: ChangeCompanyDialog,
  },
  { name: 'complete', label: 'contracts.complete', icon: 'done', variant: 'outlined', Ask: CompleteDialog },
  { name: 'cancel', label: 'contracts.cancel', icon: 'cancel', variant: 'text', Ask: CancelDialog },
] as const;

/** What an administrator can do with a contract in its status. `?activate` in the URL opens that dialog. */
export function ContractActions({ contract }: { contract: Contract }) {
  const { t } = useWords();
  const { status } = contract;
  const asksToActivate = !!useLocalSearchParams<{ activate?: string }>().activate && status === 'draft';
  const [open, setOpen] = useState<(typeof actions)[number] | undefined>(asksToActivate ? actions[0] : undefined);
  const Ask = open?.Ask;

  const discard = async () => {
    const question = { title: t('contracts.discard.title'), message: t('contracts.discard.message') };
    if (!(await confirm({ ...question, confirmLabel: t('contracts.discard'), destructive: true }))) return;
    await discardDraft(contract);
    toast.done(t('contracts.discard.done'));
    router.replace(`/apprentices/${contract.apprenticeId}`);
  };

  return (
    <>
      {!hasEnded(status) && (
        <ButtonGroup>
          {actions
            .filter(({ name }) => allowsContractAction(status, name))
            .map((action) => (
              <ActionButton
                key={action.name}
                compact
                variant={action.variant}
                icon={action.icon}
                label={t(action.label)}
                onPress={() => setOpen(action)}
              />
            ))}
          {allowsContractAction(status, 'discard') && (
            <ActionButton compact variant="text" icon="delete" label={t('contracts.discard')} onPress={discard} />
          )}
        </ButtonGroup>
      )}
      {Ask && <Ask contract={contract} onClose={() => setOpen(undefined)} />}
    </>
  );
}
