import { StyleSheet, View } from 'react-native';
import { Glyph, Txt } from '@/components/ui';
import { corners, palette, space } from '@/theme';

export function Brand({ color }: { color?: string }) {
  return (
    <View style={styles.brand}>
      <View style={styles.mark}>
        <Glyph name="apprentice" size={24} color={palette.page} />
      </View>
      <Txt variant="section" color={color}>
        Læretid
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { padding: space.sm, borderRadius: corners.control, backgroundColor: palette.accent },
});
