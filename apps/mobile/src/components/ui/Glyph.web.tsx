import { palette } from '@/theme';
import outlines from '../../../assets/glyph-outlines.json';
import type { GlyphProps } from './glyphs';

/** Draws the traced outline, since the symbol font would weigh more than the whole app. */
export function Glyph({ name, size = 22, color = palette.accent }: GlyphProps) {
  return (
    <svg aria-hidden width={size} height={size} viewBox="0 -960 960 960" style={{ flexShrink: 0 }}>
      <path d={outlines[name]} fill={color} />
    </svg>
  );
}
