import { formatDate, mostPurgedAtOnce, type PurgeInput } from '@laeretid/domain';
import { useState } from 'react';
import { z } from 'zod';
import { CheckField, FormDialog, useSchemaForm } from '@/components/form';
import { ActionButton, CheckBox, Inline, ListRow, PagedRows, PageSection, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { purge, useExpired, usePurgePreview } from '@/services/deletion';
import { toast } from '@/services/device';
import { understood } from './ApprovalPanel';
import { ErasureLists } from './ErasureLists';

const schema = z.object({ understood });

function PurgeDialog({ chosen, onClose, onPurged }: { chosen: PurgeInput; onClose: () => void; onPurged: () => void }) {
  const { t } = useWords();
  const preview = usePurgePreview(chosen);
  const form = useSchemaForm({
    schema,
    defaults: { understood: false },
    guarded: false,
    save: () => purge(chosen),
    onSaved: onPurged,
  });
  return (
    <FormDialog
      form={form}
      title={t('deletion.purge.title')}
      label={t('deletion.purge.confirm')}
      variant="destructive"
      onClose={onClose}
    >
      <QueryGate query={preview}>
        {(summary) => (
          <>
            <ErasureLists summary={summary} />
            <CheckField form={form} name="understood" label={t('deletion.purge.understood')} />
          </>
        )}
      </QueryGate>
    </FormDialog>
  );
}

/** Contracts or people past their keep-until date, to tick and purge. */
export function ExpiredSection({ kind }: { kind: 'contracts' | 'persons' }) {
  const { t } = useWords();
  const list = useExpired(kind);
  const [ticked, setTicked] = useState<string[]>([]);
  const [purging, setPurging] = useState<PurgeInput>();
  const listed = (list.data ?? []).map(({ id }) => id);
  const ids = listed.filter((id) => ticked.includes(id)).slice(0, mostPurgedAtOnce);

  const finish = () => {
    setPurging(undefined);
    setTicked([]);
    toast.done(t('deletion.purge.done'));
  };
  return (
    <PageSection title={t(`deletion.retention.${kind}`)} subtitle={t(`deletion.retention.${kind}Help`)}>
      {listed.length > 0 && (
        <Inline>
          <ActionButton
            compact
            variant="outlined"
            icon="delete"
            label={t('deletion.purge.start', { count: ids.length })}
            disabled={ids.length === 0}
            onPress={() =>
              setPurging({ contractIds: kind === 'contracts' ? ids : [], personIds: kind === 'persons' ? ids : [] })
            }
          />
          <ActionButton compact variant="text" label={t('deletion.purge.all')} onPress={() => setTicked(listed)} />
        </Inline>
      )}
      <PagedRows
        list={list}
        empty={{ icon: 'done', title: t('deletion.retention.none') }}
        renderRow={({ id, name, companyName, keepUntil }) => (
          <ListRow
            title={name}
            subtitle={companyName}
            detail={t('deletion.retention.expired', { date: formatDate(keepUntil) })}
            leading={
              <CheckBox
                hideLabel
                label={name}
                value={ticked.includes(id)}
                onChange={(on) => setTicked(on ? [...ticked, id] : ticked.filter((other) => other !== id))}
              />
            }
          />
        )}
      />
      {purging && <PurgeDialog chosen={purging} onClose={() => setPurging(undefined)} onPurged={finish} />}
    </PageSection>
  );
}
