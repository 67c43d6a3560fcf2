import { expect, test } from 'vitest';
import { pdfReply, spreadsheetReply } from '../src/documents';
import { sheetsOf, textOfPdf } from './support';

test('a PDF keeps Sami letters, flows long text and repeats the headings of a table on each page', async () => {
  const rows = Array.from({ length: 90 }, (_, index) => [`Rad ${index}`, '4 000,00']);
  const { name, bytes } = await pdfReply('Vurdering: Máret/Ánte', {
    title: 'Halvårsvurdering',
    language: 'nb',
    madeOn: '2026-02-01',
    blocks: [
      { facts: [['Lærling', 'Čáhppe Đuolljá Ŋuolla Ŧoavva']] },
      { heading: 'Oppsummering' },
      { text: `${'Arbeider nøyaktig og selvstendig. '.repeat(250)}Siste setning.` },
      {
        table: {
          columns: [{ heading: 'Navn' }, { heading: 'Beløp', align: 'right' }],
          rows,
          total: ['Sum', '360 000,00'],
        },
      },
    ],
  });
  const text = await textOfPdf(bytes);

  expect(name).toBe('Vurdering- Máret-Ánte.pdf');
  expect(text).toContain('Čáhppe Đuolljá Ŋuolla Ŧoavva');
  expect(text).toContain('Siste setning.');
  expect(text).toContain('Rad 89 4 000,00 Sum 360 000,00');
  expect(text.match(/Navn Beløp/g)?.length).toBeGreaterThan(2);
  expect(text).toMatch(/Side (\d) av \1/);
});

test('a spreadsheet has real dates and numbers, and text stays text', async () => {
  const { bytes } = await spreadsheetReply('Krav', [
    {
      name: 'Krav',
      columns: [{ heading: 'Navn' }, { heading: 'Dato', kind: 'date' }, { heading: 'Beløp', kind: 'money' }],
      rows: [
        ['=1+1 <b>&', '2026-03-29', '3277.90'],
        ['007', null, null],
      ],
    },
  ]);

  expect((await sheetsOf(bytes))[0].data).toEqual([
    ['Navn', 'Dato', 'Beløp'],
    ['=1+1 <b>&', new Date('2026-03-29T00:00:00Z'), 3277.9],
    ['007', null, null],
  ]);
});
