import type { Migrations } from '../database';

export type GrantTables = Record<never, never>;

export const grantMigrations: Migrations = {};
