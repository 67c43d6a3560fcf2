import { hasLostAccess } from '@laeretid/domain';
import { useLocalSearchParams } from 'expo-router';
import { NewThread } from '@/components/messages/NewThread';
import { PageFrame, readableData, Spinner } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { usePerson } from '@/services/people';

export default function NewThreadScreen() {
  const { t } = useWords();
  const me = useMe();
  const { to } = useLocalSearchParams<{ to?: string }>();
  const suggested = usePerson(to === me.id ? undefined : to);
  const person = readableData(suggested);
  return (
    <PageFrame width="form" title={t('messages.new')} subtitle={t('messages.officeReads')} back="/messages">
      {suggested.isLoading ? <Spinner /> : <NewThread suggested={person && !hasLostAccess(person) ? [person] : []} />}
    </PageFrame>
  );
}
