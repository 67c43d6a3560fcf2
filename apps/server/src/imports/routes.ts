import { importsApi, refuse } from '@laeretid/domain';
import { handles, offThread, readAs, reads, writeAs, writes, type Route } from '../core';
import { codeSheet } from './code-sheet';
import { listHandoverDates, moveHandoverDate } from './handover';
import { countInvitees, inviteSelected, listInvitees } from './invitees';
import { runImport } from './run';
import { importTemplate } from './template';

export const importRoutes: Route[] = [
  offThread(handles(importsApi.run, (services, { actor }, input) => runImport(services, actor, input))),
  offThread(reads(importsApi.template, ({ actor }) => importTemplate(actor.language))),
  reads(importsApi.handoverDates, async (context) => ({ items: await listHandoverDates(context), nextCursor: null })),
  offThread(
    writes(importsApi.moveHandoverDate, async (context, { body }) => ({
      contracts: await moveHandoverDate(context, body),
    })),
  ),
  reads(importsApi.invitees, (context, { query }) => listInvitees(context, query)),
  reads(importsApi.countInvitees, async (context, { query }) => ({ count: await countInvitees(context, query) })),
  offThread(
    writes(importsApi.mailInvites, async (context, { body }) => {
      if (!context.settings.mail) refuse('mail_not_set_up');
      return { invited: (await inviteSelected(context, body, { byMail: true })).length };
    }),
  ),
  offThread(
    handles(importsApi.printInvites, async (services, { actor }, { body }) => {
      const invited = await writeAs(services, actor, (context) => inviteSelected(context, body, { byMail: false }));
      return codeSheet(readAs(services, actor), invited);
    }),
  ),
];
