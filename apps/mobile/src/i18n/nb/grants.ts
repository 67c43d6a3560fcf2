import type { grants as english } from '../en/grants';

export const grants: typeof english = {};
