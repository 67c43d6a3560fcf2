import { areas, evaluationsApi, roles } from '@laeretid/domain';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { expectLoaded, publicPaths, screensOf, tooWide, visit } from './support/screens';

async function check(page: Page) {
  // Soft, so that one run names every screen at fault.
  await expect.soft(expectAccessible(page)).resolves.toBeUndefined();
  expect.soft(await tooWide(page)).toEqual([]);
}

// Norwegian has the longer words, so it gets the narrowest phone.
for (const device of [
  { width: 1366, language: 'en' },
  { width: 320, language: 'nb' },
] as const) {
  test(`the screens before sign-in pass axe and fit ${device.width} wide`, async ({ openDevice }) => {
    const page = await openDevice(device);
    for (const path of publicPaths) {
      await page.goto(path);
      await expectLoaded(page);
      await check(page);
    }
  });

  for (const role of roles) {
    test(`every screen of the ${role} passes axe and fits ${device.width} wide`, async ({ server, openAs }) => {
      test.slow();
      const { user, paths } = await screensOf(server, role);
      const page = await openAs(user, '/', device);
      for (const path of paths) {
        await visit(page, path);
        await check(page);
      }
    });
  }
}

test('an evaluation can be opened, filled in and submitted by keyboard alone', async ({ office, openAs }) => {
  const { contact, contract } = await office.addApprenticeship();
  const [{ id }] = await office.evaluationsOf(contract);
  const page = await openAs(contact, '/evaluations');
  const pressOn = async (control: Locator, key: string) => {
    await expect(control).toBeVisible();
    for (
      let tabs = 0;
      tabs < 40 && !(await control.evaluate((element) => element === document.activeElement));
      tabs++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await expect(control).not.toHaveCSS('outline-style', 'none');
    await page.keyboard.press(key);
  };

  await pressOn(page.getByRole('link', { name: /Period 1/ }), 'Enter');
  for (const index of areas.keys()) await pressOn(page.getByRole('radio', { name: /As expected/ }).nth(index), 'Space');
  await pressOn(page.getByRole('button', { name: 'Submit', exact: true }), 'Enter');
  await pressOn(page.getByRole('dialog').getByRole('button', { name: 'Submit' }), 'Enter');

  await expect.poll(async () => (await contact.call(evaluationsApi.get, { id })).status).toBe('submitted');
});
