import { followUpApi, noticesApi, type Note, type NoteInput } from '@laeretid/domain';
import type { User } from '../support';

export const writeNote = (author: User, contract: { id: string }, input: Partial<NoteInput> = {}): Promise<Note> =>
  author.call(followUpApi.create, {
    body: { contractId: contract.id, date: '2026-03-02', type: 'visit', text: 'Alt går fint.', ...input },
  });

export const textsFor = async (reader: User, query = {}): Promise<string[]> =>
  (await reader.call(followUpApi.list, { query })).items.map(({ text }) => text);

export const noticesOf = async (reader: User, kind: string) =>
  (await reader.call(noticesApi.list)).items.filter((notice) => notice.kind === kind);
