import { clearExpiredAccess } from './accounts/daily';
import { changeOffice, type Change, type Services } from './core';
import { remindOfDeletionDeadlines } from './deletion/daily';
import { finishErasures } from './deletion/finish';
import { watchDueDates } from './evaluations/daily';
import { clearStrayBytes, clearUnattachedFiles } from './files/daily';
import { remindOfNextSteps } from './follow-up/daily';
import { refreshLastContacts } from './follow-up/last-contact';
import { recountAwaitingClaim } from './grants/tallies';

const steps: ((change: Change) => Promise<void>)[] = [
  watchDueDates,
  recountAwaitingClaim,
  refreshLastContacts,
  remindOfNextSteps,
  remindOfDeletionDeadlines,
  clearUnattachedFiles,
];

/** Runs just after midnight in Oslo and at every start. A second run on one day changes nothing. */
export async function runDailyJob(services: Services): Promise<void> {
  await clearExpiredAccess(services);
  const faults: unknown[] = [];
  for (const { id } of await services.database.reader.selectFrom('offices').select('id').execute()) {
    // One office's fault must not cost the others their run.
    await changeOffice(services, { officeId: id }, async (change) => {
      for (const step of steps) await step(change);
    }).catch((fault: unknown) => faults.push(fault));
  }
  await clearStrayBytes(services);
  await finishErasures(services);
  if (faults.length > 0) throw faults[0];
}
