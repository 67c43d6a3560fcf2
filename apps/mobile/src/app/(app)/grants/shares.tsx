import { formatDate, type GrantShare } from '@laeretid/domain';
import { useState } from 'react';
import { EditButtons } from '@/components/grants/EditButtons';
import { GrantsPage } from '@/components/grants/GrantsPage';
import { ShareDialog } from '@/components/grants/ShareDialog';
import { ActionButton, confirm, ListRow, PagedRows, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { removeShare, useGrantShares } from '@/services/grants';

export default function SharesScreen() {
  const { t } = useWords();
  const shares = useGrantShares();
  const [editing, setEditing] = useState<{ id?: string }>();

  const remove = async ({ id }: GrantShare) => {
    const title = t('grants.share.remove');
    if (await confirm({ title, message: t('grants.share.removeMessage'), confirmLabel: title, destructive: true }))
      await removeShare(id);
  };

  const row = (share: GrantShare) => {
    const owner = share.companyName ?? t('grants.share.everyone');
    const from = t('grants.fromDate', { date: formatDate(share.validFrom) });
    return (
      <ListRow
        title={share.sharePct === null ? t('grants.share.followsOffice') : `${share.sharePct}\u00a0%`}
        subtitle={`${from} · ${owner}`}
        trailing={
          <EditButtons
            kind="share"
            row={`${owner}, ${from}`}
            onCorrect={() => setEditing(share)}
            onRemove={() => remove(share)}
          />
        }
      />
    );
  };

  return (
    <GrantsPage action={<ActionButton icon="add" label={t('grants.share.add')} onPress={() => setEditing({})} />}>
      <Txt>{t('grants.share.intro')}</Txt>
      <PagedRows
        list={shares}
        empty={{ icon: 'company', title: t('grants.share.empty'), message: t('grants.share.emptyMessage') }}
        renderRow={row}
      />
      {editing && (
        <ShareDialog share={shares.data?.find(({ id }) => id === editing.id)} onClose={() => setEditing(undefined)} />
      )}
    </GrantsPage>
  );
}
