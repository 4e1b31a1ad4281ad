import { ApiClient, REQUEST_TIMEOUT_MS, TRANSFER_TIMEOUT_MS } from "@/lib/api/api-client";
import { UnreachableError } from "@/lib/api/api-error";
import { FakeServer } from "../../../../../../dev/fakes/fake-server";
import { advanceClock, installFakeClock } from "../../helpers/fake-clock";
import { createFixtureId } from "../../helpers/fixtures";

installFakeClock();

const CREDENTIALS = { email: "ana@example.com", password: "correct horse battery" };
const ID = createFixtureId();

const OPERATIONS: {
  name: string;
  timeoutMs: number;
  send: (client: ApiClient) => Promise<unknown>;
}[] = [
  {
    name: "register",
    timeoutMs: REQUEST_TIMEOUT_MS,
    send: (client) => client.register(CREDENTIALS),
  },
  { name: "logIn", timeoutMs: REQUEST_TIMEOUT_MS, send: (client) => client.logIn(CREDENTIALS) },
  { name: "logOut", timeoutMs: REQUEST_TIMEOUT_MS, send: (client) => client.logOut() },
  {
    name: "deleteAccount",
    timeoutMs: REQUEST_TIMEOUT_MS,
    send: (client) => client.deleteAccount(),
  },
  { name: "listPhotos", timeoutMs: REQUEST_TIMEOUT_MS, send: (client) => client.listPhotos() },
  { name: "deletePhoto", timeoutMs: REQUEST_TIMEOUT_MS, send: (client) => client.deletePhoto(ID) },
  {
    name: "downloadPhoto",
    timeoutMs: TRANSFER_TIMEOUT_MS,
    send: (client) => client.downloadPhoto(ID),
  },
  {
    name: "uploadPhoto",
    timeoutMs: TRANSFER_TIMEOUT_MS,
    send: (client) => client.uploadPhoto(ID, ID, new Blob([])),
  },
];

function createClientWithResponse(response: Response): ApiClient {
  return new ApiClient({ baseUrl: "https://fake-server.invalid", fetch: async () => response });
}

it.each(OPERATIONS)(
  "rejects $name after $timeoutMs ms without a response",
  async ({ send, timeoutMs }) => {
    const server = new FakeServer();
    server.latencyMs = timeoutMs * 2;
    const onRejected = jest.fn();
    send(new ApiClient(server)).catch(onRejected);

    await advanceClock(timeoutMs - 1);
    expect(onRejected).not.toHaveBeenCalled();
    await advanceClock(1);
    expect(onRejected).toHaveBeenCalledWith(expect.any(UnreachableError));
  },
);

it.each(OPERATIONS)("rejects $name when a captive portal responds with 200", async ({ send }) => {
  const client = createClientWithResponse(new Response("<html>Sign in to Wi-Fi</html>"));

  await expect(send(client)).rejects.toThrow(UnreachableError);
});

it("rejects an upload when the response lacks the photo's remoteId", async () => {
  const client = createClientWithResponse(new Response("{}"));

  await expect(client.uploadPhoto(ID, ID, new Blob([]))).rejects.toThrow(UnreachableError);
});

it("reports the status, code and Retry-After of an error response", async () => {
  const server = new FakeServer();
  server.refusal = { status: 429, code: "rate_limited", retryAfterSeconds: 7 };

  await expect(new ApiClient(server).logIn(CREDENTIALS)).rejects.toMatchObject({
    status: 429,
    code: "rate_limited",
    retryAfterMs: 7000,
  });
});

it("reports no code when a proxy sends the error response", async () => {
  const client = createClientWithResponse(new Response("Bad Gateway", { status: 502 }));

  await expect(client.listPhotos()).rejects.toMatchObject({ status: 502, code: undefined });
});
