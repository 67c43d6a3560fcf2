import type { Phrase } from '../language';

/** What deletion does with a kind of data. */
export const dataFates = {
  erased: { en: 'Erased', nb: 'Slettes' },
  erased_for_apprentice: { en: 'Erased for an apprentice', nb: 'Slettes for en lærling' },
  replaced: { en: 'Name, e-mail and phone are replaced', nb: 'Navn, e-post og telefon erstattes' },
  kept: { en: 'Kept', nb: 'Beholdes' },
  expires: { en: 'Expires within a day', nb: 'Utløper innen et døgn' },
  impersonal: { en: 'Not personal data', nb: 'Ikke personopplysninger' },
} as const satisfies Record<string, Phrase>;
export type DataFate = keyof typeof dataFates;

export type DataKindRule = Phrase & {
  fate: DataFate;
  /** In the person's download. */
  exported?: true;
  /** Free text: where it is not erased, mentions of the person are replaced in it. */
  mentions?: true;
  /** One set of facts, so a count would say nothing. */
  uncounted?: true;
};

const catalogue = {
  identity: {
    fate: 'erased',
    exported: true,
    uncounted: true,
    en: 'Name, e-mail, phone, birth date and trade',
    nb: 'Navn, e-post, telefon, fødselsdato og lærefag',
  },
  access: {
    fate: 'erased',
    uncounted: true,
    en: 'Password, sign-ins and invites',
    nb: 'Passord, innlogginger og invitasjoner',
  },
  settings: {
    fate: 'erased',
    exported: true,
    uncounted: true,
    en: 'Language and notification settings',
    nb: 'Språk og varslingsvalg',
  },
  notices: { fate: 'erased', exported: true, en: 'Notices', nb: 'Varsler' },
  queued_mail: { fate: 'erased', en: 'E-mail that is not yet sent', nb: 'E-post som ennå ikke er sendt' },
  messages: { fate: 'erased', exported: true, mentions: true, en: 'Message texts', nb: 'Meldingstekster' },
  message_images: { fate: 'erased', exported: true, en: 'Images in messages', nb: 'Bilder i meldinger' },
  loose_files: {
    fate: 'erased',
    exported: true,
    en: 'Uploads that were never attached',
    nb: 'Opplastinger som aldri ble lagt ved',
  },
  request_text: {
    fate: 'erased',
    exported: true,
    mentions: true,
    en: 'Free text in deletion requests',
    nb: 'Fritekst i anmodninger om sletting',
  },
  company_contact: {
    fate: 'erased',
    exported: true,
    en: "Name and e-mail as a company's contact",
    nb: 'Navn og e-post som kontaktperson for en lærebedrift',
  },
  notes: {
    fate: 'erased_for_apprentice',
    exported: true,
    mentions: true,
    en: 'Follow-up notes',
    nb: 'Oppfølgingsnotater',
  },
  note_facts: {
    fate: 'erased_for_apprentice',
    exported: true,
    en: 'Dates, types and visibility of notes',
    nb: 'Datoer, typer og synlighet for notater',
  },
  note_versions: {
    fate: 'erased_for_apprentice',
    exported: true,
    mentions: true,
    en: 'Earlier versions of notes',
    nb: 'Tidligere versjoner av notater',
  },
  note_files: { fate: 'erased_for_apprentice', exported: true, en: 'Attachments to notes', nb: 'Vedlegg til notater' },
  evaluation_text: {
    fate: 'erased_for_apprentice',
    exported: true,
    mentions: true,
    en: 'Levels and texts in evaluations, in every version',
    nb: 'Nivåer og tekster i halvårsvurderinger, i alle versjoner',
  },
  self_assessments: {
    fate: 'erased_for_apprentice',
    exported: true,
    mentions: true,
    en: 'Self-assessments',
    nb: 'Egenvurderinger',
  },
  reasons: {
    fate: 'erased_for_apprentice',
    exported: true,
    mentions: true,
    en: 'Free-text reasons on contracts and grants',
    nb: 'Begrunnelser i fritekst på lærekontrakter og tilskudd',
  },
  subjects: { fate: 'replaced', exported: true, mentions: true, en: 'Subjects of threads', nb: 'Emner i samtaler' },
  file_names: { fate: 'replaced', exported: true, mentions: true, en: 'File names', nb: 'Filnavn' },
  labels: {
    fate: 'replaced',
    exported: true,
    mentions: true,
    en: 'Short texts on contracts and grants, and in their history',
    nb: 'Korte tekster på lærekontrakter og tilskudd, og i historikken',
  },
  contracts: { fate: 'kept', exported: true, en: 'Contracts', nb: 'Lærekontrakter' },
  scans: {
    fate: 'kept',
    exported: true,
    en: 'Scanned contracts, now for administrators only',
    nb: 'Skannede kontrakter, nå bare for administratorer',
  },
  evaluation_dates: {
    fate: 'kept',
    exported: true,
    en: 'Dates and status of evaluations',
    nb: 'Datoer og status for halvårsvurderinger',
  },
  grants: { fate: 'kept', en: 'Grant periods', nb: 'Tilskuddsperioder' },
  authorship: {
    fate: 'kept',
    exported: true,
    en: 'What a contact or administrator wrote about others, now by “Deleted user”',
    nb: 'Det en kontaktperson eller administrator har skrevet om andre, nå av «Deleted user»',
  },
  activity: {
    fate: 'kept',
    uncounted: true,
    en: 'Role, and who did what when, now under “Deleted user”',
    nb: 'Rolle, og hvem som gjorde hva når, nå under «Deleted user»',
  },
  requests: {
    fate: 'kept',
    exported: true,
    uncounted: true,
    en: 'The dates of the deletion request, and who decided it',
    nb: 'Datoene for anmodningen om sletting, og hvem som avgjorde den',
  },
  failed_tries: {
    fate: 'expires',
    en: 'Failed sign-ins, as a hash of e-mail and network address',
    nb: 'Mislykkede innlogginger, som en hash av e-post og nettadresse',
  },
  office: {
    fate: 'impersonal',
    en: 'The office and its companies, rates, claims and settings',
    nb: 'Kontoret og lærebedriftene, satser, krav og innstillinger',
  },
  technical: {
    fate: 'impersonal',
    en: 'Ids, file sizes and other technical values',
    nb: 'ID-er, filstørrelser og andre tekniske verdier',
  },
} satisfies Record<string, DataKindRule>;

export type DataKind = keyof typeof catalogue;

export const dataKinds: Record<DataKind, DataKindRule> = catalogue;

export const dataKindNames = Object.keys(catalogue) as DataKind[];

export const dataKindsWith = (fate: DataFate): DataKind[] =>
  dataKindNames.filter((kind) => dataKinds[kind].fate === fate);
