import type { Route } from '../core';

export const messageRoutes: Route[] = [];
