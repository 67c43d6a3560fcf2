export const palette = {
  page: '#FFF3D8',
  card: '#FFFFFF',
  quiet: '#FAFAFA',
  accent: '#8B5A24',
  accentTint: '#F6E7C8',
  onAccent: '#FFFFFF',
  title: '#000000',
  body: '#333333',
  supporting: '#666666',
  cardBorder: '#E6D8BC',
  fieldBorder: '#8C8377',
  caution: '#FFF8E8',
  cautionBorder: '#D9B56D',
  focus: '#245F86',
  scrim: 'rgba(23, 26, 29, 0.55)',
  sidebar: '#171A1D',
  sidebarRaised: '#2B2F34',
  onSidebar: '#D5D2CB',
} as const;

/** What a status means, as a text colour and the tint that it stands on. */
export const tones = {
  good: { ink: '#287052', tint: '#E4F0E9' },
  attention: { ink: '#8A570B', tint: '#F7EBD6' },
  wrong: { ink: '#B3261E', tint: '#F8E7E5' },
  info: { ink: '#245F86', tint: '#E5EEF2' },
  neutral: { ink: '#55514A', tint: '#EFECE6' },
} as const;

export type Tone = keyof typeof tones;
