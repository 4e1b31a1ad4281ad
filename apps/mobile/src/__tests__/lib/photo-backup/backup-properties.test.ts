import * as fc from "fast-check";
import { FakeServer } from "../../../../../../dev/fakes/fake-server";
import { advanceClock, installFakeClock } from "../../helpers/fake-clock";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";
import {
  createSignedInPhone,
  createTestUser,
  RETRY_SCHEDULE_MS,
  SERVER_ERROR,
  TestPhone,
  type TestUser,
} from "../../helpers/test-phone";

installFakeClock();
silenceHandledErrors();

const SEED = 20270110;
/** Constant, so that requests arrive in the order in which they were sent. */
const LATENCY_MS = 1000;

const NO_FAULT = { refusal: undefined, dropsResponses: false };
const FAULTS = [
  NO_FAULT,
  { ...NO_FAULT, dropsResponses: true },
  { ...NO_FAULT, refusal: SERVER_ERROR },
  { ...NO_FAULT, refusal: { status: 403, code: "quota_exceeded" } },
  { ...NO_FAULT, refusal: { status: 429, code: "rate_limited", retryAfterSeconds: 60 } },
] as const;

const actionArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("addBottle"),
      photoCount: fc.integer({ min: 1, max: 3 }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom("deleteBottle", "deletePhoto", "loseFile"),
      index: fc.nat(9),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("wait"),
      durationMs: fc.constantFrom(500, 5000, 30_000, RETRY_SCHEDULE_MS),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant("signIn"), userIndex: fc.constantFrom(0, 1) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constantFrom("signOut", "restart", "retry", "revokeTokens") }),
  },
  fc.record({ type: fc.constant("setOnline"), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant("setFault"), fault: fc.constantFrom(...FAULTS) }),
);

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Scenario {
  phone: TestPhone;
  server: FakeServer;
  users: [TestUser, TestUser];
  /** The model: every photo that the user added and has not deleted. */
  expectedPhotoIds: Set<string>;
}

async function applyPhotoAction(
  { phone, server, users, expectedPhotoIds }: Scenario,
  { type, index }: Extract<Action, { index: number }>,
): Promise<void> {
  const photos = phone.listPhotos();
  const photo = photos[index % photos.length];
  if (!photo) return;
  switch (type) {
    case "deletePhoto":
      expectedPhotoIds.delete(photo.id);
      return phone.deletePhoto(photo);
    case "deleteBottle":
      phone.getEntry(photo.bottleId).photos.forEach(({ id }) => expectedPhotoIds.delete(id));
      return phone.deleteBottle(photo.bottleId);
    case "loseFile":
      // Only a photo that an account holds can be restored.
      if (users.some(({ userId }) => server.listPhotoIds(userId).includes(photo.id)))
        await phone.device.photoFiles.deleteFile(photo.localUri);
  }
}

async function applyAction(scenario: Scenario, action: Action): Promise<void> {
  const { phone, server, users, expectedPhotoIds } = scenario;
  switch (action.type) {
    case "addBottle": {
      const { bottleId } = await phone.addBottle(action.photoCount);
      return phone.getEntry(bottleId).photos.forEach(({ id }) => expectedPhotoIds.add(id));
    }
    case "wait":
      return advanceClock(action.durationMs);
    case "signIn":
      await phone.signOut();
      if (server.isOffline || server.refusal || server.dropsResponses) return;
      return phone.signIn(users[action.userIndex]);
    case "signOut":
      return phone.signOut();
    case "restart":
      return phone.restart();
    case "retry":
      return phone.getStatus() === "signed-in" ? phone.retryFailedJobs() : undefined;
    case "revokeTokens":
      return server.revokeTokens();
    case "setOnline":
      return phone.setOnline(action.isOnline);
    case "setFault":
      Object.assign(server, action.fault);
      return;
    default:
      return applyPhotoAction(scenario, action);
  }
}

/** Removes the faults and runs each account's queue twice: a lost file may exist in only one account. */
async function drainQueues({ phone, server, users }: Scenario): Promise<void> {
  Object.assign(server, NO_FAULT);
  await phone.setOnline(true);
  for (const user of [...users, ...users]) {
    await phone.signOut();
    await phone.signIn(user);
    await phone.retryFailedJobs();
    await advanceClock(RETRY_SCHEDULE_MS);
  }
}

it("ends with both accounts holding exactly the undeleted photos after any sequence of actions", async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { maxLength: 40, size: "max" }),
    async (actions) => {
      jest.clearAllTimers();
      const { phone, server, user } = await createSignedInPhone();
      const otherUser = createTestUser(server, "ben@example.com");
      const scenario: Scenario = {
        phone,
        server,
        users: [user, otherUser],
        expectedPhotoIds: new Set(),
      };
      server.latencyMs = LATENCY_MS;

      for (const action of actions) await applyAction(scenario, action);
      await drainQueues(scenario);

      const expectedPhotoIds = [...scenario.expectedPhotoIds].sort();
      expect(server.listPhotoIds(user.userId)).toEqual(expectedPhotoIds);
      expect(server.listPhotoIds(otherUser.userId)).toEqual(expectedPhotoIds);
      expect(phone.getSummary()).toMatchObject({
        syncedCount: expectedPhotoIds.length,
        failureMessages: [],
      });
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 25 });
});
