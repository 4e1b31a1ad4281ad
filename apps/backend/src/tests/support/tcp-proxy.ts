import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { onTestFinished } from "vitest";
import { z } from "zod";

/** A loopback proxy that simulates a PostgreSQL outage without affecting the PostgreSQL server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  let isReachable = true;
  const proxy = createServer((client) => {
    if (!isReachable) return void client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    clientSockets.add(client);
    client.pipe(upstream).pipe(client);
    client.on("error", () => upstream.destroy()).on("close", () => upstream.destroy());
    upstream.on("error", () => client.destroy());
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void proxy.close());

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${z.object({ port: z.number() }).parse(proxy.address()).port}`;
  return {
    url: url.href,
    startOutage() {
      isReachable = false;
      for (const socket of clientSockets) socket.destroy();
    },
    endOutage() {
      isReachable = true;
    },
  };
}
