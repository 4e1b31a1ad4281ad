import { authRoutes } from "./auth.routes.js";
import { healthRoutes } from "./health.routes.js";
import { photoRoutes } from "./photos.routes.js";
import type { Route } from "./route.js";

export const ROUTES: readonly Route[] = [...authRoutes, ...photoRoutes, ...healthRoutes];
