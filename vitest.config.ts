import { defineConfig } from 'vitest/config';

const server = { globalSetup: 'apps/server/test/support/build.ts', testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/domain/test/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          ...server,
          name: 'api',
          include: ['apps/server/test/**/*.test.ts'],
          exclude: ['apps/server/test/long'],
        },
      },
      { test: { ...server, name: 'long', include: ['apps/server/test/long/**/*.test.ts'], testTimeout: 900_000 } },
    ],
  },
});
