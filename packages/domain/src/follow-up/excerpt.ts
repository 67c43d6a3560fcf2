import { searchKey } from '../text';

const LEAD = 30;
const LENGTH = 240;

/** A note's text on one line, starting shortly before the first word searched for. */
export function excerptAround(text: string, searched = ''): string {
  const line = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  const [word = ''] = searchKey(searched).split(' ');
  const found = searchKey(line).indexOf(word);
  const start = found > LEAD ? line.lastIndexOf(' ', found - LEAD) + 1 : 0;
  return `${start > 0 ? '… ' : ''}${line.slice(start, start + LENGTH)}${start + LENGTH < line.length ? ' …' : ''}`;
}
