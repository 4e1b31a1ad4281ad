import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { AppRoot } from "@/AppRoot";
import { deviceCamera } from "@/lib/adapters/device-camera";
import { deviceDocuments } from "@/lib/adapters/device-documents";
import { deviceLabelReader } from "@/lib/adapters/device-label-reader";
import { deviceNetwork } from "@/lib/adapters/device-network";
import { devicePhotoFiles } from "@/lib/adapters/device-photo-files";
import { devicePhotoPicker } from "@/lib/adapters/device-photo-picker";
import { deviceSessionStore } from "@/lib/adapters/device-session-store";
import { deviceShareSheet } from "@/lib/adapters/device-share-sheet";
import { DevicePager } from "@/lib/adapters/DevicePager";
import type { Services } from "@/lib/services";

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

const services: Services = {
  storage: AsyncStorage,
  photoFiles: devicePhotoFiles,
  photoPicker: devicePhotoPicker,
  documents: deviceDocuments,
  camera: deviceCamera,
  labelReader: deviceLabelReader,
  network: deviceNetwork,
  server: serverUrl ? { baseUrl: serverUrl, fetch: (request) => fetch(request) } : undefined,
  sessionStore: deviceSessionStore,
  shareSheet: deviceShareSheet,
  Pager: DevicePager,
  createId: randomUUID,
  openSystemSettings: openSettings,
};

registerRootComponent(function App() {
  return <AppRoot services={services} />;
});
