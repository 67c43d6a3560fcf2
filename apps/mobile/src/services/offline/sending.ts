import { evaluationsApi, filesApi, followUpApi, Refusal, type Evaluation } from '@laeretid/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { ApiFailure, call, isOnline, refreshScreen, reportFailure, useSession } from '../api';
import { uploadTo, type PickedFile } from '../files';
import { exclusively } from './exclusively';
import { dropHeldFile, heldFile, holdFile } from './heldFiles';
import type { NoteBody, Queued, QueuedDraft } from './items';
import { openQueue } from './queue';

export const useQueue = create<{ items: Queued[] }>(() => ({ items: [] }));

export function signedInId() {
  const { token, person } = useSession.getState();
  return token ? person?.id : undefined;
}

function ownQueue() {
  const personId = signedInId();
  if (!personId) throw new ApiFailure('signedOut');
  // A round of sending can outlast the sign-in, and must not go on as the next person.
  const asOwner = async <T>(work: () => Promise<T>) => {
    if (signedInId() !== personId) throw new ApiFailure('signedOut');
    return work();
  };
  const queue = openQueue(personId, {
    storage: AsyncStorage,
    exclusively,
    putDraft: (id, body) => asOwner(() => call(evaluationsApi.saveDraft, { id, body })),
    getEvaluation: (id) => asOwner(() => call(evaluationsApi.get, { id })),
    postNote: (body) => asOwner(() => call(followUpApi.create, { body })),
    upload: async (id, file) => {
      const held = await heldFile(personId, id);
      if (!held) throw new ApiFailure('refused', new Refusal('unknown_file').toReply());
      return (await asOwner(() => uploadTo(filesApi.upload, {}, { ...file, ...held }))).url;
    },
    dropFile: (id) => dropHeldFile(personId, id),
    onChange: showQueue,
  });
  return { ...queue, personId };
}

export const showQueue = (): Promise<void> =>
  exclusively('show', async () => {
    const personId = signedInId();
    const items = personId ? await ownQueue().list() : [];
    if (personId === signedInId()) useQueue.setState({ items });
  });

const atMost = <T>(ms: number, work: Promise<T>) =>
  new Promise<T | undefined>((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export async function sendQueue() {
  if (!isOnline() || !signedInId()) return;
  const round = await ownQueue().flush();
  if (round.sent.size + round.failures.size > 0) await atMost(3_000, refreshScreen());
  return round;
}

/** Waits a while for the item to go. A refusal is thrown to the form, which still holds the text. */
async function sendNow(key: string, { keepIfRefused = false } = {}) {
  const queue = ownQueue();
  const round = await atMost(10_000, sendQueue());
  const failure = round?.failures.get(key);
  const left = (await queue.list()).find((item) => item.key === key);
  if (left?.refusal) {
    if (!keepIfRefused) await queue.discard(key);
    throw new ApiFailure(left.refusal.kind, left.refusal.reply);
  }
  if (failure?.kind === 'server' || failure?.kind === 'timeout') reportFailure(failure);
  return { sent: !left, record: round?.sent.get(key) };
}

// What a save that the person saw arrive led to. Only this tab may build on it: in another, the old version is a real conflict.
const savedHere = new Map<string, string>();
useSession.subscribe(({ token }, before) => token !== before.token && savedHere.clear());

function pastOwnSaves(id: string, updatedAt: string): string {
  const next = savedHere.get(`${id} ${updatedAt}`);
  return next && next !== updatedAt ? pastOwnSaves(id, next) : updatedAt;
}

export async function queueDraft(
  draft: Pick<QueuedDraft, 'id' | 'updatedAt' | 'content' | 'label'>,
): Promise<{ sent: true; record: Evaluation } | { sent: false }> {
  const keepIfRefused = useQueue.getState().items.some(({ id }) => id === draft.id);
  const queue = ownQueue();
  const key = await queue.addDraft({ ...draft, updatedAt: pastOwnSaves(draft.id, draft.updatedAt) });
  const { sent, record } = await sendNow(key, { keepIfRefused });
  const lineage = sent ? await queue.takeLineage(draft.id) : undefined;
  lineage?.from.forEach((from) => savedHere.set(`${draft.id} ${from}`, lineage.to));
  // Another round may have taken it.
  return sent ? { sent, record: record ?? (await call(evaluationsApi.get, { id: draft.id })) } : { sent };
}

type NewNote = { body: NoteBody; file?: PickedFile | null; apprenticeId: string; label: string };

export async function queueNote({ body, file, ...about }: NewNote): Promise<{ sent: boolean }> {
  const queue = ownQueue();
  const id = body.id ?? randomUUID();
  if (file) await holdFile(queue.personId, id, file);
  const held = file ? { name: file.name, mimeType: file.mimeType, size: file.size } : undefined;
  const { sent } = await sendNow(await queue.addNote({ ...about, id, body, file: held }));
  return { sent };
}

export const discardQueued = (key: string) => ownQueue().discard(key);

export async function retryQueued(key: string) {
  if (!isOnline()) throw new ApiFailure('offline');
  await ownQueue().retry(key);
  await sendNow(key, { keepIfRefused: true });
}

export const useQueuedDraft = (id: string) =>
  useQueue(({ items }) => items.find((item): item is QueuedDraft => item.kind === 'draft' && item.id === id));
