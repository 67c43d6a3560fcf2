import { formatDate, type Contract } from '@laeretid/domain';
import { ListRow } from '@/components/ui';
import { useWords } from '@/i18n';
import { contractPill } from './ContractPill';

/** From the start to the last day, or to the end date while there is none. */
export function contractSpan({ startDate, endDate, lastDay }: Pick<Contract, 'startDate' | 'endDate' | 'lastDay'>) {
  const until = lastDay && lastDay >= startDate ? lastDay : endDate;
  return `${formatDate(startDate)}–${formatDate(until)}`;
}

type Props = {
  contract: Contract;
  /** The party whose page this is, which the row then need not name. */
  omit?: 'company' | 'apprentice';
};

export function ContractRow({ contract, omit }: Props) {
  const words = useWords();
  const { id, apprenticeName, companyName, trade, status } = contract;
  return (
    <ListRow
      title={omit === 'apprentice' ? companyName : apprenticeName}
      subtitle={omit ? trade : `${companyName} · ${trade}`}
      detail={contractSpan(contract)}
      pills={[contractPill(status, words)]}
      href={`/contracts/${id}`}
    />
  );
}
