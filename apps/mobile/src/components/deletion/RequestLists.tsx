import type { DeletionRequest } from '@laeretid/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, PagedRows, PageFrame, PageSection } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { useRequests } from '@/services/deletion';
import { space } from '@/theme';
import { DeclineDialog } from './DeclineDialog';
import { EnterRequestDialog } from './EnterRequestDialog';
import { RequestRow } from './RequestRow';

function PendingRow({ request, onDecline }: { request: DeletionRequest; onDecline: () => void }) {
  const { t } = useWords();
  const { isRoomy } = useViewport();
  const named = (label: string) => ({ label, spokenLabel: `${label}: ${request.personName}` });
  const answers = (
    <>
      <ActionButton compact {...named(t('deletion.approve'))} href={`/deletion-requests/${request.id}`} />
      <ActionButton compact variant="outlined" {...named(t('deletion.decline'))} onPress={onDecline} />
    </>
  );
  return (
    <>
      <RequestRow request={request} trailing={isRoomy && answers} />
      {!isRoomy && <View style={styles.answers}>{answers}</View>}
    </>
  );
}

export function RequestLists() {
  const { t } = useWords();
  const pending = useRequests({ status: 'pending' });
  const decided = useRequests({ decided: true });
  const [entering, setEntering] = useState(false);
  const [declining, setDeclining] = useState<DeletionRequest>();
  const actions = (
    <>
      <ActionButton variant="outlined" icon="add" label={t('deletion.enter')} onPress={() => setEntering(true)} />
      <ActionButton
        variant="text"
        icon="history"
        label={t('deletion.retention.title')}
        href="/deletion-requests/retention"
      />
    </>
  );
  return (
    <PageFrame title={t('shell.deletionRequests')} actions={actions}>
      <PageSection title={t('deletion.pending.title')} subtitle={t('deletion.pending.subtitle')}>
        <PagedRows
          list={pending}
          empty={{ icon: 'done', title: t('deletion.pending.none'), message: t('deletion.pending.noneHelp') }}
          renderRow={(request) => <PendingRow request={request} onDecline={() => setDeclining(request)} />}
        />
      </PageSection>
      <PageSection title={t('deletion.register.title')} subtitle={t('deletion.register.subtitle')}>
        <PagedRows
          list={decided}
          empty={{ title: t('deletion.register.none') }}
          renderRow={(request) => <RequestRow request={request} />}
        />
      </PageSection>
      {entering && <EnterRequestDialog onClose={() => setEntering(false)} />}
      {declining && <DeclineDialog request={declining} onClose={() => setDeclining(undefined)} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
});
