import { roles } from '@laeretid/domain';
import type { Page } from '@playwright/test';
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
