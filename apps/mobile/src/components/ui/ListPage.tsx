import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListPlace } from '@/hooks/useListPlace';
import { useRowOrder } from '@/hooks/useRowOrder';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { refreshScreen, type PagedList } from '@/services/api';
import { corners, palette, space } from '@/theme';
import { ActionButton } from './ActionButton';
import type { BlankProps } from './Blank';
import { RowGroup } from './ListRow';
import { useColumn } from './PageFrame';
import { PageTitle, type PageTitleProps } from './PageTitle';
import { QueryGate, readableData } from './QueryGate';

type RowsProps<Item> = {
  list: PagedList<Item>;
  renderRow: (item: Item) => ReactNode;
  empty: BlankProps;
};

function LoadMore({ list }: { list: PagedList<unknown> }) {
  const { t } = useWords();
  if (!list.hasMore) return null;
  return (
    <ActionButton variant="text" label={t('common.showMore')} working={list.isLoadingMore} onPress={list.loadMore} />
  );
}

/** A paged list inside an ordinary page or dialog, with a button for more. */
export function PagedRows<Item extends { id: string }>({
  list,
  renderRow,
  empty,
  bare,
}: RowsProps<Item> & { bare?: boolean }) {
  return (
    <QueryGate query={list} empty={empty}>
      {(items) => (
        <>
          <RowGroup bare={bare}>
            {items.map((item) => (
              <View key={item.id}>{renderRow(item)}</View>
            ))}
          </RowGroup>
          <LoadMore list={list} />
        </>
      )}
    </QueryGate>
  );
}

type PageProps<Item> = PageTitleProps &
  RowsProps<Item> & {
    /** Whether a search or filter is on: no rows then means "no matches", not `empty`. */
    filtered?: boolean;
    /** Stands between the title and the rows: filters, tabs, totals. */
    children?: ReactNode;
  };

// The list lays itself out again after each batch of rows, and by default a batch is two.
const firstDraw = { initialDrawBatchSize: 12 };

/** A whole page that is one endless list. */
export function ListPage<Item extends { id: string }>({
  list,
  renderRow,
  empty,
  filtered,
  children,
  ...heading
}: PageProps<Item>) {
  const { t } = useWords();
  const { isDesktop } = useViewport();
  const column = useColumn('content');
  const [pulled, setPulled] = useState(false);
  const items = readableData(list) ?? [];
  const place = useListPlace(list);
  const rowOrder = useRowOrder();
  const noMatches: BlankProps = {
    icon: 'search',
    title: t('common.noMatches.title'),
    message: t('common.noMatches.message'),
  };

  const pull = () => {
    setPulled(true);
    void refreshScreen().finally(() => setPulled(false));
  };

  return (
    <View style={styles.page}>
      <FlashList
        {...place}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={column} {...rowOrder(index)}>
            <View style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
              {renderRow(item)}
            </View>
          </View>
        )}
        ListHeaderComponent={
          <View style={[column, styles.header, isDesktop && styles.desktop]}>
            <PageTitle {...heading} />
            {children}
          </View>
        }
        ListFooterComponent={
          <View style={[column, styles.footer]}>
            <QueryGate query={list} empty={filtered ? noMatches : empty}>
              {() => <LoadMore list={list} />}
            </QueryGate>
          </View>
        }
        onEndReachedThreshold={1}
        refreshing={pulled}
        onRefresh={pull}
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={250}
        overrideProps={firstDraw}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  header: { gap: space.lg, paddingTop: space.xl, paddingBottom: space.lg },
  desktop: { paddingTop: space.xxl },
  footer: { paddingTop: space.sm, paddingBottom: space.xxl },
  row: {
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderColor: palette.cardBorder,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  last: { borderBottomLeftRadius: corners.card, borderBottomRightRadius: corners.card },
});
