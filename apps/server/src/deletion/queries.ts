import {
  answerDueDate,
  type deletionApi,
  type DeletionRequest,
  type ErasureReceipt,
  type Page,
} from '@laeretid/domain';
import type { InferResult } from 'kysely';
import { notFound, type Input, type Reading } from '../core';
import { fetchPage } from '../database';

const requestsWithNames = ({ see }: Reading) =>
  see('deletion_requests')
    .innerJoin('persons as person', 'person.id', 'deletion_requests.personId')
    .leftJoin('persons as decider', 'decider.id', 'deletion_requests.decidedBy')
    .select(['deletion_requests.id', 'deletion_requests.status', 'personId', 'requestedAt', 'enteredBy'])
    .select(['decidedBy', 'decidedAt', 'reason', 'receipt'])
    .select(['person.name as personName', 'person.role as personRole', 'decider.name as decidedByName']);

const toRequest = (row: InferResult<ReturnType<typeof requestsWithNames>>[number]): DeletionRequest => ({
  ...row,
  dueDate: answerDueDate(row.requestedAt),
  receipt: row.receipt ? (JSON.parse(row.receipt) as ErasureReceipt) : null,
});

export async function getRequest(context: Reading, id: string): Promise<DeletionRequest> {
  return toRequest(
    await requestsWithNames(context).where('deletion_requests.id', '=', id).executeTakeFirstOrThrow(notFound),
  );
}

export function listRequests(
  context: Reading,
  query: Input<typeof deletionApi.list>['query'],
): Promise<Page<DeletionRequest>> {
  const { status, decided, personId } = query;
  let requests = requestsWithNames(context);
  if (status) requests = requests.where('deletion_requests.status', '=', status);
  if (decided !== undefined) requests = requests.where('deletion_requests.status', decided ? '!=' : '=', 'pending');
  if (personId) requests = requests.where('personId', '=', personId);
  const by = { requestedAt: 'requestedAt', 'deletion_requests.id': 'id' } as const;
  return fetchPage(requests, { by, direction: status === 'pending' ? 'asc' : 'desc' }, query, toRequest);
}
