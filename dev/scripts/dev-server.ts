import { spawn, spawnSync, type ChildProcess } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";

const BACKEND_DIRECTORY = path.resolve(__dirname, "../../apps/backend");
const ENV_FILE_PATH = path.join(BACKEND_DIRECTORY, ".env");
const TSX_PATH = path.join(BACKEND_DIRECTORY, "node_modules/.bin/tsx");
const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/dramvine_dev";

/** The environment overrides apps/backend/.env, which overrides the development defaults. */
export function createServerEnvironment(expoPort: string) {
  const fileVariables = existsSync(ENV_FILE_PATH)
    ? parseEnv(readFileSync(ENV_FILE_PATH, "utf8"))
    : {};
  const variables: NodeJS.ProcessEnv = { ...fileVariables, ...process.env };
  const origins = [`http://localhost:${expoPort}`, `http://127.0.0.1:${expoPort}`];
  if (variables.ALLOWED_ORIGINS) origins.push(variables.ALLOWED_ORIGINS);
  return {
    ...variables,
    DATABASE_URL: variables.DATABASE_URL || DEFAULT_DATABASE_URL,
    HOST: variables.HOST || "127.0.0.1",
    PORT: variables.PORT || "3000",
    // Request lines would bury Expo's output.
    LOG_LEVEL: variables.LOG_LEVEL || "warn",
    ALLOWED_ORIGINS: origins.join(","),
  };
}

/** Starts the server in watch mode. If a prerequisite is missing, prints the step to take and returns undefined. */
export function startDevServer(environment: NodeJS.ProcessEnv): ChildProcess | undefined {
  if (!existsSync(TSX_PATH)) {
    console.error("Install the server's packages: npm ci --prefix apps/backend");
    return undefined;
  }
  const options = { cwd: BACKEND_DIRECTORY, env: environment };
  const preparation = spawnSync(TSX_PATH, ["scripts/prepare-database.ts"], {
    ...options,
    stdio: "inherit",
  });
  if (preparation.status !== 0) return undefined;
  // Only Expo reads the terminal's input.
  return spawn(TSX_PATH, ["watch", "--clear-screen=false", "src/index.ts"], {
    ...options,
    stdio: ["ignore", "inherit", "inherit"],
  });
}
