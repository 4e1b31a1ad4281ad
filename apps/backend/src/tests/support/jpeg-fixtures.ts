import sharp, { type Sharp } from "sharp";

/** Patterned, so that every block of the JPEG holds data. */
export function createImage(width = 320, height = 240): Sharp {
  const pixels = Buffer.alloc(width * height * 3, "a pattern of 29 pixel values.");
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export const CLEAN_JPEG = await createImage().jpeg().toBuffer();

/** A decoder ignores the bytes after the end of the image. */
export function padJpeg(byteCount: number): Buffer {
  return Buffer.concat([CLEAN_JPEG], byteCount);
}
