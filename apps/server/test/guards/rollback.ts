import { openServices } from '../../src/core/services';
import { readSettings } from '../../src/core/settings';
import type { Database, Db } from '../../src/database';
import { emptyInstallation, serveForTest, type TestServer } from '../support';

export interface RollbackServer extends TestServer {
  /** While set, it sees each transaction that would have committed, and that transaction is then rolled back. */
  beforeRollback?: (db: Db) => unknown;
}

/** The real server and database, on which a test can try many changes from one starting point. */
export async function startRollbackServer(today: string, env: Record<string, string> = {}): Promise<RollbackServer> {
  const installation = await emptyInstallation();
  const services = await openServices(readSettings({ RATE_LIMIT: '1000000', ...installation.env, ...env }));
  const rolledBack = new Error('Rolled back');
  let server: RollbackServer | undefined = undefined;

  const transaction: Database['transaction'] = async (lock, work) => {
    const inspect = server?.beforeRollback;
    if (!inspect) return services.database.transaction(lock, work);
    let result;
    await services.database
      .transaction(lock, async (db) => {
        result = await work(db);
        await inspect(db);
        throw rolledBack;
      })
      .catch((error) => {
        if (error !== rolledBack) throw error;
      });
    return result;
  };

  // A file's removal cannot be rolled back, so none is removed.
  const files = { ...services.files, remove: async () => {} };
  const database = { ...services.database, transaction };
  server = await serveForTest({ ...services, database, files }, { today }, installation.remove);
  return server;
}
