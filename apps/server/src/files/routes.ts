import type { Route } from '../core';

export const fileRoutes: Route[] = [];
