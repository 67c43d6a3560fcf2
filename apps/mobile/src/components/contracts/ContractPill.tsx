import { contractStatusWords, type ContractStatus } from '@laeretid/domain';
import { Pill, type PillProps } from '@/components/ui';
import { useWords, type Words } from '@/i18n';
import type { Tone } from '@/theme';

const statusTones: Record<ContractStatus, Tone> = {
  draft: 'neutral',
  active: 'good',
  suspended: 'attention',
  cancelled: 'wrong',
  completed: 'info',
};

/** For a row's `pills` or a page's `pill`. */
export const contractPill = (status: ContractStatus, { say }: Pick<Words, 'say'>): PillProps => ({
  label: say(contractStatusWords[status]),
  tone: statusTones[status],
});

export function ContractPill({ status }: { status: ContractStatus }) {
  return <Pill {...contractPill(status, useWords())} />;
}
