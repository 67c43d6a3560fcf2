import type { followUp as english } from '../en/follow-up';

export const followUp: typeof english = {};
