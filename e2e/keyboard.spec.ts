import { areas, evaluationsApi } from '@laeretid/domain';
import type { Locator } from '@playwright/test';
import { expect, test } from './support';

async function tabTo(control: Locator) {
  await expect(control).toBeVisible();
  const isReached = () => control.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < 40 && !(await isReached()); tabs++) await control.page().keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
}

test('an evaluation can be opened, filled in and submitted by keyboard alone', async ({ office, openAs }) => {
  const { contact, contract } = await office.addApprenticeship();
  const [{ id }] = await office.evaluationsOf(contract);
  const page = await openAs(contact, '/evaluations');
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };

  await tabTo(page.getByRole('link', { name: /Period 1/ }));
  await press('Enter');
  await tabTo(page.getByRole('radio', { name: /Needs much guidance/ }).first());
  // One stop for the levels, and one for the comment.
  for (const keys of [['Space'], ['ArrowRight'], ['ArrowDown', 'ArrowDown'], ['ArrowLeft'], ['ArrowUp', 'ArrowUp']]) {
    await press(...keys, 'Tab', 'Tab');
  }
  await tabTo(page.getByRole('button', { name: 'Submit', exact: true }));
  await press('Enter');

  const dialog = page.getByRole('dialog');
  await expect(dialog).toBeVisible();
  for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab']) {
    await press(key);
    await expect(dialog.locator('button:focus')).toHaveCount(1);
  }
  await press('Escape');
  await expect(dialog).toBeHidden();
  expect(await contact.call(evaluationsApi.get, { id })).toMatchObject({ status: 'scheduled' });

  await press('Enter');
  await tabTo(dialog.getByRole('button', { name: 'Submit' }));
  await press('Enter');
  await expect
    .poll(() => contact.call(evaluationsApi.get, { id }))
    .toMatchObject({
      status: 'submitted',
      ratings: Object.fromEntries(areas.map((area, index) => [area, [1, 2, 3, 4, 3][index]])),
    });
});

test('the menu can be skipped, tabs take the arrow keys, and Enter saves a date', async ({ office, openAs }) => {
  const { apprentice } = await office.addApprenticeship();
  const page = await openAs(office.admin);
  await page.goto(`/apprentices/${apprentice.id}`);
  const title = page.getByRole('heading', { name: 'Emma Solberg' });
  await expect(title).toBeVisible();

  await tabTo(page.getByRole('button', { name: 'Skip to the content' }));
  await page.keyboard.press('Enter');
  await expect(title).toBeFocused();
  for (const key of ['Tab', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('tab', { name: 'Evaluations', selected: true })).toBeVisible();

  await tabTo(page.getByRole('button', { name: 'Add an extra evaluation' }));
  await page.keyboard.press('Enter');
  await tabTo(page.getByRole('textbox', { name: 'Due date' }));
  await page.keyboard.type('1.5.2026\n');
  await expect(page.getByRole('link', { name: /Extra evaluation/ })).toBeVisible();
});

test('the chosen tab is whole on the narrowest phone', async ({ office, openAs }) => {
  const { apprentice } = await office.addApprenticeship();
  const page = await openAs(office.admin, `/apprentices/${apprentice.id}/messages`, { width: 320, language: 'nb' });
  await expect(page.getByRole('tab', { name: 'Meldinger', selected: true })).toBeInViewport({ ratio: 0.99 });
});

test('Tab goes on from where a button stood that is gone', async ({ office, openAs }) => {
  const { contract } = await office.addApprenticeship();
  const page = await openAs(office.admin, `/contracts/${contract.id}`);
  await page.getByRole('button', { name: 'Suspend' }).press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend' }).press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const resume = page.getByRole('button', { name: 'Resume' });
  await expect(resume).toBeVisible();

  await page.keyboard.press('Tab');
  await expect(resume.locator('..').locator(':focus')).toHaveCount(1);
});
