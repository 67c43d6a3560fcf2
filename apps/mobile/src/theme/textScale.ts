import { PixelRatio } from 'react-native';

/** How many times larger than usual this person has set their text. */
export const textScale = Math.max(1, PixelRatio.getFontScale());

/** A length that grows with the text. A phone scales text by itself, up to a text's `maxFontSizeMultiplier`. */
export const textLength = (points: number, _greatestScale?: number) => points;
