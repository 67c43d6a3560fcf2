export const languages = ['nb', 'en'] as const;
export type Language = (typeof languages)[number];

/** Wording that the app shares with the server's PDFs, spreadsheets and e-mail. */
export type Phrase = Readonly<Record<Language, string>>;

export type PhraseParams = Readonly<Record<string, string | number>>;

/** Replaces each `{name}` in the template. */
export function fillIn(template: string, params: PhraseParams = {}): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => String(params[name] ?? placeholder));
}
