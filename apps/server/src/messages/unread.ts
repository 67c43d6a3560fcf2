import type { Reading } from '../core';

export async function countUnreadMessages(_context: Reading): Promise<number> {
  return 0;
}
