import { afterAll, beforeAll } from 'vitest';
import { openOffice, startTestServer, type TestOffice, type TestServer } from '../support';

/** One server for the test file, with its clock on `today`. Gives a way to open a new office there. */
export function useOffices(today: string): () => Promise<TestOffice> {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ today })));
  afterAll(() => server.close());
  return () => openOffice(server);
}

/** The office with one apprenticeship, and everyone in it by name. */
export const withApprenticeship = async (office: TestOffice) => ({
  office,
  admin: office.admin,
  ...(await office.addApprenticeship()),
});
