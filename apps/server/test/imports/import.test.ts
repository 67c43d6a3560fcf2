import {
  companiesApi,
  contractsApi,
  grantPeriodsApi,
  grantRatesApi,
  importsApi,
  peopleApi,
  type EndpointInput,
} from '@laeretid/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { openOffice, startTestServer, type TestOffice, type TestServer } from '../support';
import { csvOf, messyList, newRow, workbookOf, type Row } from './files';

let server: TestServer;
let office: TestOffice;
beforeAll(async () => void (server = await startTestServer({ today: '2026-09-15' })));
afterAll(() => server.close());
beforeEach(async () => void (office = await openOffice(server)));

type Query = EndpointInput<typeof importsApi.run>['query'];
const run = (bytes: string | Uint8Array, query?: Query) =>
  office.admin.call(importsApi.run, { file: { name: 'liste', bytes }, query });
const refusal = (bytes: string | Uint8Array) =>
  office.admin.refusal(importsApi.run, { file: { name: 'liste.xlsx', bytes } });
const problemsOf = async (bytes: string | Uint8Array, query?: Query) =>
  (await run(bytes, query)).problems.map(({ row, column, code }) => `${row} ${column} ${code}`);
const contracts = async () => (await office.admin.call(contractsApi.list, { query: { limit: 500 } })).items;
const apprentices = async () => (await office.admin.call(peopleApi.list, { query: { role: 'apprentice' } })).items;
const tableOf = (...rows: Row[]) => [Object.keys(rows[0]), ...rows.map(Object.values)];

function edited(workbook: Uint8Array, part: string, edit: (xml: string) => string): Uint8Array {
  const parts = unzipSync(workbook);
  return zipSync({ ...parts, [part]: strToU8(edit(strFromU8(parts[part]))) }, { level: 1 });
}
const firstSheet = 'xl/worksheets/sheet1.xml';

test('a dry run saves nothing, an import saves all, and the same file again adds nothing', async () => {
  const file = await workbookOf({ Lærlinger: messyList(60, 2025), Notater: [['Husk'], ['Kaffe']] });
  const created = { companies: 12, apprentices: 60, contracts: 60 };
  expect(await run(file, { dryRun: true })).toMatchObject({ created, problems: [], headerRow: 3, sheet: 'Lærlinger' });
  expect(await contracts()).toEqual([]);

  expect(await run(file)).toMatchObject({ created, problems: [] });
  const saved = await contracts();
  expect(saved).toHaveLength(60);
  for (const contract of saved) {
    expect(contract).toMatchObject({
      status: 'active',
      startDate: '2025-08-01',
      endDate: '2027-07-31',
      trialEndDate: '2026-01-31',
      positionPct: 80,
    });
  }
  expect(new Set(saved.map(({ trade }) => trade))).toEqual(
    new Set(['Tømrerfaget', 'Kokkfaget', 'Bilfaget, lette kjøretøy']),
  );
  expect(await office.evaluationsOf(saved[0])).toHaveLength(3);

  expect(await run(file)).toMatchObject({
    created: { companies: 0, apprentices: 0, contracts: 0 },
    problems: [],
    unchanged: 60,
  });
});

test.for<[string, (row: Row) => string | Uint8Array]>([
  ['commas', (row) => csvOf([row], ',')],
  ['tabs in UTF-16', (row) => Buffer.from(`\ufeff${csvOf([row], '\t')}`, 'utf16le')],
  ['a byte-order mark', (row) => `\ufeff${csvOf([row])}`],
  ['Windows-1252', (row) => Buffer.from(csvOf([row]), 'latin1')],
  ['a title and empty rows', (row) => `Lærlinger, høst, vest\n\n;;;\n${csvOf([row])}\n;;;\n`],
  [
    'spaces in numbers',
    (row) => csvOf([{ ...row, Telefon: '912 34 567', Stillingsprosent: '80,00 %', Startdato: '1.8.25' }]),
  ],
])('a file with %s reads as a clean one', async ([, save]) => {
  expect((await run(save(newRow()))).problems).toEqual([]);
  expect(await apprentices()).toMatchObject([{ name: 'Åse Ødegård', birthDate: '2007-04-12', phone: '91234567' }]);
  expect(await contracts()).toMatchObject([
    { companyName: 'Bø Bygg AS', trade: 'Tømrerfaget', startDate: '2025-08-01', positionPct: 80 },
  ]);
});

test('the optional columns are saved', async () => {
  const extras = {
    Prøvetid: '3 mnd',
    Godskriving: '1 år',
    Tilskuddsordning: 'basis 2',
    Fylke: 'Vestland',
    Kontaktperson: 'Geir',
    'Kontakt e-post': 'Geir@Bygg.no',
  };
  await run(csvOf([newRow(extras)]));
  expect(await contracts()).toMatchObject([
    { trialEndDate: '2025-10-31', priorCreditMonths: 12, scheme: 'Basis II', county: 'Vestland' },
  ]);
  expect((await office.admin.call(companiesApi.list)).items).toMatchObject([
    { contactName: 'Geir', contactEmail: 'geir@bygg.no' },
  ]);
});

test('every problem is listed by the row that the spreadsheet shows, and nothing is saved', async () => {
  const rows = [
    newRow({ Merknad: '"to\nlinjer"' }),
    newRow({ Organisasjonsnummer: '123456789', Stillingsprosent: '40' }),
    newRow({ Startdato: '1/2/2026', Navn: '' }),
    newRow({ Sluttdato: '01.01.2025', 'E-post': office.admin.email }),
    { Navn: 'Sum: 4' },
    newRow({ Merknad: 'for; mange' }),
  ];
  const file = `Tittel\n\n${csvOf(rows)}`;
  expect(await problemsOf(file)).toEqual([
    '5 Organisasjonsnummer invalid_org_number',
    '5 Stillingsprosent out_of_range',
    '6 Navn required',
    '6 Startdato import_ambiguous_date',
    '7 Sluttdato end_not_after_start',
    '7 E-post email_taken',
    '8 Navn import_not_a_contract',
    '9  import_row_too_long',
  ]);
  expect((await run(file)).problems[0].message).toBe('Invalid organisation number.');
  expect([await contracts(), await apprentices()]).toEqual([[], []]);
});

test('rows that disagree with each other are reported, and a repeated row counts once', async () => {
  const row = newRow();
  expect(await run(csvOf([row, row]), { dryRun: true })).toMatchObject({ created: { contracts: 1 }, unchanged: 1 });
  const others = [
    { ...row, Stillingsprosent: '100' },
    { ...row, Startdato: '01.09.2025' },
    newRow({ Organisasjonsnummer: row.Organisasjonsnummer, Bedrift: 'Annen AS' }),
  ];
  expect(await problemsOf(csvOf([row, ...others]))).toEqual([
    '3 Stillingsprosent import_differs_from_row',
    '4 E-post import_second_contract',
    '5 Bedrift import_differs_from_row',
  ]);
});

test('a row that disagrees with what is stored is reported and not overwritten', async () => {
  const row = newRow();
  await run(csvOf([row]));
  const before = await contracts();
  expect(
    await problemsOf(csvOf([{ ...row, Navn: 'Åse Berg', Telefon: '+47 912 34 567', Sluttdato: '01.09.2027' }])),
  ).toEqual(['2 Navn import_differs_from_stored', '2 Sluttdato import_differs_from_stored']);
  expect(await problemsOf(csvOf([{ ...row, Startdato: '01.09.2025' }]))).toEqual([
    '2 E-post already_has_active_contract',
  ]);
  expect(await contracts()).toEqual(before);
});

test('an ended contract does not come back, even when its company is deleted', async () => {
  const file = csvOf([newRow()]);
  await run(file);
  const [{ id, companyId }] = await contracts();
  await office.admin.call(contractsApi.cancel, { id, body: { reason: 'Flyttet' } });
  await office.admin.call(companiesApi.remove, { id: companyId });
  expect(await run(file)).toMatchObject({ created: { companies: 0, contracts: 0 }, problems: [] });
});

test("another office's address is reported as taken and no more", async () => {
  const stranger = await (await openOffice(server)).addApprentice('Hemmelig Navn');
  const report = await run(csvOf([newRow({ 'E-post': stranger.email })]));
  expect(report.problems).toMatchObject([{ row: 2, code: 'email_taken' }]);
  expect(JSON.stringify(report)).not.toContain('Hemmelig');
});

test('a heading that stands twice or is missing is reported, and can be corrected', async () => {
  const file = csvOf([newRow({ Epost: 'sjef@bygg.no' })]).replace('Lærefag', 'Yrke');
  expect(await problemsOf(file)).toEqual(['1 Epost import_column_twice', '1 Lærefag import_column_missing']);
  expect(await problemsOf(file, { columns: 'E:trade,K:contactEmail' })).toEqual([]);
});

test('dates with slashes follow the order that the file shows, or the one chosen', async () => {
  await run(csvOf([newRow({ Navn: 'A', Startdato: '1/2/2026', Sluttdato: '31/1/2028' })]));
  await run(csvOf([newRow({ Navn: 'B', Startdato: '1/2/2026' })]), { dateOrder: 'month-first' });
  expect(await contracts()).toMatchObject([{ startDate: '2026-02-01' }, { startDate: '2026-01-02' }]);
  const mixed = csvOf([newRow({ Fødselsdato: '4/25/2007', Startdato: '1/2/2026', Sluttdato: '31/1/2028' })]);
  expect(await problemsOf(mixed)).toEqual(['2 Startdato import_ambiguous_date']);
});

test('the two dates skip earlier work, and the dry run says how much', async () => {
  await office.admin.call(grantRatesApi.create, { body: { validFrom: '2025-01-01', monthlyAmountNok: '10000' } });
  const file = csvOf([newRow()]);
  const dates = { evaluationsHandledUntil: '2026-02-01', grantsClaimedUntil: '2025-12-31' };
  expect(await run(file, { dryRun: true })).toMatchObject({
    evaluations: { skipped: 0, pastDue: 2 },
    skippedGrants: { periods: 0 },
  });
  expect(await run(file, { ...dates, dryRun: true })).toMatchObject({
    evaluations: { skipped: 1, pastDue: 1 },
    skippedGrants: { periods: 5, amountNok: '40000.00', firstMonth: '2025-08', lastMonth: '2025-12' },
  });
  await run(file, dates);
  const [contract] = await contracts();
  expect((await office.evaluationsOf(contract)).map(({ periodNo }) => periodNo)).toEqual([2, 3, 4]);
  const periods = await office.admin.call(grantPeriodsApi.list, { query: { contractId: contract.id } });
  expect([periods.items.length, periods.items[0].periodStart]).toEqual([20, '2026-01-01']);

  const move = { field: 'grantsClaimedUntil', from: '2025-12-31' } as const;
  const later = await office.admin.refusal(importsApi.moveHandoverDate, { body: { ...move, to: '2026-01-31' } });
  expect(later.code).toBe('only_earlier');
  await office.admin.call(importsApi.moveHandoverDate, { body: { ...move, to: '2025-09-30' } });
  await office.admin.call(importsApi.moveHandoverDate, {
    body: { field: 'evaluationsHandledUntil', from: '2026-02-01', to: null },
  });
  expect((await office.admin.call(importsApi.handoverDates)).items).toEqual([
    { field: move.field, date: '2025-09-30', contracts: 1 },
  ]);
  expect((await office.admin.call(grantPeriodsApi.list, { query: { contractId: contract.id } })).items).toHaveLength(
    23,
  );
  expect(await office.evaluationsOf(contract)).toHaveLength(4);
});

describe('a workbook', () => {
  test('with two lists asks which', async () => {
    const file = await workbookOf({ Vest: tableOf(newRow()), Øst: tableOf(newRow(), newRow()) });
    expect(await problemsOf(file)).toEqual(['1  import_several_sheets']);
    expect((await run(file, { sheet: 'Øst' })).created.contracts).toBe(2);
  });

  test.for(['1', 'true'])('with date1904="%s" counts its dates from 1904', async (flag) => {
    const [headings, cells] = tableOf(newRow());
    cells[7] = { type: Date, value: new Date('2021-07-31'), format: 'dd.mm.yyyy' };
    const file = edited(await workbookOf({ Ark: [headings, cells] }), 'xl/workbook.xml', (xml) =>
      xml.replace(/<workbookPr[^>]*>/, '').replace('<sheets>', `<workbookPr date1904="${flag}"/><sheets>`),
    );
    await run(file);
    expect(await contracts()).toMatchObject([{ startDate: '2025-08-01' }]);
  });

  test("with a formula's error does not read it as an empty cell", async () => {
    const file = edited(await workbookOf({ Ark: tableOf(newRow({ Tilskuddsordning: 'x' })) }), firstSheet, (xml) =>
      xml.replace(/<c [^>]*?r="K2".*?<\/c>|<c r="K2".*?<\/c>/, '<c r="K2" t="e"><v>#N/A</v></c>'),
    );
    expect(await problemsOf(file)).toEqual(['2 Tilskuddsordning import_formula_error']);
  });

  test.for([
    ['unpacks to far more', () => ' '.repeat(45_000_000)],
    ['has a value in its farthest corner', () => '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ] as const)('that %s is refused', async ([, padding]) => {
    const file = edited(await workbookOf({ Ark: tableOf(newRow()) }), firstSheet, (xml) =>
      xml.replace('</sheetData>', `${padding()}</sheetData>`),
    );
    expect(await refusal(file)).toMatchObject({ status: 413, code: 'import_too_large' });
  });
});

test('a file that is too long, empty, cut short or of another type is refused', async () => {
  const row = newRow();
  expect(await refusal(csvOf(Array.from({ length: 10_001 }, () => row)))).toMatchObject({
    status: 413,
    code: 'import_too_many_rows',
  });
  expect(await refusal('')).toMatchObject({ code: 'import_empty' });
  expect(await refusal('%PDF-1.4\n text')).toMatchObject({ status: 415 });
  expect(await refusal(csvOf([newRow({ Navn: '"Åse' }), row]))).toMatchObject({
    code: 'import_open_quote',
    params: { row: 2 },
  });
  expect((await refusal((await workbookOf({ Ark: tableOf(row) })).subarray(0, 900))).code).toMatch(
    /unreadable|wrong_type/,
  );
});

test("the template's headings are all understood", async () => {
  const template = await office.admin.call(importsApi.template);
  const { columns, problems } = await run(template);
  expect(columns.filter(({ readAs }) => readAs)).toHaveLength(16);
  expect(problems).toMatchObject([{ code: 'import_no_rows' }]);
});

test('only an administrator imports or invites', async () => {
  const contact = await office.addContact(await office.addCompany());
  for (const endpoint of Object.values(importsApi)) expect((await contact.send(endpoint)).status).toBe(403);
});
