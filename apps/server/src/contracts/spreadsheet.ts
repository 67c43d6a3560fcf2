import { contractStatusWords, historyFields, type ContractFilter, type Phrase } from '@laeretid/domain';
import type { FileReply, Reading } from '../core';
import { spreadsheetReply, type SheetColumn } from '../documents';
import { filteredContracts } from './queries';

const title: Phrase = { en: 'Contracts', nb: 'Lærekontrakter' };

const loadRows = (context: Reading, filter: ContractFilter) =>
  filteredContracts(context, filter)
    .leftJoin('persons as responsible', 'responsible.id', 'contracts.responsibleId')
    .selectAll('contracts')
    .select([
      'apprentice.name as apprenticeName',
      'company.name as companyName',
      'apprentice.birthDate',
      'apprentice.email',
      'apprentice.phone',
      'company.orgNumber',
      'responsible.name as responsibleName',
    ])
    .orderBy('contracts.sortKey')
    .orderBy('contracts.startDate')
    .execute();

type Row = Awaited<ReturnType<typeof loadRows>>[number];

const columns: [keyof Row, Phrase, SheetColumn['kind']?][] = [
  ['apprenticeName', { en: 'Name', nb: 'Navn' }],
  ['birthDate', { en: 'Birth date', nb: 'Fødselsdato' }, 'date'],
  ['email', { en: 'E-mail', nb: 'E-post' }],
  ['phone', { en: 'Phone', nb: 'Telefon' }],
  ['trade', historyFields.trade],
  ['companyName', { en: 'Company', nb: 'Bedrift' }],
  ['orgNumber', { en: 'Organisation number', nb: 'Organisasjonsnummer' }],
  ['status', { en: 'Status', nb: 'Status' }],
  ['startDate', historyFields.startDate, 'date'],
  ['endDate', historyFields.endDate, 'date'],
  ['trialEndDate', historyFields.trialEndDate, 'date'],
  ['lastDay', historyFields.lastDay, 'date'],
  ['positionPct', historyFields.positionPct, 'number'],
  ['priorCreditMonths', historyFields.priorCreditMonths, 'number'],
  ['scheme', historyFields.scheme],
  ['county', historyFields.county],
  ['responsibleName', historyFields.responsibleId],
  ['tradeTestRegisteredOn', historyFields.tradeTestRegisteredOn, 'date'],
];

export async function contractsSpreadsheet(context: Reading, filter: ContractFilter): Promise<FileReply> {
  const { language } = context.actor;
  const rows = (await loadRows(context, filter)).map((row) =>
    columns.map(([name]) => (name === 'status' ? contractStatusWords[row.status][language] : row[name])),
  );
  return spreadsheetReply(`${title[language]} ${context.today}`, [
    {
      name: title[language],
      columns: columns.map(([, heading, kind]) => ({ heading: heading[language], kind })),
      rows,
    },
  ]);
}
