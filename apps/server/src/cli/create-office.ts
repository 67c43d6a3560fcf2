import { fields, orgNumberField } from '@laeretid/domain';
import { z } from 'zod';
import { invitePerson } from '../accounts/invites';
import { changeOffice, newId } from '../core';
import { createOffice } from '../offices/create';
import { readOptions, withInstallation } from './support';

const schema = z.object({ name: fields.name, 'org-number': orgNumberField, 'admin-email': fields.email });

export async function run(args: string[]): Promise<void> {
  const { name, 'org-number': orgNumber, 'admin-email': email } = readOptions(args, schema);
  await withInstallation(async (services) => {
    const invite = await changeOffice(services, { officeId: newId() }, async (change) =>
      invitePerson(change, await createOffice(change, { name, orgNumber }, { name: 'Administrator', email })),
    );
    console.log(`Created ${name}. Its first administrator signs up with this link, which works once, for 14 days:`);
    console.log(invite.url);
  });
}
