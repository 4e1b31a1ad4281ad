import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { createApp } from "./app.js";
import type { Dependencies } from "./dependencies.js";
import { runMaintenance } from "./maintenance.js";

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_POLL_MS = 100;

export interface RunningServer {
  port: number;
  /** Refuses new connections, lets the requests in progress finish, and stops the maintenance. */
  stop: () => Promise<void>;
}

async function closeServer(server: Server): Promise<void> {
  // A keep-alive connection becomes idle only when its request ends, after close() has been called.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { host, port } = dependencies.config;
  const server = createServer(createApp(dependencies));
  await once(server.listen(port, host), "listening");
  const address = server.address();
  if (address === null || typeof address === "string")
    throw new Error(`server must have a TCP address, received ${address}`);

  const shutdown = new AbortController();
  const maintenance = runMaintenance(dependencies, shutdown.signal);
  return {
    port: address.port,
    async stop() {
      shutdown.abort();
      await Promise.all([closeServer(server), maintenance]);
    },
  };
}
