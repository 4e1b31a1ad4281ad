import createClient, { type Client } from "openapi-fetch";
import type { ServerConnection } from "../services";
import { ResponseError, UnreachableError } from "./api-error";
import type { components, paths } from "./schema";

export const REQUEST_TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 90_000;
const PAGE_SIZE = 1000;

export type RemotePhoto = components["schemas"]["RemotePhoto"];
export type SignedInUser = components["schemas"]["SignedInUser"];

export interface Credentials {
  email: string;
  password: string;
}

interface FetchResult<Data> {
  data?: Data;
  error?: components["schemas"]["ApiError"];
  response: Response;
}

/** The timeout covers the response body too. Neither platform's networking has one of its own. */
async function sendRequest<Data>(
  send: (signal: AbortSignal) => Promise<FetchResult<Data>>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<FetchResult<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const result = await send(controller.signal)
    .catch((cause: unknown) => {
      throw new UnreachableError(
        controller.signal.aborted ? `no response within ${timeoutMs} ms` : "request failed",
        { cause },
      );
    })
    .finally(() => clearTimeout(timer));
  const { ok, status, headers } = result.response;
  if (ok) return result;
  const retryAfterSeconds = Number(headers.get("Retry-After"));
  throw new ResponseError(
    status,
    result.error?.code,
    retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  );
}

function getData<Data>({ data, response }: FetchResult<Data>): Data {
  if (data === undefined)
    throw new UnreachableError(`response with status ${response.status} has no body`);
  return data;
}

/** A Wi-Fi sign-in page answers any request with 200, which must not count as a confirmation. */
function assertNoContent({ response }: FetchResult<unknown>): void {
  if (response.status !== 204)
    throw new UnreachableError(`status must be 204, received ${response.status}`);
}

/** Every method rejects with an `UnreachableError` or a `ResponseError`. */
export class ApiClient {
  private readonly client: Client<paths>;

  constructor({ baseUrl, fetch }: ServerConnection, token?: string) {
    this.client = createClient<paths>({
      baseUrl,
      fetch,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
  }

  async register(body: Credentials): Promise<SignedInUser> {
    return getData(
      await sendRequest((signal) => this.client.POST("/auth/register", { body, signal })),
    );
  }

  async logIn(body: Credentials): Promise<SignedInUser> {
    return getData(
      await sendRequest((signal) => this.client.POST("/auth/login", { body, signal })),
    );
  }

  async logOut(): Promise<void> {
    assertNoContent(await sendRequest((signal) => this.client.POST("/auth/logout", { signal })));
  }

  async deleteAccount(): Promise<void> {
    assertNoContent(await sendRequest((signal) => this.client.DELETE("/account", { signal })));
  }

  /** Returns the remote id. */
  async uploadPhoto(bottleId: string, photoId: string, file: Blob): Promise<string> {
    const formData = new FormData();
    formData.append("bottleId", bottleId);
    formData.append("photoId", photoId);
    formData.append("file", file, `${photoId}.jpg`);
    // The generated type of a binary field is string, so `body` only satisfies the type checker.
    const options = { body: { bottleId, photoId, file: "" }, bodySerializer: () => formData };
    const { remoteId } = getData(
      await sendRequest(
        (signal) => this.client.POST("/photos", { ...options, signal }),
        TRANSFER_TIMEOUT_MS,
      ),
    );
    // JSON from something other than the server must not mark the photo as synced.
    if (remoteId !== photoId)
      throw new UnreachableError(`remoteId must be "${photoId}", received "${remoteId}"`);
    return remoteId;
  }

  async listPhotos(pageSize = PAGE_SIZE): Promise<RemotePhoto[]> {
    const photos: RemotePhoto[] = [];
    let cursor: string | undefined;
    do {
      const params = { query: { cursor, limit: pageSize } };
      const page = getData(
        await sendRequest((signal) => this.client.GET("/photos", { params, signal })),
      );
      photos.push(...page.photos);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return photos;
  }

  async downloadPhoto(remoteId: string): Promise<Uint8Array> {
    const result = await sendRequest(
      (signal) =>
        this.client.GET("/photos/{remoteId}", {
          params: { path: { remoteId } },
          parseAs: "arrayBuffer",
          signal,
        }),
      TRANSFER_TIMEOUT_MS,
    );
    const contentType = result.response.headers.get("Content-Type");
    if (contentType !== "image/jpeg")
      throw new UnreachableError(`Content-Type must be "image/jpeg", received "${contentType}"`);
    return new Uint8Array(getData(result));
  }

  async deletePhoto(remoteId: string): Promise<void> {
    assertNoContent(
      await sendRequest((signal) =>
        this.client.DELETE("/photos/{remoteId}", { params: { path: { remoteId } }, signal }),
      ),
    );
  }
}
