import { readSettings } from '../../src/core/settings';
import { openSqlite } from '../../src/database/sqlite';
import type { FileStore } from '../../src/files/store';
import { serveForTest, type TestServer, type TestServerOptions } from './server';

function memoryFileStore(): FileStore {
  const files = new Map<string, Uint8Array>();
  return {
    write: async (id, bytes) => void files.set(id, bytes),
    read: async (id) => files.get(id) ?? Promise.reject(new Error(`No file ${id}`)),
    remove: async (id) => void files.delete(id),
    ids: async () => [...files.keys()],
  };
}

/** The same server with its database and files in memory. Any seeded user signs in with any password and gets a fixed token. */
export function startStandIn(options: TestServerOptions = {}): Promise<TestServer> {
  return serveForTest(
    {
      settings: readSettings({ PORT: '0', ...options.env }),
      database: openSqlite(':memory:'),
      files: memoryFileStore(),
      credentials: { passwordMatches: async () => true, newSecret: () => 'stand-in' },
      clock: () => new Date(),
    },
    options,
  );
}
