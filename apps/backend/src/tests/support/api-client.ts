import { randomUUID } from "node:crypto";
import { Agent, request as createHttpRequest, type ClientRequest } from "node:http";
import supertest, { type Response, type Test } from "supertest";
import { expect } from "vitest";
import { z } from "zod";
import { createOpenApiDocument } from "../../routes/openapi-document.js";
import type { Route } from "../../routes/route.js";
import { CLEAN_JPEG } from "./jpeg-fixtures.js";

export const EMAIL = "ada@example.com";
export const PASSWORD = "correct horse battery";
export const MULTIPART_TYPE = "multipart/form-data; boundary=test-boundary";

const OPENAPI_PATHS = Object.entries(createOpenApiDocument().paths ?? {});
const keepAliveAgent = new Agent({ keepAlive: true });
const signedInUserSchema = z.object({ token: z.string(), userId: z.guid() });

function assertResponseIsDeclared(method: Route["method"], path: string, response: Response): void {
  const operation = OPENAPI_PATHS.find(([template]) =>
    new RegExp(`^${template.replace(/\{\w+\}/g, "[^/]+")}(\\?|$)`).test(path),
  )?.[1][method];
  if (!operation) return;
  const declaration = operation.responses?.[response.status];
  expect(declaration, `OpenAPI response ${response.status} of ${method} ${path}`).toBeDefined();
  if (response.status >= 400) expect(declaration.description).toContain(response.body.code);
}

/** Fails any test that receives a status or error code which the OpenAPI document does not declare. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  withToken(token: string | undefined): ApiClient {
    return new ApiClient(this.baseUrl, token);
  }

  sendRequest(method: Route["method"], path: string): Test {
    const server = supertest(this.baseUrl);
    const request = server[method](path).agent(keepAliveAgent);
    if (this.token) request.auth(this.token, { type: "bearer" });
    return request.expect((response) => assertResponseIsDeclared(method, path, response));
  }

  register({ email = EMAIL, password = PASSWORD } = {}): Test {
    return this.sendRequest("post", "/auth/register").send({ email, password });
  }

  logIn({ email = EMAIL, password = PASSWORD } = {}): Test {
    return this.sendRequest("post", "/auth/login").send({ email, password });
  }

  /** Registers an account and returns a client that is signed in to it. */
  async createUser(email = EMAIL): Promise<ApiClient> {
    const { body } = await this.register({ email }).expect(201);
    return this.withToken(signedInUserSchema.parse(body).token);
  }

  uploadPhoto({
    photoId,
    bottleId,
    file,
  }: { photoId?: string; bottleId?: string; file?: Buffer } = {}): Test {
    return this.sendRequest("post", "/photos")
      .field({ photoId: photoId ?? randomUUID(), bottleId: bottleId ?? randomUUID() })
      .attach("file", file ?? CLEAN_JPEG, "photo.jpg");
  }

  /** Starts a chunked upload, which has no Content-Length. The caller writes the body. */
  openUpload(): ClientRequest {
    return createHttpRequest(`${this.baseUrl}/photos`, {
      method: "POST",
      agent: keepAliveAgent,
      headers: { Authorization: `Bearer ${this.token}`, "Content-Type": MULTIPART_TYPE },
    });
  }

  async listPhotoIds(): Promise<string[]> {
    const { body } = await this.sendRequest("get", "/photos").expect(200);
    const photos = z.array(z.object({ photoId: z.string() })).parse(body.photos);
    return photos.map((photo) => photo.photoId);
  }
}

/** Node's client stops writing a body once it has the response, which would delay the server's shutdown. */
export function closeClientConnections(): void {
  keepAliveAgent.destroy();
}

export function buildMultipartBody(file: Buffer = CLEAN_JPEG): Buffer {
  const partPrefix = "--test-boundary\r\nContent-Disposition: form-data; name=";
  return Buffer.concat([
    Buffer.from(`${partPrefix}"photoId"\r\n\r\n${randomUUID()}\r\n`),
    Buffer.from(`${partPrefix}"bottleId"\r\n\r\n${randomUUID()}\r\n`),
    Buffer.from(`${partPrefix}"file"; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`),
    file,
    Buffer.from("\r\n--test-boundary--\r\n"),
  ]);
}

export function buildErrorResponse(status: number, code: string) {
  return { status, body: { code, message: expect.any(String) } };
}
