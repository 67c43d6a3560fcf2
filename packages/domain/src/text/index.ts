/** What searches compare. Neither database folds ÆØÅ the same way, so the key is stored beside the text. */
export const searchKey = (text: string): string => text.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();

// `{`, `|` and `}` are the three characters after `z`.
const sortsAs: Record<string, string> = {
  æ: '{',
  ä: '{',
  ø: '|',
  ö: '|',
  å: '}',
  aa: '}',
  ü: 'y',
  đ: 'd',
  ŋ: 'n',
  ŧ: 't',
};

/** Compared byte by byte, these keys give Norwegian order: Zahl, Ærø, Ødegård, Ås. */
export function sortKey(name: string): string {
  return searchKey(name)
    .replace(/aa|[æäøöåüđŋŧ]/g, (letter) => sortsAs[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

export function compareNames(a: string, b: string): number {
  const [first, second] = [sortKey(a), sortKey(b)];
  return first < second ? -1 : Number(first > second);
}
