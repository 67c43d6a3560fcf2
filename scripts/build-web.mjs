// Exports the web app to dist/web, with compressed copies for the server to send as they are.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportApp, root } from './tools.mjs';

/** Tells the service worker which files make up this release. */
function stampServiceWorker(folder) {
  const worker = join(folder, 'service-worker.js');
  const names = readdirSync(folder, { recursive: true })
    .filter((name) => statSync(join(folder, name)).isFile() && !/^(service-worker\.js|metadata\.json)$/.test(name))
    .sort();
  const hash = createHash('sha256');
  for (const name of names) hash.update(readFileSync(join(folder, name)));
  const release = {
    name: hash.digest('hex').slice(0, 16),
    files: names.map((name) => `/${name.replaceAll(sep, '/')}`),
  };
  const source = readFileSync(worker, 'utf8');
  writeFileSync(
    worker,
    source.replace(/^const release = .*$/m, () => `const release = ${JSON.stringify(release)};`),
  );
}

export async function buildWeb({ compress }) {
  const folder = join(root, 'dist/web');
  exportApp(['web'], folder);
  stampServiceWorker(folder);
  if (!compress) return;
  const compressible = readdirSync(folder, { recursive: true }).filter((name) =>
    /\.(js|css|html|ttf|json|ico)$/.test(name),
  );
  await Promise.all(
    compressible.map(async (name) => {
      const file = join(folder, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildWeb({ compress: false });
