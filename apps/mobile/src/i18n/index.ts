import { describeProblem, fillIn, type Language, type Phrase, type PhraseParams } from '@laeretid/domain';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { vault } from '@/services/device/vault';
import type { Entry } from './catalogue';
import { en } from './en';
import { nb } from './nb';

export type TextKey = keyof typeof en;

function wordsIn(language: Language, catalogue: Record<TextKey, Entry>) {
  return {
    language,
    t: (key: TextKey, params: PhraseParams = {}) => {
      const entry = catalogue[key];
      return fillIn(typeof entry === 'string' ? entry : params.count === 1 ? entry.one : entry.other, params);
    },
    /** Picks from wording that the domain package holds in both languages. */
    say: (phrase: Phrase, params: PhraseParams = {}) => fillIn(phrase[language], params),
    /** Words a refusal from the server or a schema. */
    explain: (problem: { code: string; params?: PhraseParams }) => describeProblem(problem, language),
  };
}

export type Words = ReturnType<typeof wordsIn>;

const words: Record<Language, Words> = { en: wordsIn('en', en), nb: wordsIn('nb', nb) };

const norwegian = ['nb', 'nn', 'no'];
const firstKnown = getLocales().find(({ languageCode }) => [...norwegian, 'en'].includes(languageCode ?? ''));
const deviceLanguage: Language = norwegian.includes(firstKnown?.languageCode ?? '') ? 'nb' : 'en';

const useChoice = create<{ chosen?: Language }>()(
  persist(() => ({}), { name: 'laeretid.language', storage: createJSONStorage(() => vault) }),
);

export const setLanguage = (chosen: Language) => useChoice.setState({ chosen });

export const useWords = () => words[useChoice(({ chosen }) => chosen ?? deviceLanguage)];

/** For code outside components. */
export const currentWords = () => words[useChoice.getState().chosen ?? deviceLanguage];
