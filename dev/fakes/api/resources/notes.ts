import type { Route } from '../define-route';

export const noteRoutes: Route[] = [];
