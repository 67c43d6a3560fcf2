import { areaWords, levelInWords, levels, levelWords, limits, type Area, type Level } from '@laeretid/domain';
import type { Words } from '@/i18n';

export const longText = { multiline: true, limit: limits.evaluationText, countFrom: 1 };

export const levelOptions = (say: Words['say']) =>
  levels.map((level) => ({ value: level, label: String(level), hint: say(levelWords[level]) }));

export const inWords = (value: Level | string | undefined, say: Words['say']) =>
  typeof value === 'number' ? say(levelInWords(value)) : value || '–';

/** An abbreviation such as HMS keeps its capitals. */
const midSentence = (name: string) => name.replace(/^[A-Z](?![A-Z])/, (first) => first.toLowerCase());

export const commentLabel = (area: Area, { t, say }: Words) =>
  t('evaluations.comment', { area: midSentence(say(areaWords[area])) });
