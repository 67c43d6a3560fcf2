import { messagesApi, threadsApi } from '@laeretid/domain';
import type { Request } from '@playwright/test';
import { blankPicture, expect, expectAccessible, test } from './support';

test('acceptance 9: message rules', async ({ office, openAs }) => {
  const { company, apprentice } = await office.addApprenticeship();
  await office.addApprenticeship({}, { company: 'Vest Rør AS', contact: 'Ola Lien', apprentice: 'Nora Berg' });
  await office.addContract(company, await office.addApprentice('Jonas Vik'));

  const page = await openAs(apprentice, '/messages', { width: 390 });
  await page.getByRole('link', { name: 'New thread' }).click();
  await page.getByRole('button', { name: 'Choose people' }).click();
  await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveText([
    'Geir Haugen (Fjord Bygg AS)',
    'Kari Nordvik (administrator)',
  ]);
  await expectAccessible(page);
});

test('an apprentice and an instructor talk, with an image', async ({ office, openAs }) => {
  const { contact, apprentice } = await office.addApprenticeship();
  const emma = await openAs(apprentice, '/messages/new', { width: 390 });
  await emma.getByRole('button', { name: 'Choose people' }).click();
  await emma.getByRole('checkbox', { name: /Geir Haugen/ }).click();
  await emma.getByRole('button', { name: 'Done' }).click();
  await emma.getByLabel('Subject').fill('Takstolen');
  await emma.getByRole('textbox', { name: 'Message' }).fill('Er dette riktig?');
  const buffer = await blankPicture(400, 300).png().toBuffer();
  const chooser = emma.waitForEvent('filechooser');
  await emma.getByRole('button', { name: 'Choose file' }).click();
  await (await chooser).setFiles({ name: 'tak.png', mimeType: 'image/png', buffer });
  await expect(emma.locator('img[src^="blob:"], img[src^="data:"]')).toBeAttached();
  await emma.getByRole('button', { name: 'Send' }).click();
  await expect(emma.getByRole('heading', { name: 'Takstolen' })).toBeVisible();

  const geir = await openAs(contact, '/messages');
  await expect(geir.getByText('Takstolen')).toHaveCSS('font-weight', '800');
  await geir.getByRole('link', { name: /Takstolen/ }).click();
  await expect(geir.getByText('The office’s administrators can read this thread.')).toBeVisible();
  await expect(geir.locator('img[src^="blob:"], img[src^="data:"]')).toHaveJSProperty('naturalWidth', 400);
  await expectAccessible(geir);
  await geir.getByRole('textbox', { name: 'Message' }).fill('Ja, helt riktig.');
  await geir.getByRole('button', { name: 'Send' }).click();
  await expect(geir.getByRole('textbox', { name: 'Message' })).toHaveValue('');
  await expect(emma.getByText('Ja, helt riktig.')).toBeVisible({ timeout: 10_000 });
  await geir.goto('/messages');
  await expect(geir.getByText('Takstolen')).toHaveCSS('font-weight', '500');
});

test('a message that cannot be sent keeps its text, and a retry sends it once', async ({ office, openAs }) => {
  const { contact, apprentice } = await office.addApprenticeship();
  const { id } = await apprentice.call(threadsApi.create, { body: { subject: 'Ferie', participantIds: [contact.id] } });
  const page = await openAs(apprentice, `/messages/${id}`, { width: 390 });
  const [box, send] = [page.getByRole('textbox', { name: 'Message' }), page.getByRole('button', { name: 'Send' })];

  await box.fill('a'.repeat(4_001));
  await send.click();
  await expect(page.getByText('Use at most 4000 characters.')).toBeVisible();
  await expect(box).toHaveValue('a'.repeat(4_001));

  await box.fill('Kan jeg ta fri?');
  await page.context().setOffline(true);
  await send.click();
  await expect(page.getByText('You are offline — try again when connected.').first()).toBeVisible();
  await expect(box).toHaveValue('Kan jeg ta fri?');
  await page.context().setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();

  const sentBodies = async () =>
    (await contact.call(messagesApi.list, { query: { threadId: id } })).items.map(({ body }) => body);
  await page.route('**/api/messages', (route) => route.fetch().then(() => route.abort()));
  const isSending = (request: Request) => request.method() === 'POST' && request.url().endsWith('/api/messages');
  await Promise.all([page.waitForEvent('requestfailed', isSending), send.click()]);
  await page.unroute('**/api/messages');
  expect(await sentBodies()).toHaveLength(1);
  await page.reload();
  await expect(box).toHaveValue('Kan jeg ta fri?');
  await send.click();
  await expect(box).toHaveValue('');
  expect(await sentBodies()).toEqual(['Kan jeg ta fri?']);
});
