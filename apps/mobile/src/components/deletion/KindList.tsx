import { dataKinds, type DataKind } from '@laeretid/domain';
import { StyleSheet, View } from 'react-native';
import { Glyph, Pile, Txt, type GlyphName } from '@/components/ui';
import { useWords } from '@/i18n';
import { space, tones, type Tone } from '@/theme';

const looks = {
  erased: { icon: 'delete', tone: 'wrong' },
  replaced: { icon: 'swap', tone: 'attention' },
  kept: { icon: 'lock', tone: 'info' },
  other: { icon: 'info', tone: 'neutral' },
} as const satisfies Record<string, { icon: GlyphName; tone: Tone }>;

type Props = {
  title: string;
  look: keyof typeof looks;
  items: readonly { kind: DataKind; count?: number; remark?: string }[];
  note?: string | false;
};

/** Kinds of data that share a fate. */
export function KindList({ title, look, items, note }: Props) {
  const { say } = useWords();
  const { icon, tone } = looks[look];
  if (items.length === 0) return null;
  return (
    <Pile gap="sm">
      <View style={styles.heading}>
        <Glyph name={icon} color={tones[tone].ink} />
        <Txt variant="strong" tone={tone} heading={3} style={styles.grow}>
          {title}
        </Txt>
      </View>
      <View role="list" style={styles.list}>
        {items.map(({ kind, count, remark }) => (
          <View key={kind} role="listitem" style={styles.item}>
            <Txt aria-hidden>•</Txt>
            <Txt style={styles.grow}>
              {say(dataKinds[kind])}
              {!!remark && <Txt variant="supporting">{` · ${remark}`}</Txt>}
            </Txt>
            {count !== undefined && !dataKinds[kind].uncounted && <Txt variant="strong">{count}</Txt>}
          </View>
        ))}
      </View>
      {!!note && <Txt variant="supporting">{note}</Txt>}
    </Pile>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  list: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.md, paddingLeft: space.sm },
  grow: { flex: 1, minWidth: 0 },
});
