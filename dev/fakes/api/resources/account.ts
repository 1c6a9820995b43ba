import type { Route } from '../define-route';

export const accountRoutes: Route[] = [];
