import { readFile } from 'node:fs/promises';
import { contractsApi, grantRatesApi } from '@laeretid/domain';
import type { Page } from '@playwright/test';
import { messyList, workbookOf } from '../apps/server/test/imports/files';
import { expect, expectAccessible, test, textOfPdf } from './support';

async function chooseFile(page: Page, button: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name: 'Lærlinger.xlsx', mimeType: 'application/octet-stream', buffer });
}

test('an office imports a messy workbook of 300 rows, corrects two, and invites its people', async ({
  office,
  openAs,
}) => {
  const year = new Date().getFullYear() - 1;
  await office.admin.call(grantRatesApi.create, { body: { validFrom: `${year}-01-01`, monthlyAmountNok: '10000' } });
  const list = messyList(300, year);
  const flawed = list.map((row) => [...row]);
  flawed[16][7] = 123456789;
  flawed[199][8] = `1/8/${year}`;

  const page = await openAs(office.admin, '/import');
  await chooseFile(page, 'Choose a file', await workbookOf({ Lærlinger: flawed }));
  await expect(page.getByText('2 things to correct')).toBeVisible();
  await expect(page.getByText('Row 17, Org.nr.: 123456789')).toBeVisible();
  await expect(page.getByText('Invalid organisation number.')).toBeVisible();
  await expect(page.getByText(`Row 200, Startdato: 1/8/${year}`)).toBeVisible();
  await expect(page.getByText('L: Instruktør, N: Merknad')).toBeVisible();
  await page.getByRole('button', { name: 'Change', exact: true }).click();
  await page.getByLabel('L: Instruktør').selectOption({ label: 'Contact person' });
  await expectAccessible(page);

  await chooseFile(page, 'Choose the corrected file', await workbookOf({ Lærlinger: list }));
  await expect(page.getByText('No problems found. 300 contracts are ready.')).toBeVisible();
  await expect(page.getByLabel('Grants claimed until')).toHaveValue('');
  await page.getByLabel('Grants claimed until').fill(`31.12.${year}`);
  await expect(page.getByText(`Skips 1500 periods (August–December ${year})`)).toContainText('12 000 000,00');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import 300 contracts' }).click();
  await expect(page.getByText('The import is done')).toBeVisible({ timeout: 20_000 });
  const { items } = await office.admin.call(contractsApi.list, { query: { status: 'active', limit: 500 } });
  expect(items.map(({ grantsClaimedUntil }) => grantsClaimedUntil)).toEqual(Array(300).fill(`${year}-12-31`));

  await page.getByRole('link', { name: 'Invite several' }).click();
  await expect(page.getByText('All (360 of 360 chosen)')).toBeVisible();
  await page.getByRole('checkbox').nth(1).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Make a sheet of codes' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', { name: 'Make a sheet of codes' }).click();
  const sheet = await textOfPdf(await readFile(await (await download).path()));
  expect(new Set(sheet.match(/[A-Z\d]{4}(-[A-Z\d]{4}){3}/g)).size).toBe(359);
  expect(sheet).toContain('Geir Haugen');
  await expect(page.getByText('All (0 of 1 chosen)')).toBeVisible();

  await page.goto('/import');
  await page.getByRole('button', { name: /^Move earlier/ }).click();
  await page.getByRole('dialog').getByLabel('Grants claimed until').fill(`31.10.${year}`);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(`Grants claimed until 31.10.${year}`)).toBeVisible({ timeout: 20_000 });
});
