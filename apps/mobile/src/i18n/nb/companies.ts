import type { companies as english } from '../en/companies';

export const companies: typeof english = {};
