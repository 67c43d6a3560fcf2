import type { Change } from '../core';

export async function clearUnattachedFiles(_change: Change): Promise<void> {}
