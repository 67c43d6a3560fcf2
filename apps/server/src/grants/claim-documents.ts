import {
  describeWorking,
  formatDate,
  formatMonths,
  formatNok,
  grantStatusWords,
  type ClaimGroup,
  type GrantClaim,
  type GrantDocumentFormat,
  type Language,
} from '@laeretid/domain';
import type { FileReply, Reading } from '../core';
import { pdfReply, spreadsheetReply, type PdfBlock, type Sheet } from '../documents';
import { loadGroups, rowsOfClaim } from './claim-rows';
import { getClaim } from './claims';
import { describeOrganisation, wordsIn } from './document-words';

function sheetsOf(claim: GrantClaim, groups: ClaimGroup[], language: Language): Sheet[] {
  const say = wordsIn(language);
  const columns = (kind: Sheet['columns'][number]['kind'], ...names: Parameters<typeof say>[0][]) =>
    names.map((name) => ({ heading: say(name), kind }));
  const figures = (of: GrantClaim | ClaimGroup) => [of.amountNok, of.receivedNok, of.outstandingNok, of.differenceNok];
  const periods: Sheet = {
    name: say('periods'),
    columns: [
      ...columns('text', 'apprentice', 'company', 'scheme'),
      ...columns('date', 'from', 'to'),
      ...columns('money', 'rate'),
      ...columns('number', 'positionPct', 'daysCovered', 'monthDays'),
      ...columns('money', 'claimed', 'received'),
      ...columns('date', 'date', 'paidAt'),
      ...columns('text', 'status', 'reason'),
    ],
    rows: groups.flatMap((group) =>
      group.periods.map(({ working, ...period }) => [
        ...[period.apprenticeName, period.companyName, period.scheme, period.periodStart, period.periodEnd],
        ...[working.rateNok, working.positionPct, working.daysCovered, working.monthDays],
        ...[period.amountNok, period.receivedNok, period.claimedAt, period.paidAt],
        ...[grantStatusWords[period.status][language], period.rejectReason],
      ]),
    ),
    total: [say('total'), ...Array<null>(8).fill(null), claim.amountNok, claim.receivedNok],
  };
  const byApprentice: Sheet = {
    name: say('byApprentice'),
    columns: [
      ...columns('text', 'apprentice', 'company'),
      ...columns('money', 'claimed', 'received', 'outstanding', 'difference'),
    ],
    rows: groups.map((group) => [group.apprenticeName, group.companyName, ...figures(group)]),
    total: [say('total'), null, ...figures(claim)],
  };
  return [periods, byApprentice];
}

function blocksOf(claim: GrantClaim, groups: ClaimGroup[], office: string, language: Language): PdfBlock[] {
  const say = wordsIn(language);
  const isAnswered = claim.outstandingPeriods < claim.periods;
  const ifAnswered = <T>(...items: T[]) => (isAnswered ? items : []);
  const facts: [string, string | null][] = [
    [say('office'), office],
    [say('date'), formatDate(claim.date)],
    [say('county'), claim.county],
    [say('scheme'), claim.scheme],
    [say('company'), claim.companyName],
    [say('periods'), String(claim.periods)],
    [say('claimed'), formatNok(claim.amountNok)],
    ...ifAnswered<[string, string]>(
      [say('received'), formatNok(claim.receivedNok)],
      [say('outstanding'), formatNok(claim.outstandingNok)],
      [say('difference'), formatNok(claim.differenceNok)],
    ),
  ];
  const amounts = (of: GrantClaim | ClaimGroup) => [of.amountNok, ...ifAnswered(of.receivedNok)].map(formatNok);
  const amountColumns = [say('claimed'), ...ifAnswered(say('received'))].map((heading) => ({
    heading,
    align: 'right' as const,
  }));
  const details = groups.flatMap((group): PdfBlock[] => [
    {
      subheading: [group.apprenticeName, group.companyName, ...new Set(group.periods.map(({ scheme }) => scheme))].join(
        ' · ',
      ),
    },
    {
      table: {
        columns: [{ heading: say('period'), share: 1.7 }, { heading: say('working'), share: 2.7 }, ...amountColumns],
        rows: group.periods.map((period) => [
          `${formatDate(period.periodStart)}–${formatDate(period.periodEnd)}`,
          describeWorking(period.working) ?? '',
          formatNok(period.amountNok ?? ''),
          ...ifAnswered(period.receivedNok ? formatNok(period.receivedNok) : grantStatusWords[period.status][language]),
        ]),
      },
    },
  ]);
  return [
    { facts: facts.filter((fact): fact is [string, string] => fact[1] !== null) },
    { aside: say('inKroner') },
    { heading: say('byApprentice') },
    {
      table: {
        columns: [
          { heading: say('apprentice'), share: 2.2 },
          { heading: say('company'), share: 2.2 },
          ...amountColumns,
        ],
        rows: groups.map((group) => [group.apprenticeName, group.companyName, ...amounts(group)]),
        total: [say('total'), '', ...amounts(claim)],
      },
    },
    { heading: say('periods') },
    ...details,
  ];
}

export async function claimDocument(context: Reading, id: string, format: GrantDocumentFormat): Promise<FileReply> {
  const { language, officeId } = context.actor;
  const claim = await getClaim(context, id);
  const groups = await loadGroups(rowsOfClaim(context, id));
  const title = wordsIn(language)('claim', { number: claim.number });
  const subtitle = formatMonths(claim, language);
  if (format === 'xlsx') return spreadsheetReply(`${title} ${subtitle}`, sheetsOf(claim, groups, language));
  const blocks = blocksOf(claim, groups, (await describeOrganisation(context, officeId)).inFull, language);
  return pdfReply(`${title} ${subtitle}`, { title, subtitle, language, madeOn: context.today, blocks });
}
