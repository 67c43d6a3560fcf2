import { fields } from '@laeretid/domain';
import { z } from 'zod';
import { invitePerson } from '../accounts/invites';
import { findAccount } from '../accounts/login';
import { issueResetLink } from '../accounts/passwords';
import { changeOffice } from '../core';
import { OperatorError } from '../core/operator-error';
import { readOptions, withInstallation } from './support';

export async function run(args: string[]): Promise<void> {
  const { email } = readOptions(args, z.object({ email: fields.email }));
  await withInstallation(async (services) => {
    const account = await findAccount(services.database.reader, email);
    if (!account) throw new OperatorError(`Nobody with access has the address ${email}.`);
    const hasJoined = account.status === 'active';
    const { url } = await changeOffice(services, account, (change) =>
      hasJoined ? issueResetLink(change, account.id) : invitePerson(change, account, { byMail: false }),
    );
    console.log(
      hasJoined
        ? `${email} chooses a new password with this link, which works once, for an hour:`
        : `${email} has no password yet. This new invite works once, for 14 days:`,
    );
    console.log(url);
  });
}
