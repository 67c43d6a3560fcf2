import type { contracts as english } from '../en/contracts';

export const contracts: typeof english = {
  'contracts.attention.title': 'Må følges opp',
  'contracts.attention.nothing': 'Ingenting må følges opp nå.',
  'contracts.attention.showAll': 'Vis alle {count}',
  'contracts.attention.overdueEvaluations': 'Bedrifter med halvårsvurderinger over frist',
  'contracts.attention.overdueEvaluations.row': {
    one: '1 halvårsvurdering, frist {date}',
    other: '{count} halvårsvurderinger, eldste frist {date}',
  },
  'contracts.attention.endPassed': 'Sluttdato passert, fortsatt aktiv',
  'contracts.attention.endPassed.row': 'Sluttdato {date}',
  'contracts.attention.apprenticeDeleted': 'Løpende lærekontrakter for slettede lærlinger',
  'contracts.attention.apprenticeDeleted.row': 'Løper til {date}',
  'contracts.attention.noContact': 'Bedrifter uten kontaktperson som kan logge inn',
  'contracts.attention.noContact.row': { one: '1 lærling', other: '{count} lærlinger' },
  'contracts.attention.unacknowledged': 'Ikke bekreftet etter {unacknowledgedDays} dager',
  'contracts.attention.unacknowledged.row': 'Levert {date}',
  'contracts.attention.trialEnding': 'Prøvetiden slutter innen {trialEndingDays} dager',
  'contracts.attention.trialEnding.row': 'Slutter {date}',
  'contracts.attention.tradeTest': 'Oppmelding til fagprøve nærmer seg',
  'contracts.attention.tradeTest.row': 'Meld opp innen {date}',
};
