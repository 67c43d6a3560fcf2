import { refuse, type accountsApi, type SignedIn } from '@laeretid/domain';
import { changeOffice, newId, surroundings, type Input, type Services } from '../core';
import { createOffice, hasAnyOffice } from '../offices/create';
import { issueCode, liveCode } from './codes';
import { join } from './invites';
import { acceptNewPassword } from './new-password';
import { beginSignIn } from './sign-ins';
import { throttled } from './throttle';

/** The one-time link that sets up an empty installation, or null once it has an office. */
export function issueSetupLink(services: Services): Promise<string | null> {
  return services.database.transaction('setup', async (db) => {
    if (await hasAnyOffice(db)) return null;
    return (await issueCode({ ...surroundings(services), db }, 'setup', null)).url;
  });
}

export async function setUp(
  services: Services,
  address: string,
  body: Input<typeof accountsApi.setUp>['body'],
): Promise<SignedIn> {
  await throttled(services, ['code', address], async () => {
    const code = liveCode(services.database.reader, services.clock().toISOString(), 'setup', body.code);
    if (!(await code.select('id').executeTakeFirst())) refuse('invalid_setup_code');
  });
  const passwordHash = await acceptNewPassword(body.password);
  return changeOffice(services, { officeId: newId() }, async (change) => {
    const used = await change.db.deleteFrom('codes').where('purpose', '=', 'setup').executeTakeFirst();
    if (used.numDeletedRows === 0n) refuse('invalid_setup_code');
    const admin = await createOffice(change, { name: body.officeName, orgNumber: body.orgNumber }, body);
    await join(change, admin, { name: body.name, language: body.language, passwordHash });
    return beginSignIn(change, services.credentials, admin.id);
  });
}
