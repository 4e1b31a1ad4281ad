import type { ImageFile } from "@/lib/domain/photo";
import { CameraPermissionError, type PhotoPicker } from "@/lib/services";

export class FakePhotoPicker implements PhotoPicker {
  /** Every image returned so far, in order. */
  readonly returnedImages: ImageFile[] = [];
  /** How many images the user selects. Zero cancels the library and the camera. */
  selectionCount = 1;
  isCameraDenied = false;

  async pickFromLibrary(maxCount: number): Promise<ImageFile[]> {
    return this.createImages(maxCount);
  }

  async takePhoto(): Promise<ImageFile[]> {
    if (this.isCameraDenied) throw new CameraPermissionError("isCameraDenied is true");
    return this.createImages(1);
  }

  private createImages(maxCount: number): ImageFile[] {
    const images = Array.from({ length: Math.min(this.selectionCount, maxCount) }, (_, index) => ({
      uri: `file:///cache/picked-${this.returnedImages.length + index + 1}.jpg`,
      width: 1200,
      height: 1600,
    }));
    this.returnedImages.push(...images);
    return images;
  }
}
