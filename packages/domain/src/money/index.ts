/** Money is counted in whole øre. */
export type Ore = number;

/** Money in the API: kroner with two decimals, such as `"4000.00"`. */
export type Nok = string;

export function oreToNok(ore: Ore): Nok {
  const size = Math.abs(ore);
  return `${ore < 0 ? '-' : ''}${Math.floor(size / 100)}.${String(size % 100).padStart(2, '0')}`;
}

export const nokToOre = (nok: Nok): Ore => Number(nok.replace('.', ''));

/** Reads `7 628,88`, `7628.88`, `kr 7 628,88` or `7628,-`. Null for anything else, such as the ambiguous `7.628`. */
export function parseTypedNok(typed: string): Nok | null {
  const bare = typed.replace(/\s/g, '').replace(/^(kr\.?|nok)|(kr\.?|nok)$/i, '');
  const match = /^(\d{1,8})(?:[.,](\d{1,2}|-))?$/.exec(bare.replace(/\.(?=(\d{3}\.)*\d{3},)/g, ''));
  if (!match) return null;
  const [, kroner, decimals = ''] = match;
  return oreToNok(Number(kroner) * 100 + Number(decimals.replace('-', '').padEnd(2, '0')));
}

/** `10 000,00`, with spaces that do not break, in both languages. */
export const formatNok = (nok: Nok): string => nok.replace('.', ',').replace(/\B(?=(\d{3})+,)/g, '\u00a0');

/** `ore × numerator ÷ denominator`, rounded once, half up. Exact for whole, non-negative numbers. */
export const fractionOf = (ore: Ore, numerator: number, denominator: number): Ore =>
  Math.floor((2 * ore * numerator + denominator) / (2 * denominator));
