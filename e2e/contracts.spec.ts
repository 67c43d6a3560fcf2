import { readFile } from 'node:fs/promises';
import {
  addDays,
  addMonths,
  contractsApi,
  evaluationsApi,
  formatDate,
  grantRatesApi,
  todayInOslo,
} from '@laeretid/domain';
import type { Page } from '@playwright/test';
import { blankPicture, expect, fillAndSubmit, newOrgNumber, sheetsOf, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, label: string) => page.getByRole('textbox', { name: label, exact: true });

async function confirm(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('acceptance 2: evaluation schedule', async ({ office, openAs }) => {
  const [company, apprentice] = [await office.addCompany(), await office.addApprentice()];
  const page = await openAs(office.admin, `/contracts/new?apprenticeId=${apprentice.id}&companyId=${company.id}`);
  await expect(page.getByText('Emma Solberg')).toBeVisible();
  await field(page, 'Start date').fill('01.08.2025');
  await expect(field(page, 'End date')).toHaveValue('31.07.2027');
  await expect(field(page, 'Trial period ends')).toHaveValue('31.01.2026');
  await field(page, 'End date').fill('01.08.2027');
  await button(page, 'Activate').click();
  await expect(page.getByText('4 evaluations will be made')).toBeVisible();
  await confirm(page, 'Activate');

  await page.goto(`/apprentices/${apprentice.id}/evaluations`);
  for (const date of ['01.02.2026', '01.08.2026', '01.02.2027', '01.08.2027']) {
    await expect(page.getByText(date).first()).toBeVisible();
  }
  await expect(page.getByText('Scheduled', { exact: true })).toHaveCount(4);
});

test('acceptance 3: one active contract', async ({ office, openAs }) => {
  const { company, apprentice } = await office.addApprenticeship();
  const page = await openAs(office.admin, `/contracts/new?apprenticeId=${apprentice.id}&companyId=${company.id}`);
  await expect(page.getByText('Emma Solberg')).toBeVisible();
  await field(page, 'Start date').fill('01.09.2025');
  await button(page, 'Activate').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Activate', exact: true }).click();
  await expect(page.getByText('Apprentice already has an active contract.')).toBeVisible();
  await confirm(page, 'Cancel');
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();

  await button(page, 'Delete draft').click();
  await confirm(page, 'Delete draft');
  await expect(page).toHaveURL(/apprentices/);
  expect((await office.admin.call(contractsApi.list)).items).toMatchObject([{ status: 'active' }]);
});

test('one apprentice goes from activation, through leave and a new company, to completion', async ({
  office,
  openAs,
}) => {
  const today = todayInOslo();
  const startDate = addMonths(today, -8);
  const endDate = addMonths(startDate, 24);
  const [company, apprentice] = [await office.addCompany(), await office.addApprentice()];
  const contact = await office.addContact(company);
  await office.addCompany('Nordlys Tre AS');
  const contract = await office.addDraft(company, apprentice, { startDate, endDate });
  const page = await openAs(office.admin, `/apprentices/${apprentice.id}`);

  await button(page, 'Activate').click();
  await confirm(page, 'Activate');

  const { id } = await fillAndSubmit(contact, (await office.evaluationsOf(contract))[0]);
  await page.goto(`/evaluations/${id}`);
  await button(page, 'Reopen').click();
  await confirm(page, 'Reopen');
  await fillAndSubmit(contact, await contact.call(evaluationsApi.get, { id }));

  await page.goto(`/contracts/${contract.id}`);
  await button(page, 'Suspend').click();
  await field(page, 'First day away').fill(formatDate(addDays(today, -40)));
  await confirm(page, 'Suspend');
  await button(page, 'Resume').click();
  await field(page, 'First day back').fill(formatDate(addDays(today, -10)));
  await page.getByRole('checkbox', { name: /Extend the contract/ }).click();
  await expect(page.getByText(`to ${formatDate(addDays(endDate, 30))}.`)).toBeVisible();
  await confirm(page, 'Resume');

  await page.getByRole('link', { name: 'Edit contract' }).click();
  await field(page, 'End date').fill(formatDate(addMonths(startDate, 30)));
  await expect(page.getByText('1 evaluation will be made')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Change company').click();
  await page.getByRole('button', { name: /New company/ }).click();
  await page.getByText('Nordlys Tre AS').click();
  await field(page, 'Last day at the old company').fill(formatDate(addDays(today, -5)));
  await expect(page.getByText(/The next contract, at Nordlys Tre AS/)).toBeVisible();
  await confirm(page, 'Change company');
  await expect(page.getByText('All contracts')).toBeVisible();

  await button(page, 'Complete').click();
  await expect(page.getByText('3 evaluations are not submitted')).toBeVisible();
  await confirm(page, 'Complete');

  expect((await apprentice.call(contractsApi.list)).items).toMatchObject([
    { status: 'cancelled', lastDay: addDays(today, -5) },
    { status: 'completed', startDate: addDays(today, -4), companyName: 'Nordlys Tre AS' },
  ]);
  expect(await office.evaluationsOf(contract)).toMatchObject([{ id, status: 'submitted' }]);
});

test('a new office adds the apprentice and the company from the contract form', async ({ office, openAs }) => {
  const page = await openAs(office.admin, '/contracts/new', { width: 390 });
  await field(page, 'Start date').fill(formatDate(addMonths(todayInOslo(), -22)));
  await button(page, 'Add apprentice').click();
  await field(page, 'Name').fill('Emma Solberg');
  await field(page, 'E-mail').fill('emma@example.no');
  await page.getByRole('dialog').getByLabel('Trade').selectOption('Kokkfaget');
  await button(page, 'Invite').click();
  await confirm(page, 'Done');
  await button(page, 'Add company').click();
  await field(page, 'Name').fill('Fjord Mat AS');
  await field(page, 'Organisation number').fill(newOrgNumber());
  await confirm(page, 'Save');
  await button(page, 'Save draft').click();

  await page.getByRole('link', { name: 'Edit contract' }).click();
  await button(page, 'Activate').click();
  await expect(page.getByRole('dialog')).toContainText('Emma Solberg at Fjord Mat AS');
  const [{ id, updatedAt }] = (await office.admin.call(contractsApi.list)).items;
  await office.admin.call(contractsApi.update, { id, body: { updatedAt, positionPct: 50 } });
  await page.getByRole('dialog').getByRole('button', { name: 'Activate' }).click();
  await expect(page.getByText('Changed by someone else — reload')).toBeVisible();
  await button(page, 'Reload').click();
  await expect(button(page, 'Reload')).toHaveCount(0);
  await confirm(page, 'Activate');

  await button(page, 'Mark as registered').click();
  await expect(button(page, 'Mark as registered')).toHaveCount(0);
  expect(await office.admin.call(contractsApi.get, { id })).toMatchObject({
    status: 'active',
    trade: 'Kokkfaget',
    tradeTestRegisteredOn: todayInOslo(),
  });
});

test('a running contract shows what it skips, and a new percentage asks from when', async ({ office, openAs }) => {
  await office.admin.call(grantRatesApi.create, { body: { validFrom: '2025-01-01', monthlyAmountNok: '10000' } });
  const { id } = await office.addDraft(await office.addCompany(), await office.addApprentice());
  const page = await openAs(office.admin, `/contracts/${id}/edit`);
  await field(page, 'Evaluations handled until').fill('30.06.2026');
  await field(page, 'Grants claimed until').fill('31.12.2025');
  await expect(page.getByText('1 evaluation is skipped: 01.02.2026')).toBeVisible();
  await expect(page.getByText(/50\s000,00/)).toBeVisible();
  await button(page, 'Activate').click();
  await expect(page.getByText('3 evaluations will be made')).toBeVisible();
  await confirm(page, 'Activate');

  await page.getByRole('link', { name: 'Edit contract' }).click();
  await field(page, 'Percentage position').fill('80');
  await page.getByRole('radio', { name: /From a month/ }).click();
  await page.getByLabel('First month').selectOption('2026-03-01');
  await expect(page.getByText('What saving will change')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText(/80 % from March 2026/)).toBeVisible();
});

test('a scan is attached and opened, the list is exported, and the company goes once its contract is cancelled', async ({
  office,
  openAs,
}) => {
  const { contract, company, contact } = await office.addApprenticeship();
  const page = await openAs(office.admin, `/contracts/${contract.id}/edit`);
  const buffer = await blankPicture(60, 80).png().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (await chooser).setFiles({ name: 'kontrakt.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove the attachment')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/edit/);

  const phone = await openAs(contact, `/contracts/${contract.id}`, { width: 390 });
  await phone.getByRole('button', { name: /^Open / }).click();
  await expect(phone.getByRole('dialog').locator('img[src^="blob:"], img[src^="data:"]')).toBeAttached();

  await page.goto('/contracts?status=active');
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const [sheet] = await sheetsOf(await readFile(await (await download).path()));
  expect(sheet.data[1]).toContain('Emma Solberg');

  await page.goto(`/contracts/${contract.id}`);
  await button(page, 'Cancel contract').click();
  await page
    .getByRole('dialog')
    .getByRole('textbox', { name: /^Reason/ })
    .fill('Flytter.');
  await confirm(page, 'Cancel contract');
  await expect(page.getByText('Flytter.').first()).toBeVisible();

  await page.goto(`/people/${contact.id}`);
  await button(page, 'Deactivate').click();
  await confirm(page, 'Deactivate');
  await button(page, 'Reactivate').click();
  await expect(button(page, 'Deactivate')).toBeVisible();

  await page.goto(`/companies/${company.id}`);
  await page.getByRole('button', { name: /^Delete/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(page.getByText('No companies yet')).toBeVisible();
});
