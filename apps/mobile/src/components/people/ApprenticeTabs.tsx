import { contractStatusWords, formatDate } from '@laeretid/domain';
import { router } from 'expo-router';
import { mayLeave, SelectBox, TabStrip } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useApprenticeship } from './apprenticeship';

const tabs = [
  { label: 'people.tab.contract', pathname: '/apprentices/[id]' },
  { label: 'shell.evaluationsTab', pathname: '/apprentices/[id]/evaluations' },
  { label: 'shell.followUp', pathname: '/apprentices/[id]/follow-up' },
  { label: 'shell.grants', pathname: '/apprentices/[id]/grants' },
  { label: 'shell.messages', pathname: '/apprentices/[id]/messages' },
  { label: 'people.details', pathname: '/apprentices/[id]/details' },
] as const;

export function ApprenticeTabs() {
  const { t, say } = useWords();
  const isAdmin = useMe().role === 'admin';
  const { apprenticeId, name, contracts, contract } = useApprenticeship();
  const choice = contracts.length > 1 ? contract : undefined;
  const params = { id: apprenticeId, ...(choice && { contract: choice.id }) };

  return (
    <>
      {choice && (
        <SelectBox
          label={t('people.contractShown')}
          value={choice.id}
          onChange={(id) => void mayLeave(() => router.setParams({ contract: id }))}
          options={contracts.map(({ id, companyName, startDate, status }) => ({
            value: id,
            label: `${say(contractStatusWords[status])} · ${formatDate(startDate)} · ${companyName}`,
          }))}
        />
      )}
      <TabStrip
        label={name}
        tabs={tabs
          .filter(({ label }) => isAdmin || label !== 'shell.grants')
          .map(({ label, pathname }) => ({ label: t(label), href: { pathname, params } }))}
      />
    </>
  );
}
