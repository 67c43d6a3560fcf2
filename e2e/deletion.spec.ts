import { readFile } from 'node:fs/promises';
import { addDays, contractsApi, deletionApi, todayInOslo } from '@laeretid/domain';
import { unzipSync } from 'fflate';
import { expect, expectAccessible, signIn, test } from './support';

const running = { startDate: addDays(todayInOslo(), -30), endDate: addDays(todayInOslo(), 700) };

test('acceptance 11: deletion', async ({ office, openAs }) => {
  const { apprentice, contract } = await office.addApprenticeship(running);
  const phone = await openAs(apprentice, '/profile', { width: 390 });
  await phone.getByRole('button', { name: 'Request deletion of my data' }).click();
  await expect(phone.getByRole('dialog').getByRole('button', { name: 'Download my data' })).toBeVisible();
  await phone.getByRole('button', { name: 'Send request' }).click();
  await expect(phone.getByText('Your deletion request is pending')).toBeVisible();

  const desk = await openAs(office.admin, '/deletion-requests');
  await expect(desk.getByText(/\d+ days left/)).toBeVisible();
  await desk.getByRole('link', { name: 'Approve: Emma Solberg' }).click();
  await expect(desk.getByText('A contract with Fjord Bygg AS is still running')).toBeVisible();
  await expectAccessible(desk);
  await desk.getByRole('button', { name: 'Approve and erase' }).click();
  await expect(desk.getByText('Tick the box to confirm.')).toBeVisible();
  await desk.getByRole('checkbox', { name: /^I understand/ }).click();
  await desk.getByRole('button', { name: 'Approve and erase' }).click();
  await expect(desk.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await expect(desk.getByRole('heading', { name: 'Deleted user' })).toBeVisible();

  await desk.goto('/apprentices');
  await expect(desk.getByRole('link', { name: /Deleted user.*Fjord Bygg AS/ })).toBeVisible();
  expect((await office.admin.call(contractsApi.get, { id: contract.id })).status).toBe('active');
  await expect(desk.getByText('Emma Solberg')).toHaveCount(0);

  await phone.reload();
  await signIn(phone, apprentice);
  await expect(phone.getByText('Wrong e-mail or password.')).toBeVisible();
});

test('a declined request shows its reason and the right to complain, and a new one can be withdrawn', async ({
  office,
  openAs,
}) => {
  const apprentice = await office.addApprentice();
  await apprentice.call(deletionApi.create, { body: {} });
  const desk = await openAs(office.admin, '/deletion-requests');
  await desk.getByRole('button', { name: 'Decline: Emma Solberg' }).click();
  await desk.getByRole('textbox', { name: 'Reason' }).fill('A complaint is still open.');
  await desk.getByRole('button', { name: 'Decline request' }).click();
  await expect(desk.getByText('In time')).toBeVisible();

  const phone = await openAs(apprentice, '/profile', { width: 390 });
  await expect(phone.getByText(/A complaint is still open[^]*Datatilsynet/)).toBeVisible();
  await phone.getByRole('button', { name: 'Request deletion of my data' }).click();
  await phone.getByRole('button', { name: 'Send request' }).click();
  await phone.getByRole('button', { name: 'Withdraw request' }).click();
  await phone.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await expect(phone.getByRole('button', { name: 'Request deletion of my data' })).toBeVisible();
});

test('a person downloads their data and reads the privacy page', async ({ office, openAs }) => {
  const { apprentice } = await office.addApprenticeship(running);
  const page = await openAs(apprentice, '/profile');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const entries = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(entries)).toEqual(['data.pdf', 'data.json']);
  expect(Buffer.from(entries['data.json']!).toString()).toContain('Fjord Bygg AS');

  await page.getByRole('link', { name: 'Privacy' }).click();
  await expect(page.getByText('Follow-up notes')).toBeVisible();
  await expectAccessible(page);
});

test('an expired contract is purged behind its preview', async ({ office, openAs }) => {
  const { contract } = await office.addApprenticeship({ startDate: '2015-08-01', endDate: '2017-08-01' });
  await office.admin.call(contractsApi.complete, { id: contract.id, body: {} });
  const desk = await openAs(office.admin, '/deletion-requests/retention');
  await expect(desk.getByText('Kept until 31.12.2022')).toBeVisible();
  await desk.getByRole('checkbox', { name: 'Emma Solberg' }).click();
  await desk.getByRole('button', { name: 'Purge selected (1)' }).click();
  await expect(desk.getByRole('dialog').getByText('Grant periods')).toBeVisible();
  await desk.getByRole('checkbox', { name: /^I understand/ }).click();
  await desk.getByRole('button', { name: 'Purge', exact: true }).click();
  await expect(desk.getByText('Nothing to purge')).toHaveCount(2);
});
