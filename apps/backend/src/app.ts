import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import { ApiError } from "./api-error.js";
import type { Dependencies } from "./dependencies.js";
import { handleError } from "./middleware/error-handler.js";
import { createRequestLogger } from "./middleware/request-logger.js";
import { ROUTES } from "./routes/route-table.js";

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set("trust proxy", config.trustedProxyCount);
  app.set("etag", false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(cors({ origin: config.allowedOrigins, exposedHeaders: ["Retry-After"] }));
  app.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });

  for (const route of ROUTES) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ":$1");
    app[route.method](expressPath, (request, response) =>
      route.handleRequest(dependencies, request, response),
    );
  }

  app.use((request) => {
    throw new ApiError("not_found", `no route matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
