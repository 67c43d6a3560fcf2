import type { Route } from '../core';

export const deletionRoutes: Route[] = [];
