import { sql } from "kysely";
import { z } from "zod";
import { definePublicRoute, NO_INPUT } from "./route.js";

export const healthRoutes = [
  definePublicRoute({
    operationId: "checkHealth",
    summary: "Check that the server can reach PostgreSQL",
    method: "get",
    path: "/health",
    input: NO_INPUT,
    output: z.object({ status: z.literal("ok") }),
    outputType: "application/json",
    successDescriptions: { 200: "The server is ready" },
    async handle(_input, { dependencies }) {
      await sql`select 1`.execute(dependencies.database);
      return { status: 200, body: { status: "ok" as const } };
    },
  }),
];
