// An archive is a gzipped tar, written and read as a stream. Its last entry is a checksum of all before it.
import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { Header, Parser, type ReadEntry } from 'tar';

export interface Entry {
  path: string;
  bytes: Uint8Array;
}

const CHECKSUM = 'checksum';
const BLOCK = 512;
const LARGEST_ENTRY = 256 * 1024 * 1024;

const addTo = (hash: Hash, { path, bytes }: Entry) => hash.update(`${path} ${bytes.length}\n`).update(bytes);

function tarBlocks({ path, bytes }: Entry): Buffer {
  const blocks = Buffer.alloc(BLOCK + Math.ceil(bytes.length / BLOCK) * BLOCK);
  new Header({ path, size: bytes.length, type: 'File', mode: 0o600, mtime: new Date() }).encode(blocks);
  blocks.set(bytes, BLOCK);
  return blocks;
}

async function* asTar(entries: AsyncIterable<Entry>) {
  const hash = createHash('sha256');
  for await (const entry of entries) {
    addTo(hash, entry);
    yield tarBlocks(entry);
  }
  yield tarBlocks({ path: CHECKSUM, bytes: Buffer.from(hash.digest('hex')) });
  yield Buffer.alloc(2 * BLOCK);
}

/** The file appears only once it is whole and on disk, so a failure leaves an earlier archive of that name as it was. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  try {
    await pipeline(asTar(entries), createGzip({ level: 3 }), createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

async function* tarEntries(file: string): AsyncGenerator<Entry> {
  const whole: Entry[] = [];
  let failure: unknown;
  const parser = new Parser({ strict: true });
  parser.on('error', (error) => (failure ??= error));
  parser.on('entry', (entry: ReadEntry) => {
    if (entry.size > LARGEST_ENTRY) failure ??= new Error('an entry is too large');
    const chunks: Buffer[] = [];
    entry.on('end', () => whole.push({ path: entry.path, bytes: Buffer.concat(chunks) }));
    entry.on('data', (chunk) => chunks.push(chunk));
  });
  const unzipped = createGunzip();
  // A failure in either stream is thrown by the loop.
  pipeline(createReadStream(file), unzipped).catch(() => {});
  for await (const chunk of unzipped) {
    parser.write(chunk);
    if (failure) throw failure;
    yield* whole.splice(0);
  }
}

/** Throws after the last entry unless the checksum holds. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const hash = createHash('sha256');
  let matches = false;
  for await (const entry of tarEntries(file)) {
    matches = entry.path === CHECKSUM && Buffer.from(entry.bytes).toString() === hash.copy().digest('hex');
    if (entry.path === CHECKSUM) continue;
    addTo(hash, entry);
    yield entry;
  }
  if (!matches) throw new Error('its checksum does not match');
}
