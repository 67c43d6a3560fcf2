import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));
export const mobile = join(root, 'apps/mobile');

const quietExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command to its end, and ends this process too if it fails. */
export function run(command, args, cwd = root) {
  const { status } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...quietExpo },
    // The standard output of `npm pack` must hold nothing but the file's name.
    stdio: ['ignore', process.env.npm_lifecycle_event === 'prepare' ? process.stderr : 'inherit', 'inherit'],
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function exportApp(platforms, folder, extra = []) {
  run(
    'npx',
    ['expo', 'export', ...platforms.flatMap((name) => ['--platform', name]), '--output-dir', folder, ...extra],
    mobile,
  );
}
