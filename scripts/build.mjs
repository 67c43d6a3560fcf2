// Builds dist/. With --if-stale the web app, which takes a minute, is kept unless its source is newer.
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { installIfNeeded } from './install.mjs';
import { root } from './tools.mjs';

const WEB_SOURCES = ['apps/mobile/src', 'apps/mobile/public', 'apps/mobile/assets', 'packages/domain/src'];

function webIsStale() {
  const built = statSync(join(root, 'dist/web/index.html.br'), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const sources = WEB_SOURCES.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true }).map((name) => join(folder, name)),
  );
  return [...sources, 'package-lock.json', 'apps/mobile/app.json'].some(
    (file) => statSync(join(root, file)).mtimeMs > built,
  );
}

// npm runs `prepare` as the last step of an install.
if (process.env.npm_lifecycle_event !== 'prepare') installIfNeeded();

// Imported only now, since they need the libraries.
await (await import('./build-server.mjs')).buildServer();
if (!process.argv.includes('--if-stale') || webIsStale())
  await (await import('./build-web.mjs')).buildWeb({ compress: true });
