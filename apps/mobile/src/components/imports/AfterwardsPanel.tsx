import { formatDate, importsApi, type HandoverDate } from '@laeretid/domain';
import { useState } from 'react';
import { DateField, FormDialog, useSchemaForm } from '@/components/form';
import { ActionButton, ButtonGroup, ListRow, Panel, RowGroup } from '@/components/ui';
import { useWords } from '@/i18n';
import { toast } from '@/services/device';
import { moveHandoverDate, useHandoverDates } from '@/services/imports';

function MoveDialog({ field, date, contracts, onClose }: HandoverDate & { onClose: () => void }) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: importsApi.moveHandoverDate.body,
    defaults: { field, from: date, to: date },
    save: moveHandoverDate,
    onSaved: () => {
      toast.done(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('imports.later.move')} onClose={onClose}>
      <DateField
        form={form}
        name="to"
        label={t(`contracts.${field}`)}
        help={t('imports.later.moveHelp', { count: contracts })}
        optional
      />
    </FormDialog>
  );
}

export function AfterwardsPanel() {
  const { t } = useWords();
  const dates = useHandoverDates().data?.items ?? [];
  const [moving, setMoving] = useState<HandoverDate>();
  return (
    <Panel title={t('imports.later.title')} subtitle={t('imports.later.help')}>
      <ButtonGroup>
        <ActionButton variant="outlined" icon="invite" label={t('imports.invites.title')} href="/import/invites" />
      </ButtonGroup>
      {dates.length > 0 && (
        <RowGroup bare>
          {dates.map((entry) => {
            const title = `${t(`contracts.${entry.field}`)} ${formatDate(entry.date)}`;
            const move = t('imports.later.move');
            return (
              <ListRow
                key={title}
                title={title}
                subtitle={t('imports.later.contracts', { count: entry.contracts })}
                trailing={
                  <ActionButton
                    compact
                    variant="text"
                    label={move}
                    spokenLabel={`${move}: ${title}`}
                    onPress={() => setMoving(entry)}
                  />
                }
              />
            );
          })}
        </RowGroup>
      )}
      {moving && <MoveDialog {...moving} onClose={() => setMoving(undefined)} />}
    </Panel>
  );
}
