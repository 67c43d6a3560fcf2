import { isIsoDate, type NoteFilter, type NoteType } from '@laeretid/domain';
import type { ReactNode } from 'react';
import { CheckBox, DateBox, Filters, SelectBox } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { useNoteTypeOptions } from './NoteFields';

type InUrl = { q: string; type: NoteType; authorId: string; from: string; to: string; mine: 'true' };

/** A date that is still being typed narrows nothing. */
const wholeDate = (typed?: string) => (typed && isIsoDate(typed) ? typed : undefined);

export function useNoteFilter() {
  const [{ q, type, authorId, from, to, mine }] = useUrlFilters<InUrl>();
  const filter: NoteFilter = { q, type, authorId, from: wholeDate(from), to: wholeDate(to), mine: mine && true };
  return { filter, filtered: Object.values(filter).some(Boolean) };
}

type Props = {
  authorBox: (props: { label: string; emptyLabel: string; value: string; onChange: (id: string) => void }) => ReactNode;
  offerMine?: boolean;
};

export function NoteFilters({ authorBox, offerMine }: Props) {
  const { t } = useWords();
  const types = useNoteTypeOptions();
  const [{ q, type, authorId = '', from = '', to = '', mine }, set] = useUrlFilters<InUrl>();
  const all = t('common.all');
  return (
    <Filters
      search={{ label: t('followUp.search'), value: q, onChange: (q) => set({ q }) }}
      active={[type, authorId, from, to, mine].filter(Boolean).length}
      onClear={() => set({ type: '', authorId: '', from: '', to: '', mine: '' })}
    >
      <SelectBox
        label={t('followUp.type')}
        emptyLabel={all}
        options={types}
        value={type ?? ''}
        onChange={(type) => set({ type })}
      />
      {authorBox({
        label: t('followUp.author'),
        emptyLabel: all,
        value: authorId,
        onChange: (authorId) => set({ authorId }),
      })}
      <DateBox label={t('followUp.from')} value={from} onChange={(from) => set({ from })} />
      <DateBox label={t('followUp.to')} value={to} onChange={(to) => set({ to })} />
      {offerMine && (
        <CheckBox label={t('followUp.mine')} value={!!mine} onChange={(on) => set({ mine: on ? 'true' : '' })} />
      )}
    </Filters>
  );
}
