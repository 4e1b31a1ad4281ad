import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import path from "node:path";
import { test } from "node:test";

const MOBILE_DIRECTORY = path.resolve(__dirname, "../../apps/mobile");

function evaluateConfig(mode: "development" | "production", serverUrl: string) {
  return spawnSync("npx", ["expo", "config", "--json"], {
    cwd: MOBILE_DIRECTORY,
    encoding: "utf8",
    env: { ...process.env, NODE_ENV: mode, EXPO_PUBLIC_SERVER_URL: serverUrl },
  });
}

test("a production config refuses an HTTP server URL", () => {
  const { status, stderr } = evaluateConfig("production", "http://photos.example.com");
  assert.notEqual(status, 0);
  assert.match(stderr, /EXPO_PUBLIC_SERVER_URL must start with https:\/\//);
});

test("a production config accepts an HTTPS server URL", () => {
  assert.equal(evaluateConfig("production", "https://photos.example.com").status, 0);
});

test("a development config accepts an HTTP server URL", () => {
  assert.equal(evaluateConfig("development", "http://localhost:3000").status, 0);
});
