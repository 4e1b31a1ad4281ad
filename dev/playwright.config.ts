import { defineConfig, type PlaywrightTestConfig } from "@playwright/test";
import { findChromium } from "./e2e/find-chromium";
import { SERVER_PORT, SERVER_URL } from "./e2e/real-server";

const PORT = 8091;
const BASE_URL = `http://localhost:${PORT}`;
const IS_CI = Boolean(process.env.CI);

export const CHROMIUM_ARGUMENTS = [
  "--use-fake-device-for-media-stream",
  "--disable-background-networking",
  "--disable-component-update",
];

export const APP_WEB_SERVER = {
  command: `npx expo start --localhost --port ${PORT}`,
  url: `${BASE_URL}/status`,
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_DEV_SERVER_PORT: SERVER_PORT },
  reuseExistingServer: !IS_CI,
  timeout: 120_000,
  // Playwright signals the whole process group, which includes Metro's workers.
  gracefulShutdown: { signal: "SIGTERM", timeout: 5_000 },
} satisfies PlaywrightTestConfig["webServer"];

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/build-bundle.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: IS_CI,
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    permissions: ["camera", "clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
  webServer: [
    APP_WEB_SERVER,
    {
      command: "npm run dev:temporary --prefix ../apps/backend",
      url: `${SERVER_URL}/health`,
      env: {
        PORT: SERVER_PORT,
        ALLOWED_ORIGINS: BASE_URL,
        LOG_LEVEL: "warn",
        SIGN_INS_PER_ADDRESS: "10000",
      },
      // The server drops its temporary database when it receives SIGTERM.
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
    },
  ],
});
