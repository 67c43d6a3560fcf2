import { useState } from 'react';
import { useWords } from '@/i18n';
import { usePagedList, type ListSource } from '@/services/api';
import { Dialog } from '../Dialog';
import { SearchBox } from '../Filters';
import { PagedRows } from '../ListPage';
import { ListRow } from '../ListRow';
import type { InputProps } from './Labelled';
import { Opener } from './Opener';

type Named = { id: string; name: string };

export type RecordBoxProps<Item extends Named> = InputProps<string> & {
  /** The list to show for a search text; a service function that returns `listSource(…)`. */
  search: (text: string) => ListSource<Item>;
  /** The name of a record that was chosen before this box appeared. */
  valueName?: string;
  describe?: (item: Item) => string | null | undefined;
  onPick?: (item: Item) => void;
  /** Names the empty choice, such as "All companies", and lets the value be cleared. */
  emptyLabel?: string;
};

/** Picks one of thousands of records by searching on the server. The value is its id, or empty. */
export function RecordBox<Item extends Named>({
  value,
  onChange,
  search,
  valueName,
  describe,
  onPick,
  emptyLabel,
  ...field
}: RecordBoxProps<Item>) {
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Item>();
  const name = picked?.id === value ? picked.name : (valueName ?? '…');

  const pick = (item: Item) => {
    setPicked(item);
    setOpen(false);
    onChange(item.id);
    onPick?.(item);
  };

  return (
    <>
      <Opener
        {...field}
        icon="search"
        text={value && name}
        placeholder={emptyLabel}
        onOpen={() => setOpen(true)}
        onClear={field.optional || emptyLabel ? () => onChange('') : undefined}
      />
      {open && (
        <Matches title={field.label} search={search} describe={describe} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

type MatchesProps<Item extends Named> = Pick<RecordBoxProps<Item>, 'search' | 'describe'> & {
  title: string;
  onPick: (item: Item) => void;
  onClose: () => void;
};

function Matches<Item extends Named>({ search, describe, onPick, ...dialog }: MatchesProps<Item>) {
  const { t } = useWords();
  const [text, setText] = useState('');
  // With `autoFocus` the dialog would not know where to give the focus back.
  const [shown, setShown] = useState(false);
  const list = usePagedList(search(text));
  return (
    <Dialog tall {...dialog} onShow={() => setShown(true)}>
      <SearchBox focused={shown} label={t('common.search')} value={text} onChange={setText} />
      <PagedRows
        bare
        list={list}
        empty={{ icon: 'search', title: t('common.noMatches.title') }}
        renderRow={(item) => <ListRow title={item.name} subtitle={describe?.(item)} onPress={() => onPick(item)} />}
      />
    </Dialog>
  );
}
