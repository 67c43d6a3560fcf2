import type { HistoryField } from '../history/field';
import type { Phrase } from '../language';

export const contractHistoryActions = {
  contract_created: { en: 'Contract created', nb: 'Lærekontrakt opprettet' },
  contract_edited: { en: 'Contract changed', nb: 'Lærekontrakt endret' },
  contract_activated: { en: 'Activated', nb: 'Aktivert' },
  contract_suspended: { en: 'Suspended', nb: 'Avbrudd registrert' },
  contract_resumed: { en: 'Resumed', nb: 'Gjenopptatt' },
  contract_cancelled: { en: 'Cancelled', nb: 'Hevet' },
  contract_company_changed: { en: 'Cancelled for a change of company', nb: 'Hevet ved bytte av lærebedrift' },
  contract_completed: { en: 'Completed', nb: 'Fullført' },
} as const satisfies Record<string, Phrase>;

export const contractHistoryFields = {
  companyId: { kind: 'company', en: 'Company', nb: 'Lærebedrift' },
  apprenticeId: { kind: 'person', en: 'Apprentice', nb: 'Lærling' },
  trade: { kind: 'text', en: 'Trade', nb: 'Lærefag' },
  startDate: { kind: 'date', en: 'Start date', nb: 'Startdato' },
  endDate: { kind: 'date', en: 'End date', nb: 'Sluttdato' },
  trialEndDate: { kind: 'date', en: 'Trial period ends', nb: 'Prøvetiden slutter' },
  positionPct: { kind: 'percent', en: 'Percentage position', nb: 'Stillingsprosent' },
  positionPctFrom: { kind: 'date', en: 'Percentage applies from', nb: 'Stillingsprosenten gjelder fra' },
  priorCreditMonths: { kind: 'text', en: 'Credit in months', nb: 'Godskriving i måneder' },
  firstDayAway: { kind: 'date', en: 'First day away', nb: 'Første dag borte' },
  firstDayBack: { kind: 'date', en: 'First day back', nb: 'Første dag tilbake' },
  lastDay: { kind: 'date', en: 'Last day', nb: 'Siste dag' },
  documentUrl: { kind: 'file', en: 'Scanned contract', nb: 'Skannet kontrakt' },
  responsibleId: { kind: 'person', en: 'Responsible', nb: 'Ansvarlig' },
  scheme: { kind: 'text', en: 'Grant scheme', nb: 'Tilskuddsordning' },
  county: { kind: 'text', en: 'County', nb: 'Fylke' },
  evaluationsHandledUntil: { kind: 'date', en: 'Evaluations handled until', nb: 'Vurderinger håndtert til og med' },
  grantsClaimedUntil: { kind: 'date', en: 'Grants claimed until', nb: 'Tilskudd krevd til og med' },
  tradeTestRegisteredOn: { kind: 'date', en: 'Registered for the trade test', nb: 'Oppmeldt til fagprøve' },
} as const satisfies Record<string, HistoryField>;
