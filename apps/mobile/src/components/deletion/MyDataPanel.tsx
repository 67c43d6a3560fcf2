import { dataKindsWith, type DataFate, type DataKind } from '@laeretid/domain';
import { useState } from 'react';
import { ActionButton, ButtonGroup, Callout, Dialog, Panel, Pile, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { requestDeletion, useRequestsOf } from '@/services/deletion';
import { DownloadButton } from './DownloadButton';
import { KindList } from './KindList';
import { RequestState, WithdrawButton } from './RequestState';

const onlyForStaff: DataKind[] = ['company_contact', 'authorship'];
const onlyForApprentices: DataKind[] = ['contracts', 'scans', 'evaluation_dates', 'grants'];

function RequestDialog({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const me = useMe();
  const isApprentice = me.role === 'apprentice';
  const kinds = (...fates: DataFate[]) =>
    fates
      .flatMap(dataKindsWith)
      .filter((kind) => !(isApprentice ? onlyForStaff : onlyForApprentices).includes(kind))
      .map((kind) => ({ kind }));
  const actions = (
    <>
      <ActionButton
        variant="destructive"
        label={t('deletion.ask.send')}
        onPress={() => requestDeletion({}).then(onClose)}
      />
      <ActionButton variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t('deletion.ask')} onClose={onClose} actions={actions}>
      <Pile gap="xl">
        <Callout message={t('deletion.ask.intro')} action={<DownloadButton personId={me.id} />} />
        <KindList look="kept" title={t('deletion.kept')} items={kinds('kept')} />
        <KindList
          look="erased"
          title={t('deletion.will.erased')}
          items={isApprentice ? kinds('erased', 'erased_for_apprentice') : kinds('erased')}
          note={t('deletion.ask.replaced')}
        />
      </Pile>
    </Dialog>
  );
}

/** On Profile: the download, and one's own deletion request. */
export function MyDataPanel() {
  const { t } = useWords();
  const me = useMe();
  const requests = useRequestsOf(me.id);
  const [asking, setAsking] = useState(false);
  return (
    <Panel title={t('deletion.mine.title')} subtitle={t('deletion.mine.subtitle')}>
      <QueryGate query={requests}>
        {({ items }) => {
          const pending = items.find(({ status }) => status === 'pending');
          const shown = pending ?? items[0];
          return (
            <>
              {shown && <RequestState request={shown} />}
              <ButtonGroup>
                <DownloadButton personId={me.id} />
                {pending ? (
                  <WithdrawButton request={pending} />
                ) : (
                  <ActionButton
                    variant="outlined"
                    icon="delete"
                    label={t('deletion.ask')}
                    onPress={() => setAsking(true)}
                  />
                )}
                <ActionButton variant="text" icon="privacy" label={t('deletion.privacy.title')} href="/privacy" />
              </ButtonGroup>
            </>
          );
        }}
      </QueryGate>
      {asking && <RequestDialog onClose={() => setAsking(false)} />}
    </Panel>
  );
}
