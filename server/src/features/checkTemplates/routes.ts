import type { Route } from '../../http/route.js';

export const checkTemplateRoutes: Route[] = [];
