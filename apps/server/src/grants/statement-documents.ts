import {
  formatMonth,
  formatMonths,
  formatNok,
  nokToOre,
  refuse,
  type GrantDocumentFormat,
  type MonthRange,
} from '@laeretid/domain';
import type { FileReply, Reading } from '../core';
import { pdfReply, spreadsheetReply } from '../documents';
import { describeOrganisation, wordsIn } from './document-words';
import { nokOrNull } from './present';
import { lacksShare, loadStatementRows, statementSums } from './statements';

export async function statementDocument(
  context: Reading,
  companyId: string,
  { format, ...months }: MonthRange & { format: GrantDocumentFormat },
): Promise<FileReply> {
  const { language, officeId } = context.actor;
  const say = wordsIn(language);
  const company = await describeOrganisation(context, companyId);
  const rows = await loadStatementRows(context, months, [{ id: companyId }]);
  const unshared = rows.find(lacksShare);
  if (unshared) refuse('share_missing', { date: unshared.periodStart });

  const { receivedNok, companyNok, officeNok, outstandingNok } = statementSums(rows);
  const sums = [receivedNok, null, companyNok, officeNok];
  const headings = [say('received'), say('sharePct'), say('companyPart'), say('officePart')];
  const paid = rows.flatMap(({ split, ...row }) =>
    split
      ? [
          {
            ...row,
            figures: [
              nokOrNull(row.receivedOre),
              String(split.sharePct),
              nokOrNull(split.companyOre),
              nokOrNull(split.officeOre),
            ],
          },
        ]
      : [],
  );
  const [title, subtitle] = [say('statement'), formatMonths(months, language)];
  const name = `${title} ${subtitle} ${company.name}`;

  if (format === 'xlsx') {
    return spreadsheetReply(name, [
      {
        name: title,
        columns: [
          { heading: say('company') },
          { heading: say('apprentice') },
          ...[say('from'), say('to'), say('paidAt')].map((heading) => ({ heading, kind: 'date' as const })),
          ...headings.map((heading) => ({
            heading,
            kind: heading === say('sharePct') ? ('number' as const) : ('money' as const),
          })),
        ],
        rows: paid.map((row) => [
          company.name,
          row.apprenticeName,
          row.periodStart,
          row.periodEnd,
          row.paidAt,
          ...row.figures,
        ]),
        total: [say('total'), null, null, null, null, ...sums],
      },
    ]);
  }

  const printed = (figure: string | null) => formatNok(figure ?? '');
  return pdfReply(name, {
    title,
    subtitle,
    language,
    madeOn: context.today,
    blocks: [
      {
        facts: [
          [say('company'), company.inFull],
          [say('office'), (await describeOrganisation(context, officeId)).inFull],
          [say('received'), printed(receivedNok)],
          [say('companyPart'), printed(companyNok)],
          [say('officePart'), printed(officeNok)],
        ],
      },
      ...(nokToOre(outstandingNok) > 0 ? [{ text: say('notYetPaid', { amount: printed(outstandingNok) }) }] : []),
      { aside: say('inKroner') },
      {
        table: {
          columns: [
            { heading: say('apprentice'), share: 1.6 },
            { heading: say('month'), share: 1.1 },
            ...headings.map((heading) => ({ heading, align: 'right' as const })),
          ],
          rows: paid.map((row) => [row.apprenticeName, formatMonth(row.month, language), ...row.figures.map(printed)]),
          total: [say('total'), '', ...sums.map(printed)],
        },
      },
    ],
  });
}
