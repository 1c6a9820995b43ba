import type { Route } from '../define-route';

export const courseEditingRoutes: Route[] = [];
