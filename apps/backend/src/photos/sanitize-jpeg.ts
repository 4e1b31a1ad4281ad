import sharp from "sharp";
import { ApiError } from "../api-error.js";

const MAX_PIXEL_COUNT = 25_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const END_OF_IMAGE_MARKER = Buffer.from([0xff, 0xd9]);
/** EXIF, XMP and IPTC. Searched for in the whole file, since phones append further images with their own. */
const METADATA_SIGNATURES = ["Exif\0", "http://ns.adobe.com/x", "Photoshop 3.0\0"];
const REENCODE_QUALITY = 85;
/** Shrinking while decoding finds damaged blocks at a fraction of the cost. */
const DECODE_CHECK_WIDTH = 32;

sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpegBuffer"] });
// No image is processed twice, and concurrent uploads already use every core.
sharp.cache(false);
sharp.concurrency(1);

export interface SanitizedJpeg {
  bytes: Buffer;
  width: number;
  height: number;
}

async function decodeJpeg(bytes: Buffer): Promise<SanitizedJpeg> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      "payload_too_large",
      `file must have at most ${MAX_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }
  if (METADATA_SIGNATURES.some((signature) => bytes.includes(signature))) {
    const { data, info } = await sharp(bytes)
      .autoOrient()
      .jpeg({ quality: REENCODE_QUALITY })
      .toBuffer({ resolveWithObject: true });
    return { bytes: data, width: info.width, height: info.height };
  }
  // The shrunken decode skips the last rows, so it would accept a file that is truncated there.
  if (bytes.lastIndexOf(END_OF_IMAGE_MARKER) === -1)
    throw new Error("bytes has no end-of-image marker");
  await sharp(bytes)
    .resize(DECODE_CHECK_WIDTH, DECODE_CHECK_WIDTH, { fit: "fill", kernel: "nearest" })
    .raw()
    .toBuffer();
  return { bytes, width, height };
}

/** Returns a JPEG that decodes and has no metadata: the same bytes when possible, otherwise re-encoded upright. */
export async function sanitizeJpeg(bytes: Buffer): Promise<SanitizedJpeg> {
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError("unsupported_media_type", "file must be a JPEG image");
  }
  try {
    return await decodeJpeg(bytes);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError("invalid_image", "file is a damaged or incomplete JPEG image");
  }
}
