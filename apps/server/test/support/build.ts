import { buildServer } from '../../../../scripts/build-server.mjs';

// Worker threads and the command run the built server.
export const setup = () => buildServer();
