import { textScale } from './textScale';

/** What holds text grows with it, so large text gets the layout of a narrower window. */
export const measures = {
  touch: 44,
  control: 50,
  sidebar: 240 * textScale,
  narrow: 460 * textScale,
  dialog: 560 * textScale,
  form: 760 * textScale,
  content: 1120 * textScale,
  /** From this window width on, buttons and fields may stand side by side. */
  roomyFrom: 640 * textScale,
  desktopAbove: 1024 * textScale,
} as const;
