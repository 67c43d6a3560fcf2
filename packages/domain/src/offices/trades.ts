import { compareNames, searchKey } from '../text';

/** Trades go by their Norwegian names in both languages, as on the contract. */
export const starterTrades = [
  'Anleggsmaskinførerfaget',
  'Barne- og ungdomsarbeiderfaget',
  'Bilfaget, lette kjøretøy',
  'Elektrikerfaget',
  'Frisørfaget',
  'Helsearbeiderfaget',
  'Industrimekanikerfaget',
  'IT-driftsfaget',
  'Kokkfaget',
  'Logistikkfaget',
  'Rørleggerfaget',
  'Salgsfaget',
  'Tømrerfaget',
] as const;

/** Each trade once, in Norwegian order. Of two spellings the first is kept. */
export function distinctTrades(trades: readonly string[]): string[] {
  const byKey = new Map([...trades].reverse().map((trade) => [searchKey(trade), trade]));
  return [...byKey.values()].sort(compareNames);
}
