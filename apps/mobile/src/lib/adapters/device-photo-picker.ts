import * as ImagePicker from "expo-image-picker";
import type { ImageFile } from "../domain/photo";
import { CameraPermissionError, type PhotoPicker } from "../services";
import { resizeImage } from "./resize-image";

/** One at a time, because a decoded camera image takes tens of megabytes. */
async function resizeAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<ImageFile[]> {
  const images: ImageFile[] = [];
  for (const asset of assets) images.push(await resizeImage(asset.uri));
  return images;
}

export const devicePhotoPicker: PhotoPicker = {
  async pickFromLibrary(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Android's older picker ignores selectionLimit.
    return resizeAssets(assets?.slice(0, maxCount) ?? []);
  },
  async takePhoto() {
    const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted)
      throw new CameraPermissionError(`camera permission must be "granted", received "${status}"`);
    const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: "images" });
    return resizeAssets(assets ?? []);
  },
};
