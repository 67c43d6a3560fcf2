import type { ProblemWording } from '../problems/wording';

export const fileProblems = {
  unknown_file: {
    en: 'The attachment is no longer there. Attach it again.',
    nb: 'Vedlegget finnes ikke lenger. Legg det ved på nytt.',
  },
  file_missing: { status: 400, en: 'Send the file as multipart data, in a field named "file".', nb: 'Velg en fil.' },
  file_too_large: { status: 413, en: 'The file is larger than 10 MB.', nb: 'Filen er større enn 10 MB.' },
} as const satisfies Record<string, ProblemWording>;
