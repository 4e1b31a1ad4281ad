import { act, renderRouter } from "expo-router/testing-library";
import { ServicesContext } from "@/contexts/services-context";
import type { Services } from "@/lib/services";
import { FakeCamera } from "../../../../../dev/fakes/fake-camera";
import { FakeLabelReader } from "../../../../../dev/fakes/fake-label-reader";
import { FakeNetwork } from "../../../../../dev/fakes/fake-network";
import { FakePhotoPicker } from "../../../../../dev/fakes/fake-photo-picker";
import { FakeServer } from "../../../../../dev/fakes/fake-server";
import { MemoryDocuments } from "../../../../../dev/fakes/memory-documents";
import { MemorySessionStore } from "../../../../../dev/fakes/memory-session-store";
import type { MemoryStorage } from "../../../../../dev/fakes/memory-storage";
import { RecordingShareSheet } from "../../../../../dev/fakes/recording-share-sheet";
import { ScrollViewPager } from "../../../../../dev/fakes/ScrollViewPager";
import {
  createTestPhotoFiles,
  createTestStorage,
  readStoredEntries,
  readStoredState,
  type StoredData,
} from "./create-test-collection";
import { createFixtureId } from "./fixtures";

interface RenderAppOptions extends StoredData {
  initialUrl?: string;
  /** A `storage` given here replaces `entries` and `settings`. Use it to start with a fault. */
  services?: Partial<Services> & { storage?: MemoryStorage };
}

/** Renders the app's routes and waits for the collection to load. Enables Jest's fake timers. */
export async function renderApp({
  entries,
  settings,
  wishlist,
  initialUrl,
  services,
}: RenderAppOptions = {}) {
  const fakes = {
    storage: services?.storage ?? createTestStorage({ entries, settings, wishlist }),
    photoFiles: createTestPhotoFiles(entries),
    photoPicker: new FakePhotoPicker(),
    documents: new MemoryDocuments(),
    camera: new FakeCamera(),
    labelReader: new FakeLabelReader(),
    network: new FakeNetwork(),
    server: new FakeServer(),
    sessionStore: new MemorySessionStore(),
    shareSheet: new RecordingShareSheet(),
    openSystemSettings: jest.fn(async () => {}),
  };
  const appServices: Services = {
    ...fakes,
    Pager: ScrollViewPager,
    createId: () => createFixtureId(),
    ...services,
  };

  const view = renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));

  return {
    ...fakes,
    getPathname: () => view.getPathname(),
    readStoredWishlist: async () => (await readStoredState(fakes.storage)).wishlist,
    readStoredEntries: () => readStoredEntries(fakes.storage),
  };
}
