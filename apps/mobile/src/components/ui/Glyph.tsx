import { SymbolView } from 'expo-symbols';
import { View } from 'react-native';
import { palette } from '@/theme';
import { glyphs, type GlyphProps } from './glyphs';

export function Glyph({ name, size = 22, color = palette.accent }: GlyphProps) {
  return (
    <View aria-hidden>
      <SymbolView name={glyphs[name]} size={size} tintColor={color} />
    </View>
  );
}
