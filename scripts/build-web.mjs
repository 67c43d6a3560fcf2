// Exports the web app to dist/web, with compressed copies for the server to send as they are.
import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportApp, root } from './tools.mjs';

export async function buildWeb({ compress }) {
  const folder = join(root, 'dist/web');
  exportApp(['web'], folder);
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
