import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Glyph, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { corners, measures, palette, space } from '@/theme';

export function RemoveButton({ onPress }: { onPress: () => void }) {
  const { t } = useWords();
  return <ActionButton variant="text" icon="close" iconOnly label={t('files.remove')} onPress={onPress} />;
}

/** A picked file by its name, with its buttons as children. */
export function FileLine({ name, children }: { name: string; children: ReactNode }) {
  return (
    <View style={fileStyles.line}>
      <Glyph name="attach" />
      <Txt numberOfLines={2} style={fileStyles.name}>
        {name}
      </Txt>
      {children}
    </View>
  );
}

export const fileStyles = StyleSheet.create({
  line: {
    minHeight: measures.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: corners.control,
    backgroundColor: palette.quiet,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
