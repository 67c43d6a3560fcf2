import { followUpApi } from '@laeretid/domain';
import { offThread, reads, writes, type Route } from '../core';
import { correctNote, createNote, withdrawNote } from './changes';
import { listOwnNextSteps, tickOffStep } from './next-steps';
import { logPdf } from './pdf';
import { getNote, listFollowUpPeople, listNotes, listVersions } from './queries';
import { listStandings } from './standings';

export const followUpRoutes: Route[] = [
  reads(followUpApi.list, (context, { query }) => listNotes(context, query)),
  reads(followUpApi.get, (context, { id }) => getNote(context, id)),
  writes(followUpApi.create, (context, { body }) => createNote(context, body)),
  writes(followUpApi.update, (context, { id, body }) => correctNote(context, id, body)),
  writes(followUpApi.withdraw, (context, { id }) => withdrawNote(context, id)),
  writes(followUpApi.tickOff, (context, { id, body }) => tickOffStep(context, id, body.done)),
  reads(followUpApi.versions, (context, { id, query }) => listVersions(context, id, query)),
  reads(followUpApi.nextSteps, (context, { query }) => listOwnNextSteps(context, query)),
  reads(followUpApi.standings, (context, { query }) => listStandings(context, query)),
  offThread(reads(followUpApi.pdf, (context, { id }) => logPdf(context, id))),
  reads(followUpApi.people, (context, { id, query }) => listFollowUpPeople(context, id, query)),
];
