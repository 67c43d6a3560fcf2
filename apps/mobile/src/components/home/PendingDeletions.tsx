import { RequestRow } from '@/components/deletion/RequestRow';
import { PagedRows, PageSection } from '@/components/ui';
import { useWords } from '@/i18n';
import { useRequests } from '@/services/deletion';

/** The law gives the office one month to answer these. Draws nothing when there are none. */
export function PendingDeletions() {
  const { t } = useWords();
  const requests = useRequests({ status: 'pending' });
  if (!requests.data?.length) return null;
  const title = t('home.deletions');
  return (
    <PageSection title={title}>
      <PagedRows list={requests} empty={{ title }} renderRow={(request) => <RequestRow request={request} />} />
    </PageSection>
  );
}
