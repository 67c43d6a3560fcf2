import { levels, levelWords } from '@laeretid/domain';
import type { Words } from '@/i18n';

export const levelOptions = (say: Words['say']) =>
  levels.map((level) => ({ value: level, label: String(level), hint: say(levelWords[level]) }));
