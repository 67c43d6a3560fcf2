import { messagesApi, roles, threadsApi } from '@laeretid/domain';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { misplacedText } from './support/layout';
import { expectLoaded, publicPaths, screensOf, visit } from './support/screens';

// Soft, so that one run names every screen at fault.
const checkLayout = async (page: Page) => expect.soft(await misplacedText(page)).toEqual([]);

async function check(page: Page) {
  await expect.soft(expectAccessible(page)).resolves.toBeUndefined();
  await checkLayout(page);
}

const serverFault = { status: 500, json: { code: 'server_fault', message: '' } };

/** Those that leave the page or the dialog, or open something of the browser's. */
const passedOver = /^(Tilbake|Lukk|Avbryt|Logg ut|Åpne kalenderen|Velg fil|Ta bilde|Last ned)/;

/**
 * Presses each kind of button once by keyboard, and checks the dialog, form or error that it brings.
 * A dialog must take the focus, close on Escape and give the focus back.
 */
async function pressEveryButton(page: Page, pressed: Set<string>, place: string, depth = 0) {
  const dialogs = page.locator('[aria-modal]');
  const scope = depth ? dialogs.nth(depth - 1) : page.getByRole('main');
  const parts = () => page.locator('input, textarea, [role=alert]').count();

  while ((await dialogs.count()) === depth) {
    const buttons = scope.getByRole('button', { disabled: false });
    const names = await buttons.evaluateAll((all) =>
      all.map((one) => one.ariaLabel && (one.textContent || one.ariaLabel.split(':')[0])),
    );
    const index = names.findIndex((name) => name && !passedOver.test(name) && !pressed.has(`${place} ${name}`));
    if (index < 0) return;
    const step = `${place} ${names[index]}`;
    pressed.add(step);

    const button = await buttons.nth(index).elementHandle();
    const [url, partsBefore] = [page.url(), await parts()];
    await button?.press('Enter');
    await expect
      .poll(async () => (await dialogs.count()) > depth || !(await scope.locator('[aria-busy=true]').count()))
      .toBe(true);
    await expectLoaded(page);

    if ((await dialogs.count()) > depth) {
      await expect.soft(dialogs.last().locator(':focus'), step).toHaveCount(1);
      // Several pages open the same dialog.
      const content = await dialogs.last().innerText();
      if (!pressed.has(content)) {
        pressed.add(content);
        await check(page);
        await pressEveryButton(page, pressed, step, depth + 1);
      }
      if ((await dialogs.count()) === depth + 1) await page.keyboard.press('Escape');
      const discard = page.getByRole('dialog', { name: 'Forkaste endringene?' });
      await expect.poll(async () => (await dialogs.count()) === depth || discard.isVisible(), step).toBe(true);
      if (await discard.isVisible()) await discard.getByRole('button', { name: 'Forkast' }).press('Enter');
      await expect(dialogs, step).toHaveCount(depth);
      const returned = await button?.evaluate((one) => !one.isConnected || one === document.activeElement);
      expect.soft(returned, `${step} has the focus again`).toBe(true);
    } else if (page.url() !== url) return;
    else if ((await parts()) !== partsBefore) await check(page);
  }
}

// Norwegian has the longer words, so it gets the narrowest phone and the large text.
const phone = { width: 320, language: 'nb' } as const;
const largeText = { width: 390, language: 'nb', fontSize: 32 } as const;

for (const [name, device, checkScreen] of [
  ['pass axe and fit a desktop', {}, check],
  ['pass axe and fit 320 wide', phone, check],
  ['fit a phone with text at 200 %', largeText, checkLayout],
] as const) {
  test(`the screens before sign-in ${name}`, async ({ openDevice }) => {
    const page = await openDevice(device);
    for (const path of publicPaths) {
      await page.goto(path);
      await expectLoaded(page);
      await checkScreen(page);
    }
  });

  for (const role of roles) {
    test(`the screens of the ${role} ${name}`, async ({ server, openAs }) => {
      test.slow();
      const { user, paths } = await screensOf(server, role);
      const page = await openAs(user, '/', device);
      for (const path of paths) {
        await visit(page, path);
        await checkScreen(page);
      }
    });
  }
}

for (const role of roles) {
  test(`the dialogs and form errors of the ${role} pass axe and work by keyboard`, async ({ server, openAs }) => {
    test.slow();
    const { user, paths } = await screensOf(server, role);
    const page = await openAs(user, '/', phone);
    // Every change fails, which shows each form's error and keeps the records for the next screen.
    await page.route('**/api/**', (route) =>
      /GET|HEAD/.test(route.request().method()) || /preview/.test(route.request().url())
        ? route.continue()
        : route.fulfill(serverFault),
    );
    const pressed = new Set<string>();
    for (const path of paths) {
      await visit(page, path);
      await pressEveryButton(page, pressed, path.replace(/[\da-f-]{36}/, 'id'));
    }
    expect(pressed).toContain('/profile Bytt passord Lagre');
  });
}

test('empty, loading, failed and offline pages pass axe', async ({ office, openAs }) => {
  const page = await openAs(office.admin, '/', phone);
  for (const path of ['/', '/apprentices', '/evaluations', '/follow-up', '/grants', '/deletion-requests']) {
    await visit(page, path);
    await check(page);
  }

  await page.route('**/api/persons*', () => {});
  await page.goto('/people');
  await expect(page.getByRole('main').getByRole('progressbar')).toBeVisible();
  await check(page);
  await page.route('**/api/persons*', (route) => route.fulfill(serverFault));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Prøv igjen' })).toBeVisible();
  await check(page);
  await page.context().setOffline(true);
  await expect(page.getByText('Frakoblet', { exact: true })).toBeVisible();
  await check(page);
});

test('a thread longer than the screen passes axe', async ({ office, openAs }) => {
  const { contact, apprentice } = await office.addApprenticeship();
  const { id } = await apprentice.call(threadsApi.create, { body: { subject: 'Ferie', participantIds: [contact.id] } });
  await apprentice.call(messagesApi.send, { body: { threadId: id, body: 'Kan jeg ta fri? '.repeat(200) } });
  const page = await openAs(contact, `/messages/${id}`, phone);
  await expect(page.getByText('Kan jeg ta fri?')).toBeVisible();
  await check(page);
});

test('text follows the browser’s font size, and the layout check sees it misplaced', async ({ openDevice }) => {
  const page = await openDevice(largeText);
  await page.goto('/sign-in');
  const label = page.getByRole('button', { name: 'Logg inn' }).getByText('Logg inn');
  await expect(label).toHaveCSS('font-size', '32px');

  const title = page.getByRole('heading');
  for (const [text, style] of [
    [title, 'translate: 300px'],
    [title, 'translate: 0 50px'],
    [label, 'translate: 0 25px'],
  ] as const) {
    await text.evaluate((element, css) => (element.style.cssText = css), style);
    expect(await misplacedText(page), style).toHaveLength(1);
    await text.evaluate((element) => (element.style.cssText = ''));
  }
});
