import type { Credentials } from "@/lib/api/api-client";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import type { Photo } from "@/lib/domain/photo";
import { Account } from "@/lib/photo-backup/account";
import { summarizeBackup } from "@/lib/photo-backup/backup-summary";
import { systemClock } from "@/lib/photo-backup/clock";
import { addBottle, deleteBottle, editBottle } from "@/lib/store/bottle-actions";
import type { Collection } from "@/lib/store/collection";
import { selectEntries, selectEntry } from "@/lib/store/selectors";
import { FakeNetwork } from "../../../../../dev/fakes/fake-network";
import { FakeServer } from "../../../../../dev/fakes/fake-server";
import { MemoryPhotoFiles } from "../../../../../dev/fakes/memory-photo-files";
import { MemorySessionStore } from "../../../../../dev/fakes/memory-session-store";
import { MemoryStorage } from "../../../../../dev/fakes/memory-storage";
import { loadCollection } from "./create-test-collection";
import { advanceClock } from "./fake-clock";
import { buildBottleInputFixture, buildDraftPhotoFixture } from "./fixtures";

export type TestUser = Credentials & { userId: string };

interface Device {
  server: FakeServer;
  network: FakeNetwork;
  sessionStore: MemorySessionStore;
  photoFiles: MemoryPhotoFiles;
}

export const SERVER_ERROR = { status: 503, code: "service_unavailable" } as const;
/** From the first attempt to the last automatic retry. */
export const RETRY_SCHEDULE_MS = 30_000 + 120_000 + 600_000;

export function createTestUser(server: FakeServer, email: string): TestUser {
  const password = "correct horse battery";
  return { email, password, userId: server.createUser(email, password).userId };
}

async function launchApp(device: Device, storage: MemoryStorage) {
  const collection = await loadCollection(storage, { photoFiles: device.photoFiles });
  const account = new Account({ ...device, collection, clock: systemClock });
  await account.restoreSession();
  await advanceClock();
  return { storage, collection, account };
}

/** The app without its screens. An action runs the work that it starts, but no future timer. */
export class TestPhone {
  private constructor(
    readonly device: Device,
    public app: { storage: MemoryStorage; collection: Collection; account: Account },
  ) {}

  static async launch(server: FakeServer): Promise<TestPhone> {
    const device = {
      server,
      network: new FakeNetwork(),
      sessionStore: new MemorySessionStore(),
      photoFiles: new MemoryPhotoFiles(),
    };
    return new TestPhone(device, await launchApp(device, new MemoryStorage()));
  }

  /** The new process gets a copy of the storage, so a request in flight cannot record its result. */
  async restart(): Promise<void> {
    this.app.account.close();
    this.app = await launchApp(this.device, new MemoryStorage(this.app.storage.values));
  }

  /** Also waits for the server's latency. */
  async signIn({ email, password }: Credentials): Promise<void> {
    await Promise.all([
      this.app.account.signIn("logIn", { email, password }),
      advanceClock(this.device.server.latencyMs),
    ]);
  }

  async signOut(): Promise<void> {
    await this.app.account.signOut();
    await advanceClock();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.device.server.isOffline = !isOnline;
    this.device.network.setOnline(isOnline);
    await advanceClock();
  }

  async retryFailedJobs(): Promise<void> {
    this.getSession().queue.retryFailedJobs();
    await advanceClock();
  }

  /** Adds a bottle, and returns its first photo. */
  async addBottle(photoCount = 1): Promise<Photo> {
    const photos = Array.from({ length: photoCount }, () => buildDraftPhotoFixture());
    const draft = { input: buildBottleInputFixture(), photos };
    const bottleId = await addBottle(this.app.collection, draft, "manual");
    await advanceClock();
    const [photo] = this.getEntry(bottleId).photos;
    if (!photo) throw new Error(`photoCount must be positive, received ${photoCount}`);
    return photo;
  }

  async deleteBottle(bottleId: string): Promise<void> {
    await deleteBottle(this.app.collection, bottleId);
    await advanceClock();
  }

  async deletePhoto({ id, bottleId }: Photo): Promise<void> {
    const photos = this.getEntry(bottleId)
      .photos.filter((photo) => photo.id !== id)
      .map((photo) => ({ ...photo, uri: this.device.photoFiles.resolveUri(photo.localUri) }));
    await editBottle(this.app.collection, bottleId, { input: buildBottleInputFixture(), photos });
    await advanceClock();
  }

  getEntry(bottleId: string): BottleEntry {
    const entry = selectEntry(this.app.collection.getState(), bottleId);
    if (!entry) throw new Error(`bottleId "${bottleId}" is not stored`);
    return entry;
  }

  listPhotos(): Photo[] {
    return selectEntries(this.app.collection.getState()).flatMap((entry) => entry.photos);
  }

  getUploadState({ id }: Photo) {
    return this.listPhotos().find((photo) => photo.id === id)?.uploadState;
  }

  getLastUploadError() {
    return this.app.collection.getState().settings.lastUploadError;
  }

  getStatus() {
    return this.app.account.store.getState().status;
  }

  getSession() {
    const state = this.app.account.store.getState();
    if (state.status !== "signed-in")
      throw new Error(`status must be "signed-in", received "${state.status}"`);
    return state;
  }

  getSummary() {
    const { shardsByKey } = this.app.collection.getState();
    return summarizeBackup(shardsByKey, this.getSession().context.userId);
  }
}

/** A phone and a server with one account. The request log starts empty. */
export async function createSignedInPhone() {
  const server = new FakeServer();
  const user = createTestUser(server, "ana@example.com");
  const phone = await TestPhone.launch(server);
  await phone.signIn(user);
  server.requests.length = 0;
  return { ...phone.device, phone, user };
}
