import {
  fillIn,
  type DeletionApproval,
  type DeletionRequest,
  type ErasureReceipt,
  type Language,
  type Phrase,
} from '@laeretid/domain';
import type { Actor } from '../access';
import { cancelContract } from '../contracts/actions';
import { contractRuns } from '../contracts/conditions';
import { contractsWithNames } from '../contracts/queries';
import { readAs, writeAs, type Services, type Writing } from '../core';
import { type Db } from '../database';
import { sendUnstored } from '../mail/mailer';
import { assertNotLastAdministrator } from '../people/deactivation';
import { getPerson } from '../people/queries';
import { erasePerson } from './erase';
import { finishErasures } from './finish';
import { countKept, retentionYearsOf } from './kept';
import { getRequest } from './queries';
import { getPendingRequest } from './requests';
import { Tally } from './tally';

/** The whole of an approval's change to the database. The preview runs this and rolls it back. */
export async function carryOutRequest(context: Writing, id: string, { endContract }: DeletionApproval) {
  const person = await getPerson(context, (await getPendingRequest(context, id)).personId);
  await assertNotLastAdministrator(context, person);
  const running = await contractsWithNames(context)
    .select(['contracts.id', 'company.name as companyName'])
    .where('contracts.apprenticeId', '=', person.id)
    .where(contractRuns)
    .executeTakeFirst();
  if (running && endContract) await cancelContract(context, running.id, endContract);

  const tally = new Tally();
  await erasePerson(context, person, tally);
  const retentionYears = await retentionYearsOf(context);
  const keepUntil = await countKept(context, person, retentionYears, tally);
  tally.add('kept', 'requests', 1);
  return {
    person,
    summary: tally.summary({ keepUntil, retentionYears }),
    runningContract: running ? { id: running.id, companyName: running.companyName } : null,
  };
}

const farewell = {
  subject: { en: 'Your data has been deleted', nb: 'Opplysningene dine er slettet' },
  text: {
    en: '{office} has approved your deletion request, and your personal data in Læretid has been erased. You can no longer sign in.\n\nContracts, grant records and what you wrote about others as part of your work are kept for as long as the office must keep them. This is the last e-mail: your address is no longer stored.\n',
    nb: '{office} har innvilget anmodningen din om sletting, og personopplysningene dine i Læretid er slettet. Du kan ikke lenger logge inn.\n\nLærekontrakter, tilskudd og det du har skrevet om andre i arbeidet ditt, oppbevares så lenge kontoret må. Dette er den siste e-posten: adressen din er ikke lenger lagret.\n',
  },
} satisfies Record<string, Phrase>;

const farewellMail = (language: Language, office: string) => ({
  subject: farewell.subject[language],
  text: fillIn(farewell.text[language], { office }),
});

const saveReceipt = (db: Db, id: string, receipt: ErasureReceipt) =>
  db
    .updateTable('deletion_requests')
    .set({ receipt: JSON.stringify(receipt) })
    .where('id', '=', id)
    .execute();

export async function approveRequest(
  services: Services,
  actor: Actor,
  id: string,
  approval: DeletionApproval,
): Promise<DeletionRequest> {
  const { person, receipt, office } = await writeAs(services, actor, async (context) => {
    const { person, summary, runningContract } = await carryOutRequest(context, id, approval);
    const contractEnded = !!(runningContract && approval.endContract);
    const receipt: ErasureReceipt = {
      ...summary,
      contractEnded,
      lastMail: services.settings.mail ? 'failed' : 'no_mail_server',
    };
    await saveReceipt(context.db, id, receipt);
    const office = await context
      .see('organisations')
      .select('name')
      .where('id', '=', actor.officeId)
      .executeTakeFirstOrThrow();
    return { person, receipt, office };
  });
  await finishErasures(services);

  // The address now lives in this call alone, so the mail cannot wait in the outbox.
  if (
    person.email &&
    (await sendUnstored(services.settings, person.email, farewellMail(person.language, office.name)))
  ) {
    await services.database.transaction(actor.officeId, (db) => saveReceipt(db, id, { ...receipt, lastMail: 'sent' }));
  }
  return getRequest(readAs(services, actor), id);
}
