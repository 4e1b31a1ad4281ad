import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { deviceCamera } from "@/lib/adapters/device-camera";
import { deviceDocuments } from "@/lib/adapters/device-documents";
import { deviceNetwork } from "@/lib/adapters/device-network";
import { devicePhotoFiles } from "@/lib/adapters/device-photo-files";
import { devicePhotoPicker } from "@/lib/adapters/device-photo-picker";
import { deviceSessionStore } from "@/lib/adapters/device-session-store";
import { deviceShareSheet } from "@/lib/adapters/device-share-sheet";
import type { Services } from "@/lib/services";
import { createDevServerConnection } from "./create-dev-server-connection";
import type { DevOptions } from "./dev-options";
import { browserDocuments } from "./fakes/browser-documents";
import { browserShareSheet } from "./fakes/browser-share-sheet";
import { FakeLabelReader } from "./fakes/fake-label-reader";
import { FakeNetwork } from "./fakes/fake-network";
import { createFileStorage } from "./fakes/file-storage";
import { openIndexedDbPhotoFiles } from "./fakes/indexed-db-photo-files";
import { createIndexedDbSessionStore } from "./fakes/indexed-db-session-store";
import { createIndexedDbStorage } from "./fakes/indexed-db-storage";
import { ScrollViewPager } from "./fakes/ScrollViewPager";
import { withCorruptShard, withFailingWrites, withStalledWrites } from "./fakes/storage-faults";
import { seedStorage } from "./fixtures/seed-storage";

const LABEL_LATENCY_MS = 800;

type PlatformServices = Pick<
  Services,
  "storage" | "photoFiles" | "documents" | "sessionStore" | "shareSheet" | "openSystemSettings"
>;

async function createBrowserServices({ seed }: DevOptions): Promise<PlatformServices> {
  return {
    storage: createIndexedDbStorage(`dramvine-${seed}`),
    photoFiles: await openIndexedDbPhotoFiles(`dramvine-${seed}-photos`),
    documents: browserDocuments,
    sessionStore: createIndexedDbSessionStore(`dramvine-${seed}-session`),
    shareSheet: browserShareSheet,
    openSystemSettings: async () => console.info("A phone would open its system settings."),
  };
}

function createExpoGoServices({ seed }: DevOptions): PlatformServices {
  return {
    // Expo Go ignores the config plugin that raises Android's 6 MB AsyncStorage limit.
    storage: seed === "none" ? AsyncStorage : createFileStorage(`dramvine-${seed}`),
    photoFiles: devicePhotoFiles,
    documents: deviceDocuments,
    sessionStore: deviceSessionStore,
    shareSheet: deviceShareSheet,
    openSystemSettings: openSettings,
  };
}

export async function createDevServices(options: DevOptions): Promise<Services> {
  const platformServices =
    Platform.OS === "web" ? await createBrowserServices(options) : createExpoGoServices(options);

  let { storage } = platformServices;
  if (options.seed !== "none") await seedStorage(storage, options.seed);
  if (options.corruptShard) storage = await withCorruptShard(storage);
  if (options.failWrites) storage = withFailingWrites(storage);
  if (options.stallWrites) storage = withStalledWrites(storage);

  return {
    ...platformServices,
    storage,
    photoPicker: devicePhotoPicker,
    camera: deviceCamera,
    labelReader: new FakeLabelReader(options.label, LABEL_LATENCY_MS),
    network: options.offline ? new FakeNetwork(false) : deviceNetwork,
    server: createDevServerConnection(options),
    Pager: ScrollViewPager,
    createId: randomUUID,
  };
}
