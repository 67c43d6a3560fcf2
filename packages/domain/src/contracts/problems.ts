import type { ProblemWording } from '../problems/wording';

export const contractProblems = {
  end_not_after_start: {
    en: 'The end date must be after the start date.',
    nb: 'Sluttdatoen må være etter startdatoen.',
  },
  contract_too_long: { en: 'A contract lasts at most {years} years.', nb: 'En lærekontrakt varer høyst {years} år.' },
  trial_outside_contract: {
    en: 'The trial period must end between the start date and the end date.',
    nb: 'Prøvetiden må slutte mellom startdatoen og sluttdatoen.',
  },
  already_has_active_contract: {
    en: 'Apprentice already has an active contract.',
    nb: 'Lærlingen har allerede en aktiv lærekontrakt.',
  },
  contract_read_only: {
    en: 'The contract has ended and is read-only.',
    nb: 'Lærekontrakten er avsluttet og kan ikke endres.',
  },
  apprentice_deleted: {
    en: 'The apprentice has been deleted, so nothing more can be written on the contract.',
    nb: 'Lærlingen er slettet, så det kan ikke skrives mer på lærekontrakten.',
  },
  cannot_activate: { en: 'Only a draft can be activated.', nb: 'Bare et utkast kan aktiveres.' },
  cannot_suspend: {
    en: 'Only an active contract can be suspended.',
    nb: 'Avbrudd kan bare registreres på en aktiv lærekontrakt.',
  },
  cannot_resume: {
    en: 'Only a suspended contract can be resumed.',
    nb: 'Bare en lærekontrakt i avbrudd kan gjenopptas.',
  },
  cannot_cancel: { en: 'This contract cannot be cancelled.', nb: 'Denne lærekontrakten kan ikke heves.' },
  cannot_complete: { en: 'Only an active contract can be completed.', nb: 'Bare en aktiv lærekontrakt kan fullføres.' },
  cannot_change_company: {
    en: 'Only a running contract can change company. Edit the draft instead.',
    nb: 'Bare en løpende lærekontrakt kan bytte lærebedrift. Rediger utkastet i stedet.',
  },
  cannot_discard: {
    en: 'Only a draft can be deleted. Cancel the contract instead.',
    nb: 'Bare et utkast kan slettes. Hev kontrakten i stedet.',
  },
  draft_has_notes: {
    en: 'The draft has follow-up notes, so it is kept. Cancel the contract instead.',
    nb: 'Utkastet har oppfølgingsnotater og må beholdes. Hev kontrakten i stedet.',
  },
  apprentice_fixed_by_notes: {
    en: 'The draft has follow-up notes about this apprentice. Make a new contract for the other one.',
    nb: 'Utkastet har oppfølgingsnotater om denne lærlingen. Lag en ny lærekontrakt for den andre.',
  },
  same_company: { en: 'Choose another company than the present one.', nb: 'Velg en annen bedrift enn den nåværende.' },
  before_contract_start: { en: 'The contract starts on {date}.', nb: 'Lærekontrakten starter {date}.' },
  after_contract_end: { en: 'The contract ends on {date}.', nb: 'Lærekontrakten slutter {date}.' },
  before_last_return: {
    en: 'The apprentice was away until {date}. Choose that day or later.',
    nb: 'Lærlingen var borte fram til {date}. Velg den dagen eller senere.',
  },
  before_first_day_away: {
    en: 'The break began on {date}. Choose that day or later.',
    nb: 'Avbruddet begynte {date}. Velg den dagen eller senere.',
  },
  parties_fixed: {
    en: 'The company and the apprentice are fixed once the contract is activated. Use Change company.',
    nb: 'Bedrift og lærling ligger fast når lærekontrakten er aktivert. Bruk Bytt lærebedrift.',
  },
  start_date_fixed: {
    en: 'The start date is fixed, because an evaluation is started or a grant is claimed.',
    nb: 'Startdatoen ligger fast, fordi en halvårsvurdering er påbegynt eller et tilskudd er krevd.',
  },
  only_earlier: {
    en: 'After activation this date can only be moved earlier.',
    nb: 'Etter aktivering kan denne datoen bare settes tidligere.',
  },
} as const satisfies Record<string, ProblemWording>;
