// Takes the README's pictures of the demo office.
import { spawn } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { chromium, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { DESK, openHome, PHONE } from '../bench/app/device';
import { findChromium } from './chromium.mjs';

const FOLDER = 'docs/images';
const GAP = 24;

/** The demo prints its address, and then a sign-in for each of the three roles. */
async function readDemo(output: NodeJS.ReadableStream) {
  let url = '';
  const users: { email: string; password: string }[] = [];
  for await (const line of createInterface(output)) {
    url = /http:\/\/\S+\d/.exec(line)?.[0] ?? url;
    const [, email, password] = /(\S+@\S+) +password (\S+)/.exec(line) ?? [];
    if (email && users.push({ email, password }) === 3) return { url, users };
  }
  throw new Error('The demo ended before it listened');
}

async function picture(page: Page) {
  await page.mouse.move(0, 0);
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
  // Badges and charts arrive after the page itself.
  await page.waitForTimeout(1000);
  return page.screenshot();
}

const save = (name: string, image: Sharp) => image.png({ palette: true, dither: 0 }).toFile(`${FOLDER}/${name}.png`);

const sideBySide = (screens: Buffer[]) =>
  sharp({
    create: {
      width: screens.length * (PHONE.width + GAP) - GAP,
      height: PHONE.height,
      channels: 4,
      background: '#0000',
    },
  }).composite(screens.map((input, index) => ({ input, top: 0, left: index * (PHONE.width + GAP) })));

const browser = await chromium.launch({ executablePath: findChromium() });
const demo = spawn(process.execPath, ['dist/cli.js', 'demo'], {
  env: { PORT: '0' },
  stdio: ['ignore', 'pipe', 'ignore'],
});
try {
  const { url, users } = await readDemo(demo.stdout);
  const [administrator, contact, apprentice] = users;
  await mkdir(FOLDER, { recursive: true });

  const desk = await openHome(browser, url, administrator, DESK);
  await save('home', sharp(await picture(desk)));
  await desk.locator('nav a[href="/grants"]').click();
  await save('grants', sharp(await picture(desk)));

  const phone = await openHome(browser, url, contact, PHONE);
  const contactsHome = await picture(phone);
  await phone.locator('main a[href^="/evaluations/"]').first().click();
  await phone.getByRole('radio', { name: 'As expected' }).first().click();
  const form = await picture(phone);
  const apprenticesHome = await picture(await openHome(browser, url, apprentice, PHONE));
  await save('phone', sideBySide([contactsHome, form, apprenticesHome]));
} finally {
  demo.kill();
  await browser.close();
}
