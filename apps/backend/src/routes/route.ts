import type { Request, Response } from "express";
import { z } from "zod";
import { ApiError, type ErrorCode } from "../api-error.js";
import { getClientNetwork } from "../auth/rate-limits.js";
import type { Session } from "../auth/sessions.js";
import type { Dependencies } from "../dependencies.js";
import { authenticateRequest } from "../middleware/authenticate.js";
import { BODY_READERS } from "../middleware/read-body.js";

/** What both Express and the OpenAPI document are built from. */
interface RouteContract<Input extends z.ZodObject, Output, Status extends number> {
  operationId: string;
  summary: string;
  method: "get" | "post" | "delete";
  /** In OpenAPI syntax: `/photos/{remoteId}`. */
  path: string;
  /** An object with any of the keys `params`, `query` and `body`. */
  input: Input;
  bodyType?: keyof typeof BODY_READERS;
  output: z.ZodType<Output>;
  outputType?: "application/json" | "image/jpeg";
  successDescriptions: Record<Status, string>;
  /** Besides the errors of validation, authentication and unavailability, which are added for each route. */
  errorCodes?: ErrorCode[];
}

export interface Route extends RouteContract<z.ZodObject, unknown, number> {
  isPublic: boolean;
  handleRequest: (
    dependencies: Dependencies,
    request: Request,
    response: Response,
  ) => Promise<void>;
}

interface HandlerContext<Caller> {
  dependencies: Dependencies;
  session: Caller;
  clientNetwork: string;
  /** Aborts when the connection closes. */
  signal: AbortSignal;
}

type RouteDefinition<
  Input extends z.ZodObject,
  Output,
  Status extends number,
  Caller,
> = RouteContract<Input, Output, Status> & {
  handle: (
    input: z.output<Input>,
    context: HandlerContext<Caller>,
  ) => Promise<{ status: NoInfer<Status>; body?: NoInfer<Output> }>;
};

export const NO_INPUT = z.object({});
export const NO_OUTPUT = z.undefined();

function parseInput<Input extends z.ZodObject>(schema: Input, input: object): z.output<Input> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError(
    "invalid_request",
    result.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("; "),
  );
}

function createRouteFactory<Caller>(
  isPublic: boolean,
  identifyCaller: (dependencies: Dependencies, request: Request) => Promise<Caller>,
) {
  return <Input extends z.ZodObject, Output, Status extends number>({
    handle,
    ...contract
  }: RouteDefinition<Input, Output, Status, Caller>): Route => ({
    ...contract,
    isPublic,
    async handleRequest(dependencies, request, response) {
      const connection = new AbortController();
      response.once("close", () => connection.abort());
      // Before the body is read, so that an anonymous client cannot make the server buffer a file.
      const session = await identifyCaller(dependencies, request);
      const body = contract.bodyType && (await BODY_READERS[contract.bodyType](request, response));
      const input = parseInput(contract.input, {
        params: request.params,
        query: request.query,
        body,
      });
      const clientNetwork = getClientNetwork(request.ip ?? "");
      const result = await handle(input, {
        dependencies,
        session,
        clientNetwork,
        signal: connection.signal,
      });
      const output = contract.output.parse(result.body);
      if (contract.outputType) response.type(contract.outputType);
      response.status(result.status).send(output);
    },
  });
}

/** A route that needs a bearer token. */
export const defineRoute = createRouteFactory<Session>(false, ({ database }, request) =>
  authenticateRequest(database, request),
);

export const definePublicRoute = createRouteFactory(true, async () => undefined);
