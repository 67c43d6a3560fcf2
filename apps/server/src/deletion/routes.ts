import { deletionApi, retentionApi } from '@laeretid/domain';
import { handles, offThread, reads, rehearses, writeAs, writes, type Route } from '../core';
import { approveRequest, carryOutRequest } from './approval';
import { exportPerson } from './export';
import { finishErasures } from './finish';
import { getRequest, listRequests } from './queries';
import { declineRequest, requestDeletion, withdrawRequest } from './requests';
import { listExpiredContracts, listExpiredPersons, purgeExpired } from './retention';

export const deletionRoutes: Route[] = [
  reads(deletionApi.list, (context, { query }) => listRequests(context, query)),
  reads(deletionApi.get, (context, { id }) => getRequest(context, id)),
  writes(deletionApi.create, (context, { body }) => requestDeletion(context, body)),
  writes(deletionApi.withdraw, (context, { id }) => withdrawRequest(context, id).then(() => ({}))),
  writes(deletionApi.decline, (context, { id, body }) => declineRequest(context, id, body.reason)),
  offThread(
    rehearses(deletionApi.preview, async (context, { id, body }) => {
      const { summary, runningContract } = await carryOutRequest(context, id, body);
      return { ...summary, runningContract };
    }),
  ),
  offThread(
    handles(deletionApi.approve, (services, { actor }, { id, body }) => approveRequest(services, actor, id, body)),
  ),
  offThread(handles(deletionApi.exportPerson, (services, { actor }, { id }) => exportPerson(services, actor, id))),

  reads(retentionApi.contracts, (context, { query }) => listExpiredContracts(context, query)),
  reads(retentionApi.persons, (context, { query }) => listExpiredPersons(context, query)),
  offThread(rehearses(retentionApi.preview, (context, { body }) => purgeExpired(context, body))),
  offThread(
    handles(retentionApi.purge, async (services, { actor }, { body }) => {
      const summary = await writeAs(services, actor, (context) => purgeExpired(context, body));
      await finishErasures(services);
      return summary;
    }),
  ),
];
