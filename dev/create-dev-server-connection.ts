import Constants from "expo-constants";
import { Platform } from "react-native";
import type { ServerConnection } from "@/lib/services";
import type { DevOptions } from "./dev-options";
import { FakeServer } from "./fakes/fake-server";
import { TEST_LOGIN } from "./fixtures/test-login";

const SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT || "3000";

function getBundleHostname(): string {
  if (Platform.OS === "web") return location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`).hostname;
}

function createFakeServer({ serverLatencyMs, serverFault }: DevOptions): FakeServer {
  const server = new FakeServer();
  server.createUser(TEST_LOGIN.email, TEST_LOGIN.password);
  server.latencyMs = serverLatencyMs;
  server.isOffline = serverFault === "offline";
  if (serverFault === "refuse") server.refusal = { status: 503, code: "service_unavailable" };
  return server;
}

export function createDevServerConnection(options: DevOptions): ServerConnection {
  if (options.server === "fake") return createFakeServer(options);
  return {
    baseUrl: `http://${getBundleHostname()}:${SERVER_PORT}`,
    fetch: (request) => fetch(request),
  };
}
