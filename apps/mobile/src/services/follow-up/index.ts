import { followUpApi, type Contract, type NoteEdit, type NoteFilter, type StandingFilter } from '@laeretid/domain';
import { listAhead, listSource, readAhead, saveFile, send, usePagedList, useRead } from '../api';

const notes = (query: NoteFilter) => listSource(followUpApi.list, { query });
const everyoneOn = (contractId: string) => ({ id: contractId, query: { limit: 500 } });

export const useNotes = (filter: NoteFilter) => usePagedList(notes(filter));

export const useNote = (id: string) => useRead(followUpApi.get, { id });

export const useNoteVersions = (id: string) => usePagedList(listSource(followUpApi.versions, { id }));

export const useFollowUpPeople = (contractId: string) => useRead(followUpApi.people, everyoneOn(contractId));

export const useOwnNextSteps = () => usePagedList(listSource(followUpApi.nextSteps, { query: { limit: 10 } }));

export const useStandings = (query: StandingFilter) => usePagedList(listSource(followUpApi.standings, { query }));

export const correctNote = (id: string, body: NoteEdit) => send(followUpApi.update, { id, body });

export const withdrawNote = (id: string) => send(followUpApi.withdraw, { id });

export const tickOffStep = (id: string, done: boolean) => send(followUpApi.tickOff, { id, body: { done } });

export const saveLogPdf = (contractId: string) => saveFile(followUpApi.pdf, { id: contractId });

/** What a contract's log and its form read. */
export const fetchAhead = ({ id }: Contract): Promise<unknown> =>
  Promise.all([listAhead(notes({ contractId: id })), readAhead(followUpApi.people, everyoneOn(id))]);
