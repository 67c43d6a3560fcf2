import { peopleApi } from '@laeretid/domain';
import { reads, writes, type Route } from '../core';
import { addAndInvite, makeResetLink, renewInvite, updatePerson } from './changes';
import { deactivatePerson, reactivatePerson } from './deactivation';
import { getPerson, listPeople } from './queries';

export const personRoutes: Route[] = [
  reads(peopleApi.list, (context, { query }) => listPeople(context, query)),
  reads(peopleApi.get, (context, { id }) => getPerson(context, id)),
  writes(peopleApi.create, (context, { body }) => addAndInvite(context, body)),
  writes(peopleApi.update, (context, { id, body }) => updatePerson(context, id, body)),
  writes(peopleApi.renewInvite, (context, { id }) => renewInvite(context, id)),
  writes(peopleApi.makeResetLink, (context, { id }) => makeResetLink(context, id)),
  writes(peopleApi.deactivate, (context, { id }) => deactivatePerson(context, id)),
  writes(peopleApi.reactivate, (context, { id }) => reactivatePerson(context, id)),
];
