import type { Message, OpenedThread } from '@laeretid/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton, Callout, goBack, QueryGate, Txt } from '@/components/ui';
import { keyboardStop } from '@/components/ui/keyboard';
import { useColumn } from '@/components/ui/PageFrame';
import { useWindowTitle } from '@/hooks/useWindowTitle';
import { useRowOrder } from '@/hooks/useRowOrder';
import { useWords } from '@/i18n';
import { useIsOnline, useMe } from '@/services/api';
import { markRead, useMessages } from '@/services/messages';
import { palette, space, textScale } from '@/theme';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { namesOfOthers } from './ThreadRow';

/** Marks as read what is on screen, and no message that has arrived since. */
function useMarkRead(thread: OpenedThread, newestFirst: readonly Message[] = []) {
  const me = useMe();
  const focused = useIsFocused();
  const online = useIsOnline();
  const joined = thread.participantIds.includes(me.id);
  const unreadId = newestFirst.find(({ readBy }) => !readBy.includes(me.id))?.id;
  useEffect(() => {
    // After a failure the messages stay unread until the next visit, which needs no warning.
    if (unreadId && joined && focused && online) markRead(thread.id, unreadId).catch(() => {});
  }, [thread.id, unreadId, joined, focused, online]);
}

export function ThreadView({ thread }: { thread: OpenedThread }) {
  const { t, explain } = useWords();
  const me = useMe();
  const rowOrder = useRowOrder();
  const column = useColumn('form');
  const list = useRef<FlashListRef<Message>>(null);
  const messages = useMessages(thread.id);
  useMarkRead(thread, messages.data);
  useWindowTitle(thread.subject);
  // In a low window, or with large text, the heading would leave the messages no room.
  const isLow = useWindowDimensions().height < 600 * textScale;
  const about = (
    <>
      <Txt variant="label" numberOfLines={isLow ? undefined : 2}>
        {namesOfOthers(thread, me.id)}
      </Txt>
      <Txt variant="supporting">
        {t('messages.officeReads')} {!thread.participantIds.includes(me.id) && t('messages.joins')}
      </Txt>
    </>
  );

  return (
    <View style={styles.page}>
      <View style={styles.head}>
        <View style={[column, styles.heading]}>
          <ActionButton
            iconOnly
            variant="text"
            icon="back"
            label={t('common.back')}
            onPress={() => goBack('/messages')}
          />
          <View style={styles.fill}>
            <Txt variant="section" heading={1} numberOfLines={2}>
              {thread.subject}
            </Txt>
            {!isLow && about}
          </View>
        </View>
      </View>
      <View style={styles.fill}>
        <QueryGate query={messages} empty={{ icon: 'message', title: t('messages.empty.title') }}>
          {(newestFirst) => (
            <FlashList
              ref={list}
              {...keyboardStop}
              data={[...newestFirst].reverse()}
              keyExtractor={({ id }) => id}
              renderItem={({ item, index }) => (
                <View style={column} {...rowOrder(index)}>
                  <Bubble message={item} thread={thread} isLatest={item === newestFirst[0]} />
                </View>
              )}
              ListHeaderComponent={
                <View style={[column, styles.earlier]}>
                  {isLow && about}
                  {messages.hasMore && (
                    <ActionButton
                      variant="text"
                      label={t('messages.earlier')}
                      working={messages.isLoadingMore}
                      onPress={messages.loadMore}
                    />
                  )}
                </View>
              }
              maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 }}
              keyboardShouldPersistTaps="handled"
            />
          )}
        </QueryGate>
      </View>
      <View style={styles.foot}>
        <View style={column}>
          {thread.canWrite ? (
            <Composer threadId={thread.id} onSent={() => list.current?.scrollToEnd()} />
          ) : (
            <Callout tone="neutral" icon="lock" message={explain({ code: 'thread_closed' })} />
          )}
        </View>
      </View>
    </View>
  );
}

const bar = { paddingVertical: space.md, backgroundColor: palette.card, borderColor: palette.cardBorder };

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  head: { ...bar, borderBottomWidth: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  earlier: { paddingVertical: space.sm },
  foot: { ...bar, borderTopWidth: 1 },
});
