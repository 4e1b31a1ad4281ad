import { spawnSync } from "node:child_process";
import { mkdir, writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import sharp from "sharp";
import { z } from "zod";
import { drawLabelImage } from "../e2e/screen-states/label-image";
import { CAMERA_FILE_PATH, OUTPUT_DIRECTORY, screenshotOptionsSchema } from "./screenshot-options";

async function runScreenshots(): Promise<number> {
  const { values } = parseArgs({
    options: {
      scheme: { type: "string" },
      width: { type: "string" },
      "large-text": { type: "boolean" },
      "long-names": { type: "boolean" },
      docs: { type: "boolean" },
      flow: { type: "string" },
      url: { type: "string" },
    },
  });
  const { data: options, error } = screenshotOptionsSchema.safeParse(values);
  if (error) {
    console.error(z.prettifyError(error));
    return 2;
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  // The browser preview mirrors a webcam, and reads the frame as limited-range video.
  const cameraFrame = sharp(await drawLabelImage())
    .flop()
    .linear(219 / 255, 16);
  await writeFile(CAMERA_FILE_PATH, await cameraFrame.jpeg({ quality: 95 }).toBuffer());
  const { status } = spawnSync(
    "npx",
    ["playwright", "test", "--config", "playwright.screenshots.config.ts"],
    { stdio: "inherit", env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) } },
  );
  return status ?? 1;
}

void runScreenshots().then((exitCode) => (process.exitCode = exitCode));
