import { textLength } from './textScale';

export const textSize = (fontSize: number, lineHeight: number, greatestScale?: number) => ({
  fontSize: textLength(fontSize, greatestScale),
  lineHeight: textLength(lineHeight, greatestScale),
});

/** Headings are large already, and at twice their size a Norwegian word would not fit across a phone. */
export const greatestScales: Partial<Record<string, number>> = { title: 1.4, section: 1.7 };

export const lettering = {
  title: { ...textSize(32, 38, greatestScales.title), fontWeight: '800' },
  section: { ...textSize(21, 27, greatestScales.section), fontWeight: '800' },
  strong: { ...textSize(16, 23), fontWeight: '800' },
  body: { ...textSize(16, 23), fontWeight: '400' },
  label: { ...textSize(14, 20), fontWeight: '800' },
  supporting: { ...textSize(14, 20), fontWeight: '400' },
  caption: { ...textSize(13, 18), fontWeight: '600' },
} as const;
