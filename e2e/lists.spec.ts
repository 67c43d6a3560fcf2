import { deletionApi } from '@laeretid/domain';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

test('Back returns to the same place in a long list, and the menu starts it from the top', async ({
  office,
  openAs,
}) => {
  for (let count = 0; count < 20; count++) await office.addApprenticeship();
  const page = await openAs(office.admin, '/contracts', { width: 390 });
  const rows = page.getByRole('main').getByRole('link', { name: /Active/ });
  const title = page.getByRole('heading', { name: 'Contracts' });
  await rows.nth(2).hover();
  await page.mouse.wheel(0, 900);
  await expect(title).not.toBeInViewport();
  const rowInTheMiddle = () =>
    page.evaluate<string | undefined>(`document.elementFromPoint(195, 400).closest('a')?.getAttribute('href')`);
  await expect.poll(rowInTheMiddle).toBeTruthy();
  const opened = page.locator(`a[href="${await rowInTheMiddle()}"]`);

  await opened.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(opened).toBeInViewport();
  await expect(title).not.toBeInViewport();

  await page.getByRole('link', { name: 'Home' }).click();
  await page.getByRole('navigation').getByRole('link', { name: 'Contracts' }).click();
  await expect(title).toBeInViewport();
});

const openFromMenu = async (page: Page, name: string) => {
  await page.getByRole('navigation').getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  await expect(page).toHaveTitle(`${name} · Læretid`);
};

test('a page that was left is out of reach and silent, and reads again when it is shown', async ({
  office,
  openAs,
}) => {
  await office.addApprenticeship();
  const page = await openAs(office.admin, '/contracts?q=Emma');
  const row = page.getByRole('link', { name: /Emma Solberg/ });
  await row.press('Enter');
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await page.goBack();
  await expect(row).toBeFocused();
  await expect(page.getByRole('searchbox')).toHaveValue('Emma');

  await openFromMenu(page, 'Contracts');
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await openFromMenu(page, 'Profile');
  await expect(row).toHaveCount(0);
  await page.keyboard.press('Tab');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await expectAccessible(page);

  await office.addApprenticeship();
  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await page.getByRole('textbox', { name: 'Name' }).fill('Anne Lie');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert').getByText('Saved')).toBeVisible();
  expect(asked).not.toContain('/api/contracts');

  await openFromMenu(page, 'Contracts');
  await expect(page.getByRole('link', { name: /Active/ })).toHaveCount(2);
});

/** The title and chosen tab of the page that a press brings into sight, and the URL at that moment. */
async function firstSight(page: Page, target: Locator) {
  await page.evaluate(`void (globalThis.sight = new Promise((resolve) => {
    const main = document.querySelector('main');
    new MutationObserver(() => {
      const text = (selector) => main.querySelector(':scope > :not([aria-hidden]) ' + selector)?.textContent;
      resolve({ title: text('h1'), tab: text('[aria-selected=true]'), url: location.pathname });
    }).observe(main, { subtree: true, attributeFilter: ['aria-hidden'] });
  }))`);
  await target.click();
  return page.evaluate('sight');
}

test('a page that was left is in sight, with its own tab, before the router has moved', async ({ office, openAs }) => {
  const { contract } = await office.addApprenticeship();
  const page = await openAs(office.admin, '/follow-up');
  await openFromMenu(page, 'Contracts');
  await page.getByRole('link', { name: /Emma Solberg/ }).click();

  expect(await firstSight(page, page.getByRole('button', { name: 'Back' }))).toEqual({
    title: 'Contracts',
    url: `/contracts/${contract.id}`,
  });
  await expect(page).toHaveURL('/contracts');

  expect(await firstSight(page, page.getByRole('navigation').getByRole('link', { name: 'Follow-up' }))).toEqual({
    title: 'Follow-up',
    tab: 'Apprentices',
    url: '/contracts',
  });
  await expect(page).toHaveURL('/follow-up');
  await page.goBack();
  await expect(page.getByRole('heading', { level: 1, name: 'Contracts' })).toBeVisible();
});

test('neither discarded text nor an open dialog comes back with a page', async ({ office, openAs }) => {
  const page = await openAs(office.admin, '/profile');
  const name = page.getByRole('textbox', { name: 'Name' });
  const saved = await name.inputValue();
  await name.fill('Half a na');
  await page.getByRole('navigation').getByRole('link', { name: 'Contracts' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/contracts');
  await openFromMenu(page, 'Profile');
  await expect(name).toHaveValue(saved);

  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goForward();
  await expect(name).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('no hidden page outlasts an erasure or the sign-in', async ({ office, openAs }) => {
  const { apprentice } = await office.addApprenticeship();
  const page = await openAs(office.admin, '/contracts');
  await expect(page.getByText('Emma Solberg')).toBeVisible();
  await openFromMenu(page, 'Companies');
  await expect(page.getByText('Emma Solberg')).toBeAttached();

  const { id } = await office.admin.call(deletionApi.create, { body: { personId: apprentice.id } });
  await office.admin.call(deletionApi.approve, { id, body: {} });
  await openFromMenu(page, 'Profile');
  await expect(page.getByText('Emma Solberg')).toHaveCount(0);

  await openFromMenu(page, 'Companies');
  await expect(page.getByText('Fjord Bygg AS')).toBeVisible();
  await openFromMenu(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Fjord Bygg AS')).toHaveCount(0);
});

test('a long list is not fetched again page by page', async ({ office, openAs }) => {
  for (let count = 0; count < 110; count++) await office.addCompany(`Bedrift ${1000 + count}`);
  const page = await openAs(office.admin, '/companies');
  const last = page.getByRole('link', { name: /Bedrift 1109/ });
  await page.getByRole('link', { name: /Bedrift 1002/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
  await last.click();
  await expect(page.getByRole('heading', { name: 'Bedrift 1109' })).toBeVisible();

  const asked: string[] = [];
  page.on(
    'request',
    (request) => new URL(request.url()).pathname === '/api/organisations' && asked.push(request.url()),
  );
  await page.goBack();
  await expect(last).toBeInViewport();
  await openFromMenu(page, 'Profile');
  expect(asked).toEqual([]);

  await openFromMenu(page, 'Companies');
  await expect(page.getByRole('link', { name: /Bedrift 1000/ })).toBeInViewport();
  await expect.poll(() => asked).toHaveLength(1);
});

test("an apprentice's page keeps its own contract and tab while another's is open", async ({ office, openAs }) => {
  const { company, apprentice, contract } = await office.addApprenticeship();
  const draft = await office.addDraft(await office.addCompany('Nord Tak AS'), apprentice, {
    startDate: '2027-09-01',
    endDate: '2028-09-01',
  });
  await office.addContract(company, await office.addApprentice('Ola Vik'));
  const page = await openAs(office.admin, `/apprentices/${apprentice.id}?contract=${draft.id}`);
  const shown = page.getByRole('combobox', { name: 'Contract shown' });
  const tab = (name: string) => page.getByRole('tab', { name });
  const open = async (name: string) => {
    await openFromMenu(page, 'Apprentices');
    await page.getByRole('link', { name }).click();
    await expect(page).toHaveTitle(`${name} · Læretid`);
  };
  await expect(shown).toHaveValue(draft.id);

  await open('Ola Vik');
  await tab('Evaluations').click();
  await open('Ola Vik');
  await expect(tab('Contract')).toHaveAttribute('aria-selected', 'true');
  await open('Ola Vik');
  await tab('Evaluations').click();
  await expect(page.getByRole('link', { name: /Period 1/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/apprentices');

  await page.evaluate('history.go(-5)');
  await expect(shown).toHaveValue(draft.id);
  await shown.selectOption(contract.id);
  await expect(page).toHaveURL(`/apprentices/${apprentice.id}?contract=${contract.id}`);
  await expect(shown).toHaveValue(contract.id);
});

test('Tab walks a long list in order, down and up again', async ({ office, openAs }) => {
  const names = Array.from({ length: 60 }, (_, index) => `Firma ${index + 10}`);
  for (const name of names) await office.addCompany(name);
  const page = await openAs(office.admin, '/companies');
  await page.getByRole('link', { name: /Firma 10/ }).focus();

  const walk = async (key: string, expected: string[]) => {
    for (const name of expected) {
      await expect(page.getByText(name)).toBeAttached();
      await page.keyboard.press(key);
      await expect(page.locator(':focus')).toContainText(name);
    }
  };
  await walk('Tab', names.slice(1));
  await walk('Shift+Tab', names.slice(0, -1).reverse());
});
