import type { Route } from '../define-route';

export const rosterRoutes: Route[] = [];
