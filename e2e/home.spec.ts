import { deletionApi } from '@laeretid/domain';
import { expect, test } from './support';

test('a deletion request waits on the administrator’s Home until it is answered', async ({ office, openAs }) => {
  const apprentice = await office.addApprentice();
  const { id } = await office.admin.call(deletionApi.create, { body: { personId: apprentice.id } });
  const page = await openAs(office.admin);
  const request = page.getByRole('link', { name: /Emma Solberg.*days left/ });
  await expect(request).toHaveAttribute('href', `/deletion-requests/${id}`);

  await office.admin.call(deletionApi.decline, { id, body: { reason: 'Kontrakten løper.' } });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  await expect(request).toBeHidden();
});
