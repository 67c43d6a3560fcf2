export const lettering = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  section: { fontSize: 21, lineHeight: 27, fontWeight: '800' },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '800' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '800' },
  supporting: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const;
