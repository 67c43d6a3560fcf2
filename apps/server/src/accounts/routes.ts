import { accountsApi } from '@laeretid/domain';
import { handles, reads, writes, type Route } from '../core';
import { updatePerson } from '../people/changes';
import { getPerson } from '../people/queries';
import { acceptInvite, checkCode } from './invites';
import { logIn } from './login';
import { changePassword, mailResetLink, resetPassword } from './passwords';
import { setUp } from './setup';

export const accountRoutes: Route[] = [
  handles(accountsApi.health, async ({ database }) => {
    await database.reader.selectFrom('migrations').select('name').limit(1).execute();
    return { app: 'laeretid' as const };
  }),
  handles(accountsApi.login, (services, { address }, { body }) => logIn(services, address, body)),
  handles(accountsApi.inspectInvite, async (services, { address }, { body }) => {
    const { name, email, role, officeName } = await checkCode(services, address, 'invite', body.code);
    return { name, email: email ?? '', role, officeName };
  }),
  handles(accountsApi.acceptInvite, (services, { address }, { body }) => acceptInvite(services, address, body)),
  handles(accountsApi.setUp, (services, { address }, { body }) => setUp(services, address, body)),
  handles(accountsApi.recovery, async ({ settings }) => ({ byMail: Boolean(settings.mail) })),
  handles(accountsApi.forgotPassword, (services, { address }, { body }) =>
    mailResetLink(services, address, body.email),
  ),
  handles(accountsApi.inspectReset, async (services, { address }, { body }) => ({
    email: (await checkCode(services, address, 'reset', body.code)).email ?? '',
  })),
  handles(accountsApi.resetPassword, (services, { address }, { body }) => resetPassword(services, address, body)),
  handles(accountsApi.changePassword, (services, { actor }, { body }) => changePassword(services, actor, body)),
  writes(accountsApi.logout, async ({ db, actor }) => {
    await db.deleteFrom('sign_ins').where('id', '=', actor.signInId).execute();
    return {};
  }),
  reads(accountsApi.me, (context) => getPerson(context, context.actor.id)),
  writes(accountsApi.updateMe, (context, { body }) => updatePerson(context, context.actor.id, body)),
  writes(accountsApi.setLanguage, async (context, { body }) => {
    await context.db.updateTable('persons').set(body).where('id', '=', context.actor.id).execute();
    return getPerson(context, context.actor.id);
  }),
];
