import type { Route } from '../core';

export const grantRoutes: Route[] = [];
