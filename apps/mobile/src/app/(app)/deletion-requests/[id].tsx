import { useLocalSearchParams } from 'expo-router';
import { RequestCase } from '@/components/deletion/RequestCase';
import { statusPill } from '@/components/deletion/requestPills';
import { RequestState } from '@/components/deletion/RequestState';
import { PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useRequest } from '@/services/deletion';

export default function DeletionRequestScreen() {
  const words = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const request = useRequest(id);
  const isAdmin = useMe().role === 'admin';
  return (
    <PageFrame
      width="form"
      title={words.t('deletion.one')}
      pill={request.data && statusPill(request.data, words)}
      back={isAdmin ? '/deletion-requests' : '/profile'}
    >
      <QueryGate query={request}>
        {(loaded) => (isAdmin ? <RequestCase request={loaded} /> : <RequestState request={loaded} />)}
      </QueryGate>
    </PageFrame>
  );
}
