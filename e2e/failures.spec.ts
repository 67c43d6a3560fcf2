import { evaluationsApi } from '@laeretid/domain';
import { expect, fillAndSubmit, signIn, test } from './support';

test('a 5xx, a timeout, a 403 and a 401 each say so and keep the typed text', async ({ office, openAs }) => {
  const { contact, apprentice, contract } = await office.addApprenticeship();
  const { id } = await fillAndSubmit(contact, (await office.evaluationsOf(contract))[0]);
  const page = await openAs(apprentice, `/evaluations/${id}`, { width: 390 });
  const comment = page.getByLabel('Your comment');
  const acknowledge = page.getByRole('button', { name: 'Acknowledge' });
  const answerOnce = (status: number, code: string) =>
    page.route('**/acknowledge', (route) => route.fulfill({ status, json: { code, message: '' } }), { times: 1 });
  const expectRefusal = async (message: RegExp) => {
    await acknowledge.click();
    await expect(page.getByRole('main').getByText(message)).toBeVisible();
    await expect(comment).toHaveValue('Enig i alt.');
  };
  await comment.fill('Enig i alt.');

  await answerOnce(500, 'server_fault');
  await expectRefusal(/went wrong on the server/);

  // The browser's own timeout, cut short.
  await page.route('**/acknowledge', () => {}, { times: 1 });
  await page.evaluate(`{
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body) [this.timeout, XMLHttpRequest.prototype.send] = [200, send];
      send.call(this, body);
    };
  }`);
  await expectRefusal(/took too long/);

  await answerOnce(403, 'forbidden');
  await expectRefusal(/do not have permission/);

  await answerOnce(401, 'not_signed_in');
  await acknowledge.click();
  await expect(page.getByText(/You have been signed out/)).toBeVisible();
  await signIn(page, apprentice);
  await expect(comment).toHaveValue('Enig i alt.');
  await acknowledge.click();
  await expect.poll(() => contact.call(evaluationsApi.get, { id })).toMatchObject({ apprenticeComment: 'Enig i alt.' });
});

test('the lists behind a contact’s tabs open without signal, though never visited', async ({ office, openDevice }) => {
  const { contact } = await office.addApprenticeship();
  const page = await openDevice({ width: 390 });
  await page.goto('/');
  const fetched = ['/api/contracts', '/api/evaluations?due=open'].map((path) =>
    page.waitForResponse((reply) => reply.url().endsWith(path)),
  );
  await signIn(page, contact);
  for (const reply of fetched) await (await reply).finished();
  await page.context().setOffline(true);
  for (const name of ['Apprentices', 'Evaluations']) {
    await page.getByRole('navigation').getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(page.getByRole('link', { name: /Emma Solberg/ }).first()).toBeVisible();
  }
});
