import path from "node:path";
import { defineConfig } from "@playwright/test";
import testConfig, { APP_WEB_SERVER, CHROMIUM_ARGUMENTS } from "./playwright.config";
import {
  CAMERA_FILE_PATH,
  OUTPUT_DIRECTORY,
  readScreenshotOptions,
} from "./screenshots/screenshot-options";

const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844, 430: 932 };

const { width, url, docs } = readScreenshotOptions();

export default defineConfig({
  ...testConfig,
  testDir: "screenshots",
  outputDir: path.join(OUTPUT_DIRECTORY, "failures"),
  timeout: 120_000,
  use: {
    ...testConfig.use,
    baseURL: url ?? testConfig.use?.baseURL,
    viewport: { width: Number(width), height: HEIGHTS_BY_WIDTH[width] },
    deviceScaleFactor: docs ? 2 : 1,
    actionTimeout: 10_000,
    launchOptions: {
      ...testConfig.use?.launchOptions,
      args: [...CHROMIUM_ARGUMENTS, `--use-file-for-fake-video-capture=${CAMERA_FILE_PATH}`],
    },
  },
  webServer: url ? undefined : APP_WEB_SERVER,
});
