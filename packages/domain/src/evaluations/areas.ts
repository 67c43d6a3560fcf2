import type { Phrase } from '../language';

export const areas = ['skills', 'safety', 'cooperation', 'attendance', 'progress'] as const;
export type Area = (typeof areas)[number];

export const areaWords: Record<Area, Phrase> = {
  skills: { en: 'Skills', nb: 'Faglige ferdigheter' },
  safety: { en: 'Safety', nb: 'HMS' },
  cooperation: { en: 'Cooperation', nb: 'Samarbeid' },
  attendance: { en: 'Attendance', nb: 'Oppmøte' },
  progress: { en: 'Progress towards competence aims', nb: 'Progresjon mot kompetansemålene' },
};

export const levels = [1, 2, 3, 4] as const;
export type Level = (typeof levels)[number];

/** The half-year evaluation carries no grade, so a level is always shown with its words. */
export const levelWords: Record<Level, Phrase> = {
  1: { en: 'Needs much guidance', nb: 'Trenger mye veiledning' },
  2: { en: 'On the way', nb: 'På vei' },
  3: { en: 'As expected', nb: 'Som forventet' },
  4: { en: 'Above expectation', nb: 'Over forventning' },
};

export function levelInWords(level: Level): Phrase {
  const { en, nb } = levelWords[level];
  return { en: `${level} – ${en}`, nb: `${level} – ${nb}` };
}

export type Ratings = Partial<Record<Area, Level>>;
export type AreaComments = Partial<Record<Area, string>>;

export const unratedAreas = (ratings: Ratings): Area[] => areas.filter((area) => !ratings[area]);
