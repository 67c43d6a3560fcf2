import type { files as english } from '../en/files';

export const files: typeof english = {
  'files.attachment': 'Vedlegg',
  'files.camera': 'Ta bilde',
  'files.library': 'Velg bilde',
  'files.file': 'Velg fil',
  'files.limit': 'Et bilde eller en PDF på høyst 10 MB.',
  'files.imageLimit': 'Et bilde på høyst 10 MB.',
  'files.notAnImage': 'Legg ved et bilde på høyst 10 MB.',
  'files.remove': 'Fjern vedlegget',
  'files.uploading': 'Laster opp',
  'files.stillUploading': 'Vent til filen er lastet opp, og prøv igjen.',
  'files.open': 'Åpne {name}',
  'files.download': 'Last ned',
  'files.denied.camera': 'Læretid får ikke bruke kameraet. Gi tilgang i systeminnstillingene, eller velg en fil.',
  'files.denied.library': 'Læretid får ikke åpne bildene dine. Gi tilgang i systeminnstillingene, eller velg en fil.',
  'files.openSettings': 'Åpne innstillinger',
};
