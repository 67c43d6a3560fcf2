import { randomUUID } from 'node:crypto';
import { evaluationsApi, filesApi, followUpApi } from '@laeretid/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiFailure } from '../../mobile/src/services/api/apiFailure';
import { exclusively } from '../../mobile/src/services/offline/exclusively';
import { openQueue } from '../../mobile/src/services/offline/queue';
import { openOffice, startTestServer, type TestServer, type User } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ today: '2026-01-15' });
});
afterAll(() => server.close());

test('200 queued writes arrive once each through dropped requests, dropped replies, restarts and a change of user', async () => {
  const office = await openOffice(server);
  const stored = new Map<string, string>();
  let seed = 7;
  let lossRate = 0.25;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;

  // Opening it anew is a restart: only what is stored carries over.
  function queueOf(user: User) {
    const ask = async (...request: Parameters<User['send']>) => {
      if (random() < lossRate) throw new ApiFailure('offline');
      const response = await user.send(...request);
      const reply = await response.json();
      if (random() < lossRate) throw new ApiFailure('timeout');
      if (!response.ok) throw new ApiFailure(response.status === 409 ? 'conflict' : 'refused', reply);
      return reply;
    };
    return openQueue(user.id, {
      storage: {
        getAllKeys: async () => [...stored.keys()],
        getItem: async (key) => stored.get(key) ?? null,
        setItem: async (key, value) => void stored.set(key, value),
        removeItem: async (key) => void stored.delete(key),
      },
      exclusively,
      putDraft: (id, body) => ask(evaluationsApi.saveDraft, { id, body }),
      getEvaluation: (id) => ask(evaluationsApi.get, { id }),
      postNote: (body) => ask(followUpApi.create, { body }),
      upload: async (_id, { name }) => (await ask(filesApi.upload, { file: { name, bytes: '%PDF-1.4\n' } })).url,
      dropFile: async () => {},
      onChange: async () => {},
    });
  }

  const people = [];
  for (const _ of [1, 2]) {
    const { contact, contract } = await office.addApprenticeship();
    people.push({
      contact,
      contract,
      evaluation: (await office.evaluationsOf(contract))[0],
      notes: [] as string[],
      summary: '',
    });
  }

  for (let write = 0; write < 200; write++) {
    const person = people[Math.floor(write / 25) % 2];
    const { contact, contract, evaluation } = person;
    const text = `Tekst ${write}`;
    if (random() < 0.5) {
      person.summary = text;
      const content = { ratings: {}, comments: {}, summary: text, goals: '' };
      await queueOf(contact).addDraft({ id: evaluation.id, updatedAt: evaluation.updatedAt, content, label: '' });
    } else {
      person.notes.push(text);
      await queueOf(contact).addNote({
        id: randomUUID(),
        apprenticeId: contract.apprenticeId,
        body: { contractId: contract.id, date: '2026-01-15', type: 'visit', text },
        file: write % 10 ? undefined : { name: 'a.pdf', mimeType: 'application/pdf', size: 9 },
        label: '',
      });
    }
    if (random() < 0.7) await queueOf(contact).flush();
    expect((await queueOf(contact).list()).filter((item) => item.refusal)).toEqual([]);
  }

  lossRate = 0;
  for (const { contact, contract, evaluation, notes, summary } of people) {
    await queueOf(contact).flush();
    expect(await queueOf(contact).list()).toEqual([]);
    const { items } = await contact.call(followUpApi.list, { query: { contractId: contract.id, limit: 500 } });
    expect(items.map(({ text, authorId, attachmentUrl }) => [text, authorId, !!attachmentUrl]).reverse()).toEqual(
      notes.map((text) => [text, contact.id, text.endsWith('0')]),
    );
    expect((await contact.call(evaluationsApi.get, { id: evaluation.id })).summary).toBe(summary);
  }
});
