import type { Reading } from '../core';

export async function countAwaitingClaim(_context: Reading): Promise<number> {
  return 0;
}
