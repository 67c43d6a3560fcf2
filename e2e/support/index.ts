import { fileURLToPath } from 'node:url';
import { expect, test as base, type BrowserContext, type Page } from '@playwright/test';
import axe from 'axe-core';
import {
  builtFolder,
  openOffice,
  password,
  startTestServer,
  type TestOffice,
  type TestServer,
} from '../../apps/server/test/support';

export { expect };
export * from '../../apps/server/test/support';

export const webRoot = fileURLToPath(new URL('web', builtFolder));

export interface Device {
  /** 390 is a phone and 1366, the default, a desktop. */
  width?: number;
  language?: 'en' | 'nb';
  /** The browser's font size, where 16 is the usual one. */
  fontSize?: number;
}

interface Fixtures {
  /** The real server with the built web app, on an installation of this test's own. */
  server: TestServer;
  office: TestOffice;
  /** A new device. The test fails if a page on it throws or asks anything of another host. */
  openDevice(device?: Device): Promise<Page>;
  /** A new device on which the user has signed in and reached `path`. */
  openAs(user: { email: string }, path?: string, device?: Device): Promise<Page>;
}

export async function signIn(page: Page, { email }: { email: string }, typedPassword = password): Promise<void> {
  await page.getByLabel(/^(E-mail|E-post)/).fill(email);
  await page.getByLabel(/^(Password|Passord)$/).fill(typedPassword);
  await page.getByRole('button', { name: /^(Sign in|Logg inn)$/ }).click();
}

export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] })`,
  );
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${page.url()} ${id}: ${html}`))).toEqual([]);
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer({ webRoot });
    await provide(server);
    await server.close();
  },
  office: async ({ server }, provide) => provide(await openOffice(server)),
  openDevice: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async ({ width = 1366, language = 'en', fontSize } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width, height: width < 700 ? 844 : 800 },
        hasTouch: width < 700,
        locale: language === 'en' ? 'en-GB' : 'nb-NO',
      });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== server.url) faults.push(`Asked another host: ${request.url()}`);
      });
      const page = await context.newPage();
      if (fontSize) {
        const devtools = await context.newCDPSession(page);
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
  openAs: async ({ openDevice }, provide) =>
    provide(async (user, path = '/', device) => {
      const page = await openDevice(device);
      await page.goto(path);
      await signIn(page, user);
      await expect(page.getByRole('navigation').first()).toBeVisible();
      return page;
    }),
});
