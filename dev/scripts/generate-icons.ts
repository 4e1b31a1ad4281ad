/** Renders the app icon and splash images in apps/mobile/assets from the bottle geometry. */
import path from "node:path";
import sharp from "sharp";
import bottleShapes from "../../apps/mobile/src/components/bottle/bottle-shapes.json";

type ShapeName = keyof typeof bottleShapes.shapes;

interface ImageSpec {
  fileName: string;
  /** The height of the logo as a fraction of the image height. */
  logoHeightRatio: number;
  logoColor: string;
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../apps/mobile/assets");
const IMAGE_SIZE_PX = 1024;
const CLARET = "#6B1F35";
const CREAM = "#FAF0E1";

// Lengths are in the units of bottle-shapes.json.
const BOURBON_OFFSET_X = 55;
const LOGO_BOUNDS = { x: 11, y: 2, width: 100, height: 174 };
const CAPSULE_GAP = 2.5;
// The wine label is as wide as its bottle, so at full width its cutout would split the silhouette.
const WINE_LABEL_INSET = 4;

// Each emblem is centered on the origin.
const GRAPES_EMBLEM = `
  <path d="M0-7.5c-.5-5 2-8.5 8-8.5c.5 5-2 8.5-8 8.5z" />
  <circle cx="-7.4" cy="-2" r="3.2" /><circle cy="-2" r="3.2" /><circle cx="7.4" cy="-2" r="3.2" />
  <circle cx="-3.7" cy="4.4" r="3.2" /><circle cx="3.7" cy="4.4" r="3.2" />
  <circle cy="10.8" r="3.2" />`;
const DROP_EMBLEM = `<path d="M0-13c3 5.5 8.5 11 8.5 16.5a8.5 8.5 0 0 1-17 0c0-5.5 5.5-11 8.5-16.5z" />`;

const IMAGE_SPECS: ImageSpec[] = [
  { fileName: "icon.png", logoHeightRatio: 0.74, logoColor: CREAM, backgroundColor: CLARET },
  // An Android launcher guarantees only a central circle of 66/108 of the image.
  { fileName: "adaptive-icon-foreground.png", logoHeightRatio: 0.48, logoColor: CREAM },
  { fileName: "adaptive-icon-monochrome.png", logoHeightRatio: 0.48, logoColor: "#FFFFFF" },
  // Android clips the splash image to a circle of 192 dp, the imageWidth in app.json.
  { fileName: "splash-icon.png", logoHeightRatio: 0.8, logoColor: CREAM },
];

/** Luminance mask content: the silhouette is white, and its cutouts are black. */
function renderBottleMask(shapeName: ShapeName, emblem: string, labelInset: number): string {
  const { bodyPath, capsulePath, label } = bottleShapes.shapes[shapeName];
  const labelCenterX = label.x + label.width / 2;
  const labelCenterY = label.y + label.height / 2;
  return `
    <path d="${bodyPath}" fill="white" />
    <path d="${capsulePath}" stroke="black" stroke-width="${2 * CAPSULE_GAP}" />
    <path d="${capsulePath}" fill="white" />
    <rect x="${label.x + labelInset}" y="${label.y}" width="${label.width - 2 * labelInset}" height="${label.height}" rx="3" fill="black" />
    <g transform="translate(${labelCenterX} ${labelCenterY})" fill="white">${emblem}</g>`;
}

function renderSvg({ logoHeightRatio, logoColor }: ImageSpec): string {
  const size = LOGO_BOUNDS.height / logoHeightRatio;
  const x = LOGO_BOUNDS.x - (size - LOGO_BOUNDS.width) / 2;
  const y = LOGO_BOUNDS.y - (size - LOGO_BOUNDS.height) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="${x} ${y} ${size} ${size}">
      <mask id="logo">
        ${renderBottleMask("bordeaux", GRAPES_EMBLEM, WINE_LABEL_INSET)}
        <g transform="translate(${BOURBON_OFFSET_X})">${renderBottleMask("bourbon", DROP_EMBLEM, 0)}</g>
      </mask>
      <rect x="${x}" y="${y}" width="${size}" height="${size}" fill="${logoColor}" mask="url(#logo)" />
    </svg>`;
}

async function writeImage(spec: ImageSpec): Promise<void> {
  const image = sharp(Buffer.from(renderSvg(spec)));
  // Flattening removes the alpha channel, which the App Store rejects in an icon.
  if (spec.backgroundColor) image.flatten({ background: spec.backgroundColor });
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, spec.fileName));
  console.log(`Wrote ${spec.fileName}`);
}

Promise.all(IMAGE_SPECS.map(writeImage)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
