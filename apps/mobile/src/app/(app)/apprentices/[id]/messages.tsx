import { ThreadRow } from '@/components/messages/ThreadRow';
import { useApprenticeship } from '@/components/people/apprenticeship';
import { ActionButton, ButtonGroup, PagedRows, Pile } from '@/components/ui';
import { useWords } from '@/i18n';
import { useThreads } from '@/services/messages';

export default function MessagesTab() {
  const { t } = useWords();
  const { apprenticeId } = useApprenticeship();
  const threads = useThreads(apprenticeId);
  return (
    <Pile>
      <ButtonGroup>
        <ActionButton icon="add" label={t('messages.new')} href={`/messages/new?to=${apprenticeId}`} />
      </ButtonGroup>
      <PagedRows
        list={threads}
        empty={{ icon: 'message', title: t('messages.empty.title'), message: t('messages.empty.message') }}
        renderRow={(thread) => <ThreadRow thread={thread} />}
      />
    </Pile>
  );
}
