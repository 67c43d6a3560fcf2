import { expect, onTestFinished, test } from 'vitest';
import { insertAll } from '../../src/database';
import { openOffice, startTestServer } from '../support';

const texts = [
  '',
  'null',
  '007',
  '{"a": [1]}',
  `O'Neill \\u0000 "på" \\`,
  'to\r\nlinjer\t',
  'Máret 🛠',
  'kuttet \ud83d',
];

test('rows that are stored together read back as those that are stored one by one', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { apprentice, contract } = await (await openOffice(server)).addApprenticeship();
  const { database } = server.services;
  const mails = (way: string) =>
    texts.map((body, index) => ({
      id: way + index,
      officeId: contract.officeId,
      personId: apprentice.id,
      subject: way,
      body,
      codePurpose: null,
      attempts: index,
      nextAttemptAt: '2999-01-01',
    }));

  await database.transaction(contract.officeId, async (db) => {
    await insertAll(db, 'outbox', mails('together'));
    for (const mail of mails('alone')) await insertAll(db, 'outbox', [mail]);
  });

  const stored = (way: string) =>
    database.reader
      .selectFrom('outbox')
      .select(['body', 'codePurpose', 'attempts'])
      .where('subject', '=', way)
      .orderBy('id')
      .execute();
  expect(await stored('together')).toHaveLength(texts.length);
  expect(await stored('together')).toEqual(await stored('alone'));
});
