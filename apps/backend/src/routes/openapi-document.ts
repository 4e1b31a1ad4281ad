import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { STATUS_BY_ERROR_CODE, type ErrorCode } from "../api-error.js";
import { ROUTES } from "./route-table.js";
import type { Route } from "./route.js";

const errorSchema = z
  .object({ code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)), message: z.string() })
  .meta({ id: "ApiError" });

export function listErrorCodes(route: Route): ErrorCode[] {
  const errorCodes: ErrorCode[] = [...(route.errorCodes ?? []), "service_unavailable"];
  if (!route.isPublic) errorCodes.push("unauthenticated");
  if (route.bodyType) errorCodes.push("payload_too_large");
  if (Object.keys(route.input.shape).length > 0) errorCodes.push("invalid_request");
  return errorCodes;
}

function describeResponses(route: Route): RouteConfig["responses"] {
  const responses: RouteConfig["responses"] = {};
  for (const [status, description] of Object.entries(route.successDescriptions)) {
    responses[status] = {
      description,
      content: route.outputType && { [route.outputType]: { schema: route.output } },
    };
  }
  const errorCodes = listErrorCodes(route);
  for (const status of errorCodes.map((code) => STATUS_BY_ERROR_CODE[code])) {
    const description = errorCodes
      .filter((code) => STATUS_BY_ERROR_CODE[code] === status)
      .join(", ");
    responses[status] = { description, content: { "application/json": { schema: errorSchema } } };
  }
  return responses;
}

function describeRoute(route: Route): RouteConfig {
  const { operationId, summary, method, path, bodyType } = route;
  const { params, query, body } = route.input.shape;
  return {
    operationId,
    summary,
    method,
    path,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    request: {
      params,
      query,
      body: bodyType && { required: true, content: { [bodyType]: { schema: body } } },
    },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "bearerToken", { type: "http", scheme: "bearer" });
  for (const route of ROUTES) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Dramvine API", version: "1.0.0" },
  });
}
