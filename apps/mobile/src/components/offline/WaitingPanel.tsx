import { areas } from '@laeretid/domain';
import { ActionButton, confirm, Inline, Panel, Pile, Pill, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useIsOnline } from '@/services/api';
import { copyText } from '@/services/device';
import { discardQueued, retryQueued, useQueue, type Queued } from '@/services/offline';

function textOf(item: Queued) {
  if (item.kind === 'note') return item.body.text;
  const { comments, summary, goals } = item.content;
  return [...areas.map((area) => comments[area]), summary, goals].filter(Boolean).join('\n\n');
}

function WaitingItem({ item, linked }: { item: Queued; linked: boolean }) {
  const { t, explain } = useWords();
  const online = useIsOnline();
  const text = textOf(item);
  const button = { compact: true, variant: 'text' } as const;

  const discard = async () => {
    const question = { title: t('offline.discard.title'), message: t('offline.discard.message') };
    if (await confirm({ ...question, confirmLabel: t('common.discard.confirm'), destructive: true }))
      await discardQueued(item.key);
  };

  return (
    <Pile gap="sm">
      <Inline>
        <Txt variant="strong">{t(`offline.${item.kind}`, { name: item.label })}</Txt>
        <Pill
          label={t(item.refusal ? 'offline.refused' : 'offline.waiting')}
          tone={item.refusal ? 'wrong' : 'attention'}
        />
      </Inline>
      {item.refusal?.reply && <Txt tone="wrong">{explain(item.refusal.reply)}</Txt>}
      {!!text && (
        <Txt selectable numberOfLines={item.refusal ? undefined : 4}>
          {text}
        </Txt>
      )}
      {item.kind === 'note' && item.file && <Txt variant="supporting">{item.file.name}</Txt>}
      <Inline gap="xs">
        {online && (
          <ActionButton {...button} icon="refresh" label={t('common.retry')} onPress={() => retryQueued(item.key)} />
        )}
        {linked && (
          <ActionButton
            {...button}
            icon="open"
            label={t('offline.open')}
            href={item.kind === 'draft' ? `/evaluations/${item.id}` : `/apprentices/${item.apprenticeId}/follow-up`}
          />
        )}
        {!!text && <ActionButton {...button} icon="copy" label={t('offline.copy')} onPress={() => copyText(text)} />}
        <ActionButton {...button} icon="delete" label={t('common.discard.confirm')} onPress={discard} />
      </Inline>
    </Pile>
  );
}

/** What has not reached the server: all of it, one contract's notes or one evaluation's draft. */
export function WaitingPanel({ contractId, evaluationId }: { contractId?: string; evaluationId?: string }) {
  const { t } = useWords();
  const everything = !contractId && !evaluationId;
  const items = useQueue((queue) => queue.items).filter(
    (item) => everything || (item.kind === 'note' ? item.body.contractId === contractId : item.id === evaluationId),
  );
  if (items.length === 0) return null;
  return (
    <Panel variant="caution" title={t('offline.title')} subtitle={t('offline.help')}>
      {items.map((item) => (
        <WaitingItem key={item.key} item={item} linked={everything} />
      ))}
    </Panel>
  );
}
