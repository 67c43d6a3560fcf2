import { officesApi, starterTrades } from '@laeretid/domain';
import { beforeEach, expect, test } from 'vitest';
import { type TestOffice } from '../support';
import { useOffices } from './support';

const open = useOffices('2026-01-20');
let office: TestOffice;

beforeEach(async () => {
  office = await open();
});

test("the office's own trades join the starter list, each once", async () => {
  const { updatedAt } = await office.admin.call(officesApi.get);
  const ownTrades = [' Murerfaget ', 'murerfaget', 'kokkfaget'];
  const saved = await office.admin.call(officesApi.update, {
    body: { updatedAt, ownTrades, followUpIntervalDays: '60' },
  });
  expect(saved).toMatchObject({ name: 'Opplæringskontoret i Vest', followUpIntervalDays: 60, retentionYears: 5 });
  expect(saved.trades.toSorted()).toEqual([...starterTrades, 'Murerfaget'].sort());
  expect((await (await open()).admin.call(officesApi.get)).ownTrades).toEqual([]);
});

test('a value out of range, a stale edit and another role change nothing', async () => {
  const { updatedAt: stale } = await office.admin.call(officesApi.get);
  const saved = await office.admin.call(officesApi.update, { body: { updatedAt: stale, name: 'Kontoret' } });
  const { updatedAt } = saved;
  const apprentice = await office.addApprentice();
  expect(
    (await office.admin.refusal(officesApi.update, { body: { updatedAt, retentionYears: 0 } })).fields,
  ).toHaveProperty('retentionYears');
  expect((await office.admin.refusal(officesApi.update, { body: { updatedAt: stale, name: 'X' } })).status).toBe(409);
  expect((await apprentice.refusal(officesApi.update, { body: { updatedAt, name: 'X' } })).status).toBe(403);
  expect(await apprentice.call(officesApi.get)).toEqual(saved);
});
