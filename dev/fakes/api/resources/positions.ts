import type { Route } from '../define-route';

export const positionRoutes: Route[] = [];
