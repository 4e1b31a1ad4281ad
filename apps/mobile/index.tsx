import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { AppRoot } from "@/AppRoot";
import { devicePhotoFiles } from "@/lib/adapters/device-photo-files";
import { devicePhotoPicker } from "@/lib/adapters/device-photo-picker";
import { deviceShareSheet } from "@/lib/adapters/device-share-sheet";
import { DevicePager } from "@/lib/adapters/DevicePager";
import type { Services } from "@/lib/services";

const services: Services = {
  storage: AsyncStorage,
  photoFiles: devicePhotoFiles,
  photoPicker: devicePhotoPicker,
  shareSheet: deviceShareSheet,
  Pager: DevicePager,
  createId: randomUUID,
  openSystemSettings: openSettings,
};

registerRootComponent(function App() {
  return <AppRoot services={services} />;
});
