import type { ProblemWording } from '../problems/wording';

export const fileProblems = {
  unknown_file: {
    en: 'The attachment is no longer there. Attach it again.',
    nb: 'Vedlegget finnes ikke lenger. Legg det ved på nytt.',
  },
  file_missing: { status: 400, en: 'Send the file as multipart data, in a field named "file".', nb: 'Velg en fil.' },
  file_too_large: { status: 413, en: 'The file is larger than 10 MB.', nb: 'Filen er større enn 10 MB.' },
  file_type_refused: {
    status: 415,
    en: 'Attach an image or a PDF, up to 10 MB.',
    nb: 'Legg ved et bilde eller en PDF på høyst 10 MB.',
  },
  image_unreadable: {
    status: 415,
    en: 'The image is damaged and cannot be read.',
    nb: 'Bildet er skadet og kan ikke leses.',
  },
  image_too_large: {
    status: 413,
    en: 'The image has more than 100 megapixels.',
    nb: 'Bildet har mer enn 100 megapiksler.',
  },
} as const satisfies Record<string, ProblemWording>;
