import type { Route } from '../core';

export const importRoutes: Route[] = [];
