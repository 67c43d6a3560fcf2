import type { ProblemWording } from '../problems/wording';

export const deletionProblems = {
  deletion_already_requested: {
    en: 'A deletion request for this person is already waiting for an answer.',
    nb: 'En anmodning om sletting for denne personen venter allerede på svar.',
  },
  deletion_already_decided: {
    en: 'This request has already been answered.',
    nb: 'Denne anmodningen er allerede besvart.',
  },
  not_confirmed: { en: 'Tick the box to confirm.', nb: 'Kryss av for å bekrefte.' },
  still_to_be_kept: {
    en: 'Some of these records have not passed their keep-until date. Nothing was purged.',
    nb: 'Noen av oppføringene har ikke passert oppbevaringsfristen. Ingenting ble slettet.',
  },
} as const satisfies Record<string, ProblemWording>;
