import { contractsApi, peopleApi, type Contract, type EndpointBody, type EndpointInput } from '@laeretid/domain';
import { listSource, readAhead, send, usePagedList, useRead } from '../api';

type PeopleFilter = EndpointInput<typeof peopleApi.list>['query'];

/** Reads nothing without an id. */
export const usePerson = (id: string | null | undefined) => useRead(peopleApi.get, { id: id ?? '' }, { enabled: !!id });

export const searchPeople = (query: PeopleFilter) => listSource(peopleApi.list, { query });

export const searchApprentices = (q?: string) => searchPeople({ role: 'apprentice', q });

export const searchAdministrators = (q?: string) => searchPeople({ role: 'admin', q });

export const usePeople = (filter: PeopleFilter) => usePagedList(searchPeople(filter));

const contractsOf = (apprenticeId: string) => ({ query: { apprenticeId, limit: 500 } });

export const useContractsOf = (apprenticeId: string) => useRead(contractsApi.list, contractsOf(apprenticeId));

/** What the frame of an apprentice's page reads. */
export const fetchAhead = ({ apprenticeId }: Contract) =>
  Promise.all([
    readAhead(peopleApi.get, { id: apprenticeId }),
    readAhead(contractsApi.list, contractsOf(apprenticeId)),
  ]);

export const invitePerson = (body: EndpointBody<typeof peopleApi.create>) => send(peopleApi.create, { body });

export const updatePerson = (id: string, body: EndpointBody<typeof peopleApi.update>) =>
  send(peopleApi.update, { id, body });

export const renewInvite = (id: string) => send(peopleApi.renewInvite, { id });

export const makeResetLink = (id: string) => send(peopleApi.makeResetLink, { id });

export const deactivatePerson = (id: string) => send(peopleApi.deactivate, { id });

export const reactivatePerson = (id: string) => send(peopleApi.reactivate, { id });
