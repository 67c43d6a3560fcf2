import type { ProblemWording } from '../problems/wording';

export const companyProblems = {
  invalid_org_number: { en: 'Invalid organisation number.', nb: 'Ugyldig organisasjonsnummer.' },
  org_number_taken: {
    en: '{name} already has this organisation number.',
    nb: '{name} har allerede dette organisasjonsnummeret.',
  },
  company_has_running_contracts: {
    en: 'The company has active contracts. End them before deleting it.',
    nb: 'Bedriften har aktive lærekontrakter. Avslutt dem før du sletter den.',
  },
  company_deleted: { en: 'The company has been deleted.', nb: 'Bedriften er slettet.' },
} as const satisfies Record<string, ProblemWording>;
