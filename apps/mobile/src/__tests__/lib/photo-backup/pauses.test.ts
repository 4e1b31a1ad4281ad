import { advanceClock, installFakeClock } from "../../helpers/fake-clock";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";
import { createSignedInPhone, RETRY_SCHEDULE_MS, SERVER_ERROR } from "../../helpers/test-phone";

installFakeClock();
silenceHandledErrors();

const RATE_LIMIT = { status: 429, code: "rate_limited" } as const;
const HOUR_MS = 3_600_000;

it("expires the session and sends nothing more after a 401", async () => {
  const { phone, server } = await createSignedInPhone();
  server.revokeTokens();
  await phone.addBottle(2);

  await advanceClock(RETRY_SCHEDULE_MS);

  expect(phone.getStatus()).toBe("expired");
  expect(server.requests).toHaveLength(1);
});

it("resumes at sign-in after a 401", async () => {
  const { phone, server, user } = await createSignedInPhone();
  server.revokeTokens();
  const photo = await phone.addBottle();

  await phone.signIn(user);

  expect(phone.getUploadState(photo)).toBe("synced");
});

it("keeps a new session when a request of the previous one gets a 401", async () => {
  const { phone, server, user } = await createSignedInPhone();
  server.latencyMs = 1000;
  const photo = await phone.addBottle();
  server.latencyMs = 0;
  await phone.signOut();
  await phone.signIn(user);

  await advanceClock(1000);

  expect(phone.getStatus()).toBe("signed-in");
  expect(phone.getUploadState(photo)).toBe("synced");
});

it.each([
  { retryAfterSeconds: 300, pauseMs: 300_000 },
  { retryAfterSeconds: undefined, pauseMs: 30_000 },
  { retryAfterSeconds: 2 ** 31, pauseMs: HOUR_MS },
])(
  "pauses every job for $pauseMs ms on a 429 with Retry-After $retryAfterSeconds",
  async ({ retryAfterSeconds, pauseMs }) => {
    const { phone, server } = await createSignedInPhone();
    server.refusal = { ...RATE_LIMIT, retryAfterSeconds };
    await phone.addBottle(2);
    server.refusal = undefined;

    await advanceClock(pauseMs - 1);
    expect(server.requests).toHaveLength(1);
    await advanceClock(1);
    expect(phone.getSummary().syncedCount).toBe(2);
  },
);

it("counts no failed attempt when every response is a 429", async () => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = RATE_LIMIT;
  await phone.addBottle();

  await advanceClock(RETRY_SCHEDULE_MS);

  expect(phone.getSummary()).toMatchObject({ failedUploadCount: 0, failureMessages: [] });
});

it("keeps waiting for Retry-After when the network returns", async () => {
  const { phone, server } = await createSignedInPhone();
  server.refusal = { ...RATE_LIMIT, retryAfterSeconds: 300 };
  await phone.addBottle();

  await phone.setOnline(true);

  expect(server.requests).toHaveLength(1);
});

it.each([RATE_LIMIT, SERVER_ERROR])(
  "continues after a $status when the phone's clock is set back",
  async (refusal) => {
    const { phone, server } = await createSignedInPhone();
    server.refusal = refusal;
    const photo = await phone.addBottle();
    server.refusal = undefined;

    jest.setSystemTime(Date.now() - 24 * HOUR_MS);
    await advanceClock(30_000);

    expect(phone.getUploadState(photo)).toBe("synced");
  },
);
