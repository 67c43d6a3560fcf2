import debounce from 'lodash.debounce';
import { Children, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useUnsettledPage } from '@/hooks/useKeptPage';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { palette, space, textScale } from '@/theme';
import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';
import { Glyph } from './Glyph';
import { inputStyles } from './inputs/Labelled';

type SearchProps = { label: string; value: string | undefined; onChange: (text: string) => void; focused?: boolean };

/** Reports the text once typing pauses. */
export function SearchBox({ label, value = '', onChange, focused }: SearchProps) {
  // What is being typed, until it has been reported and come back as `value`.
  const [typed, setTyped] = useState<string>();
  useUnsettledPage(typed !== undefined);
  const [seen, setSeen] = useState(value);
  if (seen !== value) {
    setSeen(value);
    if (typed === value) setTyped(undefined);
  }

  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (focused) input.current?.focus();
  }, [focused]);

  const report = useEffectEvent(onChange);
  useEffect(() => {
    if (typed === undefined) return;
    const later = debounce(() => report(typed), 250);
    later();
    return later.cancel;
  }, [typed]);

  return (
    <View>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.supporting}
        value={typed ?? value}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        style={[inputStyles.box, inputStyles.text, styles.input]}
      />
      <View style={styles.lens}>
        <Glyph name="search" color={palette.supporting} />
      </View>
    </View>
  );
}

type Props = {
  search?: SearchProps;
  /** How many of the filters in `children` are set. */
  active?: number;
  onClear?: () => void;
  children?: ReactNode;
};

/** Search and filters: a bar on a desktop, and on a phone a button that opens a sheet. */
export function Filters({ search, active = 0, onClear, children }: Props) {
  const { t } = useWords();
  const { isDesktop } = useViewport();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const clear = active > 0 && onClear && (
    <ActionButton variant="text" label={t('common.filters.clear')} onPress={onClear} />
  );

  return (
    <View style={styles.bar}>
      {search && (
        <View style={[styles.search, isDesktop && styles.roomySearch]}>
          <SearchBox {...search} />
        </View>
      )}
      {isDesktop && Children.map(children, (filter) => filter && <View style={styles.filter}>{filter}</View>)}
      {isDesktop && clear}
      {!isDesktop && children && (
        <View style={styles.opener}>
          <ActionButton
            compact
            variant="outlined"
            icon="filter"
            label={active ? t('common.filters.active', { count: active }) : t('common.filters.title')}
            onPress={() => setOpen(true)}
          />
        </View>
      )}
      {open && (
        <Dialog
          title={t('common.filters.title')}
          onClose={close}
          actions={
            <>
              <ActionButton label={t('common.filters.show')} onPress={close} />
              {clear}
            </>
          }
        >
          {children}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.md },
  search: { flexGrow: 2, flexShrink: 1, flexBasis: 140 * textScale },
  roomySearch: { flexBasis: 220 * textScale },
  filter: { flexGrow: 1, flexBasis: 180 * textScale, maxWidth: 280 * textScale },
  opener: { alignSelf: 'stretch', flexDirection: 'row' },
  input: { paddingLeft: 44 },
  lens: { position: 'absolute', left: space.md, top: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'none' },
});
