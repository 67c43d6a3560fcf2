// One person's queue. It holds no state but what is stored, so a restart or a second tab sees the same.
import { areas, type Evaluation, type EvaluationContent } from '@laeretid/domain';
import { ApiFailure } from '../api/apiFailure';
import { ownPrefix, QUEUE_FORMAT, type NoteBody, type Queued, type QueuedDraft, type QueuedNote } from './items';

export type QueuePorts = {
  storage: {
    getAllKeys(): Promise<readonly string[]>;
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
  /** Runs one piece of work at a time under each name. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  putDraft(id: string, body: EvaluationContent & { updatedAt: string }): Promise<Evaluation>;
  getEvaluation(id: string): Promise<Evaluation>;
  postNote(body: NoteBody): Promise<unknown>;
  upload(noteId: string, file: NonNullable<QueuedNote['file']>): Promise<string>;
  dropFile(noteId: string): Promise<void>;
  onChange(): Promise<void>;
};

/** The versions of an evaluation that this device's own saves have replaced, and the one that they led to. */
type Lineage = { from: string[]; to: string };

const fingerprint = ({ ratings, comments, summary, goals }: EvaluationContent) =>
  JSON.stringify([areas.map((area) => [ratings[area] ?? 0, comments[area] ?? '']), summary, goals]);

const mayPassLater = ({ isPassing, kind, reply }: ApiFailure) =>
  isPassing || kind === 'signedOut' || reply?.code === 'too_many_requests';

export function openQueue(personId: string, ports: QueuePorts) {
  const { storage, exclusively } = ports;
  const prefix = `${ownPrefix(personId)}queue.`;
  const lineageKey = (id: string) => `${ownPrefix(personId)}lineage.${id}`;
  const read = async <T>(key: string) =>
    (JSON.parse((await storage.getItem(key)) ?? 'null') ?? undefined) as T | undefined;

  async function list(): Promise<Queued[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const items = await Promise.all(keys.map((key) => read<Queued>(key)));
    return items.filter((item) => item !== undefined).sort((a, b) => a.order - b.order);
  }

  /** Replaces an item by what `next` makes of the stored one; nothing removes it. */
  async function change<T extends Queued>(key: string, next: (stored?: T) => Promise<T | undefined> | T | undefined) {
    const item = await exclusively('store', async () => {
      const changed = await next(await read<T>(key));
      await (changed ? storage.setItem(key, JSON.stringify(changed)) : storage.removeItem(key));
      return changed;
    });
    await ports.onChange();
    return item;
  }

  const nextOrder = async () => ((await list()).at(-1)?.order ?? 0) + 1;

  async function addDraft(draft: Pick<QueuedDraft, 'id' | 'updatedAt' | 'content' | 'label'>) {
    const key = `${prefix}draft.${draft.id}`;
    await change<QueuedDraft>(key, async (earlier) => {
      const lineage = await read<Lineage>(lineageKey(draft.id));
      const updatedAt = lineage?.from.includes(draft.updatedAt) ? lineage.to : draft.updatedAt;
      const order = earlier?.order ?? (await nextOrder());
      return {
        ...draft,
        format: QUEUE_FORMAT,
        kind: 'draft',
        key,
        order,
        updatedAt,
        unanswered: earlier?.unanswered ?? [],
      };
    });
    return key;
  }

  async function addNote(note: Pick<QueuedNote, 'id' | 'apprenticeId' | 'body' | 'file' | 'label'>) {
    const key = `${prefix}note.${note.id}`;
    await change<QueuedNote>(key, async () => ({
      ...note,
      format: QUEUE_FORMAT,
      kind: 'note',
      key,
      order: await nextOrder(),
    }));
    return key;
  }

  async function discard(key: string) {
    const item = await read<Queued>(key);
    await change(key, () => undefined);
    if (item?.kind === 'note' && item.file) await ports.dropFile(item.id);
  }

  async function putPastOwnSaves({ id, content, updatedAt, unanswered }: QueuedDraft) {
    try {
      return await ports.putDraft(id, { ...content, updatedAt });
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.kind !== 'conflict') throw error;
      const current = await ports.getEvaluation(id);
      const held = fingerprint(current);
      if (held === fingerprint(content)) return current;
      if (!unanswered.some((sent) => fingerprint(sent) === held)) throw error;
      return ports.putDraft(id, { ...content, updatedAt: current.updatedAt });
    }
  }

  async function sendDraft(key: string) {
    const item = await change<QueuedDraft>(key, (stored) => {
      if (!stored) return;
      const others = stored.unanswered.filter((sent) => fingerprint(sent) !== fingerprint(stored.content));
      return { ...stored, unanswered: [...others, stored.content] };
    });
    if (!item) return;
    const record = await putPastOwnSaves(item);
    await change<QueuedDraft>(key, async (stored) => {
      // A form that is still open holds the old `updatedAt`, and must not conflict with its own save.
      const earlier = await read<Lineage>(lineageKey(item.id));
      const from = [...(earlier?.to === item.updatedAt ? earlier.from : []), item.updatedAt];
      await storage.setItem(lineageKey(item.id), JSON.stringify({ from, to: record.updatedAt } satisfies Lineage));
      const savedAgain = stored && fingerprint(stored.content) !== fingerprint(item.content);
      return savedAgain ? { ...stored, updatedAt: record.updatedAt, unanswered: [] } : undefined;
    });
    return record;
  }

  async function sendNote({ key, id, body, file }: QueuedNote) {
    const post = (url?: string) => ports.postNote({ ...body, id, ...(url && { attachmentUrl: url }) });
    const uploadAndPost = async () => {
      if (!file) return post();
      const url = await ports.upload(id, file);
      const kept = await change<QueuedNote>(key, (stored) => stored && { ...stored, file: { ...file, url } });
      if (kept) await post(url);
    };
    if (!file?.url) await uploadAndPost();
    else {
      // The server clears an upload that no record took in time.
      await post(file.url).catch((error: unknown) => {
        if (error instanceof ApiFailure && error.reply?.code === 'unknown_file') return uploadAndPost();
        throw error;
      });
    }
    await discard(key);
  }

  /** Sends what waits, in order, and resolves to the drafts that were saved and to why anything was not. */
  const flush = () =>
    exclusively('send', async () => {
      const sent = new Map<string, Evaluation | undefined>();
      const failures = new Map<string, ApiFailure>();
      for (const { key } of await list()) {
        const item = await read<Queued>(key);
        if (!item || item.refusal) continue;
        try {
          sent.set(key, item.kind === 'draft' ? await sendDraft(key) : void (await sendNote(item)));
        } catch (error) {
          if (!(error instanceof ApiFailure)) throw error;
          failures.set(key, error);
          // A fault in the server over one item must not hold up the rest.
          if (error.reply?.code === 'server_fault') continue;
          if (mayPassLater(error)) break;
          await change<Queued>(
            key,
            (stored) => stored && { ...stored, refusal: { kind: error.kind, reply: error.reply } },
          );
        }
      }
      return { sent, failures };
    });

  const retry = (key: string) => change<Queued>(key, (stored) => stored && { ...stored, refusal: undefined });

  async function takeLineage(id: string) {
    const lineage = await read<Lineage>(lineageKey(id));
    await storage.removeItem(lineageKey(id));
    return lineage;
  }

  return { takeLineage, list, addDraft, addNote, discard, retry, flush };
}
