import { formatTimestamp, type Message, type Thread } from '@laeretid/domain';
import { StyleSheet, View } from 'react-native';
import { AttachmentView } from '@/components/files';
import { Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { corners, palette, space } from '@/theme';

export function Bubble({ message, thread, isLatest }: { message: Message; thread: Thread; isLatest: boolean }) {
  const { t } = useWords();
  const me = useMe();
  const { body, imageUrl, readBy } = message;
  const own = message.senderId === me.id;
  const readers = thread.participants.filter(({ id }) => id !== me.id && readBy.includes(id)).map(({ name }) => name);
  return (
    <View style={[styles.message, own && styles.ownMessage]}>
      <View style={[styles.bubble, own && styles.ownBubble]}>
        <Txt variant="caption" color={palette.body}>
          {`${own ? t('messages.you') : message.senderName} · ${formatTimestamp(message.sentAt)}`}
        </Txt>
        {imageUrl && <AttachmentView url={imageUrl} label={t('messages.image')} />}
        {!!body && <Txt selectable>{body}</Txt>}
        {!body && !imageUrl && <Txt variant="supporting">{t('messages.removed')}</Txt>}
      </View>
      {own && isLatest && readers.length > 0 && (
        <Txt variant="caption">{t('messages.readBy', { names: readers.join(', ') })}</Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: space.xs, paddingBottom: space.sm },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    gap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderRadius: corners.card,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  ownBubble: { borderColor: palette.cautionBorder, backgroundColor: palette.accentTint },
});
