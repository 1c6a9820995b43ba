import type { Route } from '../define-route';

export const portfolioRoutes: Route[] = [];
