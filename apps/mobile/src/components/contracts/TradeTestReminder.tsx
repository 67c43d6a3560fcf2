import {
  awaitsTradeTestRegistration,
  formatDate,
  todayInOslo,
  tradeTestRegistrationDue,
  type Contract,
} from '@laeretid/domain';
import { ActionButton, Callout } from '@/components/ui';
import { useWords } from '@/i18n';
import { markTradeTestRegistered } from '@/services/contracts';
import { toast } from '@/services/device';

export function TradeTestReminder({ contract }: { contract: Contract }) {
  const { t } = useWords();
  if (!awaitsTradeTestRegistration(contract, todayInOslo())) return null;
  const mark = async () => {
    await markTradeTestRegistered(contract);
    toast.done(t('contracts.tradeTest.done'));
  };
  return (
    <Callout
      tone="attention"
      message={t('contracts.tradeTest.due', { date: formatDate(tradeTestRegistrationDue(contract.endDate)) })}
      action={
        <ActionButton compact variant="outlined" icon="check" label={t('contracts.tradeTest.mark')} onPress={mark} />
      }
    />
  );
}
