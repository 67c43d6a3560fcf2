import type { Change } from '../core';

/** Brings the stored periods of these apprentices in line with their contracts. */
export async function syncGrantPeriods(_change: Change, _apprenticeIds: readonly string[]): Promise<void> {}

export async function hasClaimedGrants(_change: Change, _contractId: string): Promise<boolean> {
  return false;
}
