import { addDays, followUpApi, formatDate, todayInOslo } from '@laeretid/domain';
import { textsFor, writeNote } from '../apps/server/test/follow-up/support';
import { expect, expectAccessible, test } from './support';

const today = todayInOslo();
const terms = { startDate: addDays(today, -200), endDate: addDays(today, 500) };

test('acceptance 8: note visibility', async ({ office, openAs }) => {
  const { contact, apprentice, contract } = await office.addApprenticeship(terms);
  await writeNote(office.admin, contract, { date: today, text: 'Fin framgang med tak.', visibleToApprentice: true });

  const company = await openAs(contact, `/apprentices/${apprentice.id}/follow-up`, { width: 390 });
  await company.getByRole('button', { name: 'New note' }).click();
  await company.getByLabel('Text', { exact: true }).fill('Kommer ofte for sent.');
  await expect(company.getByRole('switch', { name: 'Visible to apprentice' })).not.toBeChecked();
  await expect(company.getByText('Seen by the office and the company, not by the apprentice.')).toBeVisible();
  await expectAccessible(company);
  await company.getByRole('button', { name: 'Save note' }).click();
  await expect(company.getByRole('article').first()).toContainText('Kommer ofte for sent.');

  const page = await openAs(apprentice, '/follow-up', { width: 390 });
  await expect(page.getByRole('article')).toHaveCount(1);
  await expect(page.getByRole('article')).toContainText('Fin framgang med tak.');

  await page.getByRole('button', { name: 'Write a comment' }).click();
  await page.getByLabel('Text', { exact: true }).fill('Jeg får lite opplæring.');
  await page.reload();
  await expect(page.getByText('Seen by the office and the apprentice, not by the company.')).toBeVisible();
  await page.getByRole('button', { name: 'Save note' }).click();
  await expect(page.getByRole('article')).toHaveCount(2);
  expect(await textsFor(office.admin)).toContain('Jeg får lite opplæring.');
  expect(await textsFor(contact)).not.toContain('Jeg får lite opplæring.');
});

test('a flagged apprentice gets a note with a next step, which the instructor ticks off', async ({
  office,
  openAs,
}) => {
  const { contact } = await office.addApprenticeship(terms);
  const page = await openAs(office.admin, '/follow-up');
  await expect(page.getByText('Flagged: 200 days')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: /Emma Solberg/ }).click();
  await page.getByRole('button', { name: 'New note' }).click();
  await page.getByLabel('Text', { exact: true }).fill('Mangler vernesko.');
  await page.getByRole('checkbox', { name: 'Set a next step' }).click();
  await page.getByLabel('What is to be done').fill('Bestille vernesko');
  await page.getByLabel('Due', { exact: true }).fill(formatDate(addDays(today, 7)));
  await page.getByLabel('Responsible').selectOption({ label: 'Emma Solberg (apprentice)' });
  await page.getByRole('button', { name: 'Save note' }).click();
  await expect(page.getByText('Choose someone who can see the note')).toBeVisible();
  await page.getByLabel('Responsible').selectOption({ label: 'Geir Haugen (company contact)' });
  await page.getByRole('button', { name: 'Save note' }).click();
  await expect(page.getByRole('article')).toContainText('Next step: Bestille vernesko');
  await page.goto('/follow-up');
  await expect(page.getByText(`Last contact ${formatDate(today)}`)).toBeVisible();

  const home = await openAs(contact, '/', { width: 390 });
  await home.getByRole('checkbox', { name: 'Mark as done: Bestille vernesko' }).click();
  await expect(home.getByText('Your next steps')).toBeHidden();
  expect((await office.admin.call(followUpApi.list)).items).toMatchObject([{ nextStep: { status: 'done' } }]);
});

test('a note is found across the office, corrected and withdrawn, and keeps its versions', async ({
  office,
  openAs,
}) => {
  const { contract } = await office.addApprenticeship(terms);
  await writeNote(office.admin, contract, { date: today, text: 'Øvde på stillas.' });
  await writeNote(office.admin, contract, { date: today, text: 'Ringte om ferie.' });
  const page = await openAs(office.admin, '/follow-up/notes');
  await page.getByRole('searchbox').fill('øvde');
  await expect(page.getByRole('link', { name: /Emma Solberg/ })).toHaveCount(1);
  await page.getByRole('link', { name: /stillas/ }).click();

  await page.getByRole('button', { name: 'Correct' }).click();
  await page.getByLabel('Text', { exact: true }).fill('Øvde på takstoler.');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('article')).toContainText('Øvde på takstoler.');
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByRole('article')).toContainText('Withdrawn');
  await page.getByRole('button', { name: 'Earlier versions' }).click();
  await expect(page.getByRole('dialog')).toContainText(/takstoler.*stillas/);
  await expectAccessible(page);
});

test('a note written without signal waits in the log and arrives once', async ({ office, openAs }) => {
  const { contact, apprentice } = await office.addApprenticeship(terms);
  const page = await openAs(contact, `/apprentices/${apprentice.id}/follow-up`, { width: 390 });
  await page.getByRole('button', { name: 'New note' }).click();
  await page.context().setOffline(true);
  await page.getByLabel('Text', { exact: true }).fill('Skrevet i kjelleren.');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await chooser).setFiles({ name: 'plan.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n') });
  await expect(page.getByText('plan.pdf')).toBeVisible();
  await page.getByRole('button', { name: 'Save note' }).click();
  await expect(page.getByRole('button', { name: 'New note' })).toBeVisible();
  await expect(page.getByText('Skrevet i kjelleren.')).toBeVisible();
  expect(await textsFor(contact)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByRole('article')).toContainText(/Skrevet i kjelleren.*plan\.pdf/);
  expect(await textsFor(contact)).toEqual(['Skrevet i kjelleren.']);
});
