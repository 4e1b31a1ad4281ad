import type { SignedInUser } from "@/lib/api/api-client";
import type { ServerConnection } from "@/lib/services";
import { FakeAccounts } from "./fake-server-accounts";
import { createJsonResponse, RefusalError, type Refusal } from "./fake-server-http";
import { FakePhotos } from "./fake-server-photos";

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("request.signal was aborted");
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
function waitForDuration(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, durationMs);
    signal.addEventListener("abort", () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** The server in memory, without its rate limits, quota and image decoding. */
export class FakeServer implements ServerConnection {
  readonly baseUrl = "https://fake-server.invalid";
  /** Every request, including those that failed. */
  readonly requests: { method: string; path: string }[] = [];
  /** Elapses before a request is applied. The other switches are read after it. */
  latencyMs = 0;
  isOffline = false;
  /** The response to every request. */
  refusal?: Refusal;
  /** Applies each request, then fails as a network error. */
  dropsResponses = false;

  private readonly accounts = new FakeAccounts();
  private readonly photosByUserId = new Map<string, FakePhotos>();

  // A property, because `ApiClient` calls it without `this`.
  fetch = async (request: Request): Promise<Response> => {
    this.requests.push({ method: request.method, path: new URL(request.url).pathname });
    assertNotAborted(request.signal);
    if (this.latencyMs > 0) await waitForDuration(this.latencyMs, request.signal);
    assertNotAborted(request.signal);
    if (this.isOffline) throw new TypeError("request failed because isOffline is true");
    const response = await this.routeRequest(request).catch((error: unknown) => {
      if (error instanceof RefusalError) return error.toResponse();
      throw error;
    });
    assertNotAborted(request.signal);
    if (this.dropsResponses) throw new TypeError("request failed because dropsResponses is true");
    return response;
  };

  createUser(email: string, password: string): SignedInUser {
    return this.accounts.register({ email, password });
  }

  /** In ascending order. */
  listPhotoIds(userId: string): string[] {
    return this.getPhotos(userId)
      .listPhotos()
      .map((photo) => photo.photoId);
  }

  revokeTokens(): void {
    this.accounts.userIdsByToken.clear();
  }

  private getPhotos(userId: string): FakePhotos {
    const photos = this.photosByUserId.get(userId) ?? new FakePhotos();
    this.photosByUserId.set(userId, photos);
    return photos;
  }

  private async routeRequest(request: Request): Promise<Response> {
    if (this.refusal) throw new RefusalError(this.refusal, "refusal is set");
    const { pathname, searchParams } = new URL(request.url);
    const remoteId = /^\/photos\/([^/]+)$/.exec(pathname)?.[1] ?? "";
    const route = `${request.method} ${remoteId ? "/photos/{remoteId}" : pathname}`;
    if (route === "POST /auth/register")
      return createJsonResponse(201, this.accounts.register(await request.json()));
    if (route === "POST /auth/login")
      return createJsonResponse(200, this.accounts.logIn(await request.json()));

    const { userId, token } = this.accounts.authenticateRequest(request);
    const photos = this.getPhotos(userId);
    switch (route) {
      case "POST /auth/logout":
        this.accounts.userIdsByToken.delete(token);
        return new Response(null, { status: 204 });
      case "DELETE /account":
        this.accounts.deleteUser(userId);
        this.photosByUserId.delete(userId);
        return new Response(null, { status: 204 });
      case "POST /photos":
        return photos.handleUpload(request);
      case "GET /photos":
        return photos.handleList(searchParams);
      case "GET /photos/{remoteId}":
        return photos.handleDownload(remoteId);
      case "DELETE /photos/{remoteId}":
        return photos.handleDelete(remoteId);
      default:
        throw new RefusalError({ status: 404, code: "not_found" }, `no route matches "${route}"`);
    }
  }
}
