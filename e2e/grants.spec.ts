import { contractsApi, grantRatesApi, halfYearOf, monthsAfter, todayInOslo, yearMonthOf } from '@laeretid/domain';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const inDialog = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true });

test('acceptance 7: grant amount', async ({ office, openAs }) => {
  const apprentice = await office.addApprentice();
  const draft = await office.addDraft(await office.addCompany(), apprentice, {
    startDate: '2025-09-16',
    positionPct: 80,
  });
  const page = await openAs(office.admin, '/grants/rates');
  await button(page, 'Add rate').click();
  await page.getByRole('textbox', { name: 'Valid from' }).fill('01.01.2025');
  await page.getByLabel('Monthly amount').fill('10 000,00');
  await inDialog(page, 'Show the effect').click();
  await expect(page.getByText('No grant period changes.')).toBeVisible();
  await inDialog(page, 'Save').click();
  await expect(page.getByText('kr 10 000,00 a month')).toBeVisible();

  await page.goto(`/contracts/${draft.id}`);
  await button(page, 'Activate').click();
  await expect(page.getByText('Effect on grants')).toBeVisible();
  await inDialog(page, 'Activate').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto(`/apprentices/${apprentice.id}/grants`);

  const first = page.getByRole('group', { name: 'September 2025' });
  await expect(first).toContainText('kr 4 000,00');
  await expect(first).toContainText('10 000,00 × 80 % × 15/30 = 4 000,00');
  await first.getByRole('button', { name: 'Mark claimed' }).click();
  await inDialog(page, 'Mark claimed').click();
  await first.getByRole('button', { name: 'Mark paid' }).click();
  await inDialog(page, 'Mark paid').click();
  await expect(first).toContainText('Received kr 4 000,00');
  await expectAccessible(page);
});

test('a half-year is claimed in three presses from Home, reconciled, settled and shared', async ({
  office,
  openAs,
}) => {
  const { admin } = office;
  const { from, to } = halfYearOf(monthsAfter(yearMonthOf(todayInOslo()), -6));
  const terms = { startDate: `${from}-01`, endDate: `${monthsAfter(from, 24)}-01` };
  await admin.call(grantRatesApi.create, { body: { validFrom: terms.startDate, monthlyAmountNok: '10000' } });
  await office.addApprenticeship(terms);
  const { contract } = await office.addApprenticeship(terms, { apprentice: 'Ola Dahl', company: 'Vest Rør AS' });
  await office.addApprenticeship({ ...terms, scheme: 'Basis II' }, { apprentice: 'Åse Lie' });
  const page = await openAs(admin);

  await page.getByRole('link', { name: /awaiting claim/ }).click();
  await expect(page.getByText('6 periods have no rate and are left out of this claim.')).toBeVisible();
  await expect(button(page, /^Åse Lie/)).toContainText('No rate set');
  await expectAccessible(page);
  await button(page, /^Claim kr\s120\s000,00/).click();
  await inDialog(page, 'Record the claim').click();
  await expect(page.getByRole('heading', { name: 'Claim 1' })).toBeVisible();

  await button(page, /^Emma Solberg/).click();
  await button(page, /^Mark paid:/)
    .first()
    .click();
  await page.getByLabel('Amount received').fill('9 500');
  await inDialog(page, 'Mark paid').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, /^Reject:/)
    .first()
    .click();
  await inDialog(page, 'Reject').click();
  await expect(page.getByText('Fill in this field.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Mangler vedlegg');
  await inDialog(page, 'Reject').click();
  await button(page, 'Mark claim paid').click();
  await inDialog(page, 'Mark paid').click();
  await expect(page.getByText('Reconciled')).toBeVisible();
  await expect(button(page, /^Emma Solberg/)).toContainText('Difference −10 500,00');
  const download = page.waitForEvent('download');
  await button(page, /^Spreadsheet/).click();
  expect((await download).suggestedFilename()).toMatch(/^Grant claim 1 .*\.xlsx$/);

  await admin.call(contractsApi.suspend, { id: contract.id, body: { date: `${to}-01` } });
  await page.goto('/grants/to-settle');
  await expect(page.getByText('To settle: −10 000,00')).toBeVisible();
  await button(page, /^Mark settled:/).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Trukket i neste krav');
  await inDialog(page, 'Mark settled').click();
  await expect(page.getByText('Nothing to settle')).toBeVisible();

  await page.getByRole('tab', { name: 'Company share' }).click();
  await button(page, 'Set share').click();
  await page.getByRole('textbox', { name: 'Valid from' }).fill(terms.startDate);
  await page.getByLabel("The company's share").fill('60');
  await inDialog(page, 'Save').click();
  await page.getByRole('tab', { name: 'Statements' }).click();
  await expect(page.getByText('Company kr 36 000,00 · office kr 24 000,00')).toBeVisible();

  await page.goto(`/grants?year=${from.slice(0, 4)}`);
  await expect(page.getByRole('img', { name: /^Bar chart/ })).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('link', { name: /^(January|July) / })
    .nth(from.endsWith('01') ? 0 : 1)
    .click();
  await expect(page.getByRole('group', { name: /^Emma Solberg/ })).toContainText('Received kr 9 500,00');
});
