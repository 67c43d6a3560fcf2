import type { Migrations } from '../database';

export type DeletionTables = Record<never, never>;

export const deletionMigrations: Migrations = {};
