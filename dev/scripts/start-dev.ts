/** Runs Expo with the server beside it. The arguments go to `expo start`. */
import { spawn } from "node:child_process";
import path from "node:path";
import { parseArgs } from "node:util";
import { createServerEnvironment, startDevServer } from "./dev-server";

const DEV_DIRECTORY = path.resolve(__dirname, "..");
const DEFAULT_EXPO_PORT = "8081";

function getExpoPort(args: string[]): string {
  const { values } = parseArgs({
    args,
    options: { port: { type: "string", short: "p" } },
    strict: false,
  });
  return typeof values.port === "string"
    ? values.port
    : process.env.RCT_METRO_PORT || DEFAULT_EXPO_PORT;
}

const expoArguments = process.argv.slice(2);
const serverEnvironment = createServerEnvironment(getExpoPort(expoArguments));
const server = startDevServer(serverEnvironment);
console.log(
  server
    ? `Starting the server at http://${serverEnvironment.HOST}:${serverEnvironment.PORT}`
    : "Starting the app without the server, so photo backup is unavailable.",
);

const expo = spawn("expo", ["start", "--web", ...expoArguments], {
  cwd: DEV_DIRECTORY,
  env: { ...process.env, EXPO_PUBLIC_DEV_SERVER_PORT: serverEnvironment.PORT },
  stdio: "inherit",
});
expo.on("error", (error) => console.error(error));
// Expo reads Ctrl-C as a key press and exits without signaling the other processes.
expo.on("close", (exitCode) => {
  process.exitCode = exitCode ?? 0;
  server?.kill("SIGTERM");
});
for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
