import type { Route } from '../core';

export const followUpRoutes: Route[] = [];
