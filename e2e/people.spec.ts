import { addDays, addMonths, contractsApi, noticesApi, peopleApi, todayInOslo } from '@laeretid/domain';
import type { Page } from '@playwright/test';
import { issueSetupLink } from '../apps/server/src/accounts/setup';
import { expect, expectAccessible, fillAndSubmit, password, signIn, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const shownLink = (page: Page) => page.getByText(/^http\S+\/(invite|reset)\//).innerText();

function runningTerms() {
  const startDate = addDays(addMonths(todayInOslo(), -6), 10);
  return { startDate, endDate: addMonths(startDate, 24) };
}

test('acceptance 1: organisation number validation', async ({ office, openAs }) => {
  const page = await openAs(office.admin, '/companies');
  await button(page, 'Add company').click();
  await page.getByLabel('Name', { exact: true }).fill('Fjord Bygg AS');
  const number = page.getByLabel('Organisation number', { exact: true });
  await number.fill('123456789');
  await button(page, 'Save').click();
  await expect(page.getByText('Invalid organisation number.')).toBeVisible();
  await expectAccessible(page);

  await number.fill('987 008 644');
  await button(page, 'Save').click();
  await expect(page.getByRole('link', { name: /Fjord Bygg AS/ })).toContainText('987 008 644');
});

test('from the set-up link to a contact and an apprentice who are signed in', async ({ server, openDevice }) => {
  const admin = await openDevice();
  await admin.goto((await issueSetupLink(server.services)) ?? '');
  await admin.getByLabel('Office name').fill('Kontoret i Vest');
  await admin.getByLabel('Organisation number').fill('987008644');
  await admin.getByLabel('Your name').fill('Kari Nordvik');
  await admin.getByLabel('E-mail').fill('kari@example.no');
  await admin.getByLabel('New password').fill(password);
  await button(admin, 'Create office').click();
  await expect(admin.getByText('No apprentices yet')).toBeVisible();
  await expectAccessible(admin);

  await button(admin, 'Add company').click();
  await admin.getByLabel('Name', { exact: true }).fill('Fjord Bygg AS');
  await admin.getByLabel('Organisation number').fill('140000000');
  await admin.getByLabel('Contact person').fill('Geir Haugen');
  await admin.getByLabel('E-mail').fill('geir@example.no');
  await button(admin, 'Save').click();
  await button(admin, 'Invite contact').click();
  await expect(admin.getByLabel('E-mail')).toHaveValue('geir@example.no');
  await button(admin, 'Invite').click();
  await expect(admin.getByText(/^No e-mail goes out/)).toBeVisible();

  const contact = await openDevice({ width: 390 });
  await contact.goto(await shownLink(admin));
  await contact.getByLabel('New password').fill(password);
  await button(contact, 'Create account').click();
  await expect(contact.getByText('No apprentices yet')).toBeVisible();

  await admin.goto('/apprentices/new');
  await admin.getByLabel('Name', { exact: true }).fill('Emma Solberg');
  await admin.getByLabel('Birth date').fill('12.4.2007');
  await admin.getByLabel('E-mail').fill('emma@example.no');
  await admin.getByLabel('Trade').selectOption('Tømrerfaget');
  await button(admin, 'Save and invite').click();
  const code = await admin.getByText(/^(\w{4}-){3}\w{4}$/).innerText();
  await button(admin, 'Make the contract').click();
  await expect(admin).toHaveURL(/\/contracts\/new\?apprenticeId=/);

  const apprentice = await openDevice({ width: 390, language: 'nb' });
  await apprentice.goto('/invite');
  await apprentice.getByLabel('Invitasjonskode').fill(code.toLowerCase());
  await button(apprentice, 'Fortsett').click();
  await apprentice.getByLabel('Nytt passord').fill(password);
  await button(apprentice, 'Opprett konto').click();
  await expect(apprentice.getByText('Ingen lærekontrakt ennå')).toBeVisible();
});

test("a forgotten password is replaced with an administrator's link, and then changed", async ({
  office,
  openAs,
  openDevice,
}) => {
  const user = await office.addApprentice();
  const page = await openDevice({ width: 390 });
  await page.goto('/');
  await page.getByRole('link', { name: 'Forgotten password' }).click();
  await expect(page.getByText(/Ask an administrator/)).toBeVisible();

  const admin = await openAs(office.admin, `/people/${user.id}`);
  await button(admin, 'Link for a new password').click();
  await page.goto(await shownLink(admin));
  await page.getByLabel('New password').fill('fire helt andre ord');
  await button(page, 'Save and sign in').click();
  await expect(heading(page, 'Hello, Emma')).toBeVisible();

  await page.goto('/profile');
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('fire helt andre ord');
  await page.getByLabel('New password').fill('og enda fire nye ord');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Sign out').click();
  await signIn(page, user, 'og enda fire nye ord');
  await expect(heading(page, 'Hello, Emma')).toBeVisible();
});

test("a notice is counted and opens its record, and the profile's choices reach the server", async ({
  office,
  openAs,
}) => {
  const { contact, apprentice, contract } = await office.addApprenticeship(runningTerms());
  const [evaluation] = await office.evaluationsOf(contract);
  await fillAndSubmit(contact, evaluation);

  const page = await openAs(apprentice);
  await expect(heading(page, 'Evaluation 1 is ready')).toBeVisible();
  await expectAccessible(page);
  const notices = page.getByRole('navigation').getByRole('link', { name: 'Notices' });
  await expect(notices).toContainText('1');
  await notices.click();
  await page.getByRole('link', { name: 'An evaluation is ready to read' }).click();
  await expect(page).toHaveURL(`/evaluations/${evaluation.id}`);
  await expect(notices).not.toContainText('1');

  await page.goto('/profile');
  await page.getByRole('switch', { name: 'An evaluation is ready to read' }).click();
  await expect.poll(() => apprentice.call(noticesApi.settings)).toEqual({ muted: ['evaluation_submitted'] });
  const language = async () => (await office.admin.call(peopleApi.get, { id: apprentice.id })).language;
  await expect.poll(language).toBe('en');
  await page.getByRole('radio', { name: 'Norsk' }).click();
  await expect.poll(language).toBe('nb');
});

test("an apprentice's page offers each contract, and a former company keeps only the name", async ({
  office,
  openAs,
}) => {
  const { contact, apprentice, contract } = await office.addApprenticeship(runningTerms());
  const lastDay = addDays(todayInOslo(), -1);
  await office.admin.call(contractsApi.cancel, { id: contract.id, body: { reason: 'Flyttet', date: lastDay } });
  await office.addContract(await office.addCompany('Nord Tak AS'), apprentice, {
    ...runningTerms(),
    startDate: todayInOslo(),
  });

  const admin = await openAs(office.admin, `/apprentices/${apprentice.id}`);
  await expect(admin.getByText('Tømrerfaget · Nord Tak AS')).toBeVisible();
  await admin.getByLabel('Contract shown').selectOption(contract.id);
  await admin.getByRole('tab', { name: 'Details' }).click();
  await expect(admin.getByText(apprentice.email)).toBeVisible();
  await admin.reload();
  await expect(admin.getByText('Tømrerfaget · Fjord Bygg AS')).toBeVisible();
  await expectAccessible(admin);

  const former = await openAs(contact, `/apprentices/${apprentice.id}/details`, { width: 390 });
  await expect(heading(former, 'Emma Solberg')).toBeVisible();
  await expect(former.getByText('No contact details')).toBeVisible();
  await expect(former.getByRole('tab', { name: 'Grants' })).toBeHidden();
});

test("a trade added in the office's settings is offered for an apprentice", async ({ office, openAs }) => {
  const apprentice = await office.addApprentice();
  const page = await openAs(office.admin, '/settings');
  await page.getByLabel('The office’s own trades').fill('Murerfaget\n\nBlikkenslagerfaget\n');
  await button(page, 'Save').click();
  await expect(page.getByLabel('The office’s own trades')).toHaveValue('Blikkenslagerfaget\nMurerfaget');

  await page.goto(`/apprentices/${apprentice.id}/details`);
  await button(page, 'Edit').click();
  await page.getByLabel('Trade').selectOption('Murerfaget');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await office.admin.call(peopleApi.get, { id: apprentice.id })).trade).toBe('Murerfaget');
});
