// Bundles the server and the domain package into dist/. Libraries stay outside, as the package's dependencies.
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { root } from './tools.mjs';

export async function buildServer(outdir = join(root, 'dist')) {
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: ['apps/server/src/cli.ts', 'apps/server/src/worker.ts'],
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
  });
  const written = Object.keys(metafile.outputs).map((file) => join(root, file));
  const scripts = readdirSync(outdir)
    .filter((name) => name.endsWith('.js'))
    .map((name) => join(outdir, name));
  for (const stale of scripts.filter((file) => !written.includes(file))) rmSync(stale);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildServer();
