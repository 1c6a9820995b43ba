import type { Route } from '../define-route';

export const projectRoutes: Route[] = [];
