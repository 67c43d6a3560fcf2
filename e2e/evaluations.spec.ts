import { addDays, addMonths, evaluationsApi, todayInOslo } from '@laeretid/domain';
import { allRatings, expect, expectAccessible, fillAndSubmit, test } from './support';

test('acceptance 4: incomplete submit', async ({ office, openAs }) => {
  const { contact, contract } = await office.addApprenticeship();
  const [{ id }] = await office.evaluationsOf(contract);
  const page = await openAs(contact, `/evaluations/${id}`, { width: 390 });
  const area = (name: string) => page.getByRole('radiogroup', { name });
  for (const name of ['Skills', 'Cooperation', 'Attendance', 'Progress'])
    await area(name).getByText('As expected').click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(area('Safety')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByText('Choose a level.')).toBeInViewport();
  await expectAccessible(page);

  await area('Safety').getByText('On the way').click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await page.getByRole('dialog', { name: 'Submit the evaluation?' }).getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText(/, Geir Haugen/)).toBeVisible();
});

test('acceptance 5: acknowledge', async ({ office, openAs }) => {
  const { contact, apprentice, contract } = await office.addApprenticeship();
  const { id } = await fillAndSubmit(contact, (await office.evaluationsOf(contract))[0]);
  const page = await openAs(apprentice, `/evaluations/${id}`, { width: 390 });
  await page.getByLabel('Your comment').fill('Enig.');
  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(page.getByText('Acknowledged').first()).toBeVisible();

  const desk = await openAs(office.admin, `/evaluations/${id}`);
  await expect(desk.getByText('Enig.')).toBeVisible();
  await expect(desk.getByText(/^\d\d\.\d\d\.\d{4} \d\d:\d\d$/)).toBeVisible();
});

test('acceptance 6: overdue', async ({ server, office, openAs }) => {
  const today = todayInOslo();
  const { contract } = await office.addApprenticeship({
    startDate: addMonths(today, -5),
    endDate: addMonths(today, 12),
  });
  const [{ id }] = await office.evaluationsOf(contract);
  await office.admin.call(evaluationsApi.move, { id, body: { dueDate: addDays(today, -1) } });
  const page = await openAs(office.admin);
  const counter = 'a[href="/evaluations?due=overdue"]';
  await expect(page.locator(counter)).toContainText('0');
  await server.runDailyJob();
  await expect((await openAs(office.admin)).locator(counter)).toContainText('1');
  await page.locator(counter).click();
  await expect(page.getByRole('link', { name: /Emma Solberg/ })).toContainText('Overdue');
});

test('typed text survives a reload, and a conflict is settled field by field', async ({ office, openAs }) => {
  const { contact, contract } = await office.addApprenticeship();
  const [{ id, updatedAt }] = await office.evaluationsOf(contract);
  const page = await openAs(contact, `/evaluations/${id}`);
  await page.getByLabel('Summary').fill('Min tekst');
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('Min tekst');
  await page.reload();
  await expect(page.getByLabel('Summary')).toHaveValue('Min tekst');

  await office.admin.call(evaluationsApi.saveDraft, { id, body: { updatedAt, summary: 'Deres', goals: 'Mål' } });
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText('Changed by someone else — reload').first()).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Summary' })).toContainText('Deres');
  await expect(
    page.getByRole('radiogroup', { name: 'Agreed goals' }).getByRole('radio', { name: /Mål/ }),
  ).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue with these' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect
    .poll(() => contact.call(evaluationsApi.get, { id }))
    .toMatchObject({ summary: 'Min tekst', goals: 'Mål' });
});

test('a box with too much text says so, and shrinks again when the text is replaced', async ({ office, openAs }) => {
  const { contact, contract } = await office.addApprenticeship();
  const [{ id }] = await office.evaluationsOf(contract);
  const page = await openAs(contact, `/evaluations/${id}`, { width: 390 });
  const summary = page.getByRole('textbox', { name: 'Summary' });
  await summary.fill('Godt halvår. '.repeat(160));
  await expect(summary).toHaveAttribute('aria-invalid', 'true');
  await expect(summary).toHaveCSS('height', '320px');
  await summary.fill('Godt halvår.');
  await expect(summary).toHaveAttribute('aria-invalid', 'false');
  await expect(summary).toHaveCSS('height', '104px');
});

test('the company sees the self-assessment, and the office moves, adds and reopens', async ({ office, openAs }) => {
  const { contact, apprentice, contract } = await office.addApprenticeship();
  const [first] = await office.evaluationsOf(contract);
  const phone = await openAs(apprentice, '/evaluations', { width: 390 });
  await phone.getByRole('button', { name: 'Write your self-assessment' }).click();
  await phone.getByRole('radiogroup', { name: 'Safety' }).getByText('On the way').click();
  await phone.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(phone.getByRole('button', { name: 'Edit your self-assessment' })).toBeVisible();

  await fillAndSubmit(contact, first);
  const desk = await openAs(office.admin, `/evaluations/${first.id}`);
  const dialog = desk.getByRole('dialog');
  await expect(desk.getByText('The apprentice’s own view: 2 – On the way')).toBeVisible();
  await desk.getByRole('button', { name: 'Reopen' }).click();
  await dialog.getByRole('button', { name: 'Reopen' }).click();
  await desk.setViewportSize({ width: 1366, height: 500 });
  await desk.getByRole('button', { name: /Earlier version/ }).click();
  await expect(dialog).toContainText('God framgang.');
  await expectAccessible(desk);
  await desk.keyboard.press('Escape');
  await desk.getByRole('button', { name: 'Move the due date' }).click();
  await dialog.getByRole('textbox', { name: 'Due date' }).fill('15.02.2026');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByText(/Due 15.02.2026/)).toBeVisible();

  await desk.goto(`/apprentices/${apprentice.id}/evaluations`);
  await desk.getByRole('button', { name: 'Add an extra evaluation' }).click();
  await dialog.getByRole('textbox', { name: 'Due date' }).fill('01.05.2026');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(desk.getByText('Extra evaluation, period 2')).toBeVisible();
});

test('offline a draft waits and Submit fails, and a refused draft opens as a conflict', async ({ office, openAs }) => {
  const { contact, contract } = await office.addApprenticeship();
  const [{ id, updatedAt: first }] = await office.evaluationsOf(contract);
  const { updatedAt } = await contact.call(evaluationsApi.saveDraft, {
    id,
    body: { updatedAt: first, ratings: allRatings },
  });
  const page = await openAs(contact, `/evaluations/${id}`, { width: 390 });
  await page.getByLabel('Summary').fill('Fra kjelleren');
  await page.getByLabel('Agreed goals').fill('x'.repeat(1_900));
  await expect(page.getByText('100 characters left')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('You are offline — try again when connected.')).toBeVisible();

  await office.admin.call(evaluationsApi.saveDraft, { id, body: { updatedAt, summary: 'Fra kontoret' } });
  await page.context().setOffline(false);
  const choice = page.getByRole('radiogroup', { name: 'Summary' });
  await expect(choice).toContainText('Fra kjelleren');
  await choice.getByText('Fra kontoret').click();
  await page.getByRole('button', { name: 'Continue with these' }).click();
  await expect(page.getByRole('textbox', { name: 'Summary' })).toHaveValue('Fra kontoret');
});
