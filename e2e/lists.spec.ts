import { expect, test } from './support';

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
