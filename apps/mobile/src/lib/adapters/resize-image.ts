import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImageFile } from "../domain/photo";

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encodes every image, even a small one: that applies its rotation and drops its EXIF data, GPS included. */
export async function resizeImage(uri: string): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker and the camera can report the size before rotation, so measure the decoded image.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_EDGE_PX) {
    context.resize(
      original.width >= original.height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX },
    );
  }
  const resized = await context.renderAsync();
  try {
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    [resized, original, context].forEach((nativeObject) => nativeObject.release());
  }
}
