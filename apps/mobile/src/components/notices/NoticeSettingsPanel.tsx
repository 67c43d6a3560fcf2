import { noticeKindNames, noticeKinds, type NoticeKind } from '@laeretid/domain';
import { useState } from 'react';
import { Callout, Panel, Pile, QueryGate, SwitchBox } from '@/components/ui';
import { useWords } from '@/i18n';
import { reportFailure, useMe } from '@/services/api';
import { muteNotices, useNoticeSettings } from '@/services/notices';
import { useOffice } from '@/services/offices';

export function NoticeSettingsPanel() {
  const { t } = useWords();
  const settings = useNoticeSettings();
  const sendsMail = useOffice().data?.sendsMail;
  return (
    <Panel title={t('notices.settings.title')} subtitle={t('notices.settings.help')}>
      {sendsMail === false && <Callout message={t('notices.settings.noMail')} />}
      <QueryGate query={settings}>{({ muted }) => <Switches stored={muted} />}</QueryGate>
    </Panel>
  );
}

function Switches({ stored }: { stored: NoticeKind[] }) {
  const { say } = useWords();
  const { role } = useMe();
  const [wanted, setWanted] = useState<NoticeKind[]>();
  // Saves go one after another, so that the last switch pressed is the last to arrive.
  const [saving, setSaving] = useState<Promise<unknown>>(Promise.resolve());
  const muted = wanted ?? stored;

  const toggle = (kind: NoticeKind, on: boolean) => {
    const next = on ? muted.filter((other) => other !== kind) : [...muted, kind];
    setWanted(next);
    setSaving(
      saving
        .then(() => muteNotices(next))
        .catch(reportFailure)
        .finally(() => setWanted((latest) => (latest === next ? undefined : latest))),
    );
  };

  return (
    <Pile gap="xs">
      {noticeKindNames
        .filter((kind) => noticeKinds[kind].roles.includes(role))
        .map((kind) => (
          <SwitchBox
            key={kind}
            label={say(noticeKinds[kind])}
            value={!muted.includes(kind)}
            onChange={(on) => toggle(kind, on)}
          />
        ))}
    </Pile>
  );
}
