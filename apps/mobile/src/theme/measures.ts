export const measures = {
  touch: 44,
  control: 50,
  sidebar: 240,
  narrow: 460,
  dialog: 560,
  form: 760,
  content: 1120,
  /** From this window width on, buttons and fields may stand side by side. */
  roomyFrom: 640,
  desktopAbove: 1024,
} as const;
