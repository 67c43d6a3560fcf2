import { personStatusWords, type Person } from '@laeretid/domain';
import type { PillProps } from '@/components/ui';
import type { Words } from '@/i18n';

const tones = { invited: 'info', active: 'good', deactivated: 'neutral', deleted: 'neutral' } as const;

export const accessOf = ({ status, deactivatedAt }: Person) =>
  deactivatedAt && status !== 'deleted' ? 'deactivated' : status;

export function accessPill(person: Person, { say }: Words): PillProps {
  const access = accessOf(person);
  return { label: say(personStatusWords[access]), tone: tones[access] };
}

/** For lists, where only the exceptions need a word. */
export const unusualAccessPill = (person: Person, words: Words) =>
  accessOf(person) !== 'active' && accessPill(person, words);
