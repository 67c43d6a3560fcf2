import type { Change } from '../core';

export async function remindOfNextSteps(_change: Change): Promise<void> {}
