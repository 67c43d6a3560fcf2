import type { Change } from '../core';

export async function remindOfDeletionDeadlines(_change: Change): Promise<void> {}
