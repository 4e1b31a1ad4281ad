import { mkdir } from "node:fs/promises";
import path from "node:path";
import { test, type Page } from "@playwright/test";
import sharp from "sharp";
import { runScreenFlow, setColorScheme } from "../e2e/screen-states/screen-flow";
import { SCREEN_FLOWS } from "../e2e/screen-states/screen-flows";
import { OUTPUT_DIRECTORY, readScreenshotOptions } from "./screenshot-options";

const DOCS_DIRECTORY = path.join(__dirname, "../../docs/screenshots");
const DOCS_STATE_NAMES = [
  "shelf",
  "shelf-grid",
  "bottle-detail",
  "bottle-form",
  "scan",
  "tasting-entry",
  "tastings",
  "wishlist",
  "insights",
  "settings",
  "import",
  "backup",
];

const options = readScreenshotOptions();
const devOptions = {
  seed: options["long-names"] ? "long-names" : "sample",
  fontScale: options["large-text"] ? "2" : "1",
};

async function saveVariants(page: Page, stateName: string): Promise<void> {
  const colorSchemes = options.scheme === "both" ? (["light", "dark"] as const) : [options.scheme];
  const flags = (["large-text", "long-names"] as const).filter((flag) => options[flag]);
  for (const colorScheme of colorSchemes) {
    await setColorScheme(page, colorScheme);
    const variantName = [colorScheme, options.width, ...flags].join("-");
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`) });
  }
}

async function savePalettePng(page: Page, name: string): Promise<void> {
  await mkdir(DOCS_DIRECTORY, { recursive: true });
  await sharp(await page.screenshot())
    .png({ palette: true, colors: 96, dither: 0, compressionLevel: 9 })
    .toFile(path.join(DOCS_DIRECTORY, `${name}.png`));
}

async function saveDocsImages(page: Page, stateName: string): Promise<void> {
  if (DOCS_STATE_NAMES.includes(stateName)) await savePalettePng(page, stateName);
  if (stateName !== "shelf") return;
  await setColorScheme(page, "dark");
  await savePalettePng(page, "shelf-dark");
  await setColorScheme(page, "light");
}

const selectedFlows = SCREEN_FLOWS.filter(
  ({ name, stepsByStateName }) =>
    new RegExp(options.flow).test(name) &&
    (!options.docs || DOCS_STATE_NAMES.some((stateName) => stateName in stepsByStateName)),
);

for (const flow of selectedFlows) {
  test(flow.name, async ({ page }) => {
    const saveState = options.docs ? saveDocsImages : saveVariants;
    await runScreenFlow(page, flow, (stateName) => saveState(page, stateName), devOptions);
  });
}
