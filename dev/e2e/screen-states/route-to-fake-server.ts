import type { Page } from "@playwright/test";
import { FakeServer } from "../../fakes/fake-server";

const API_PATH_PATTERN = /^\/(auth\/|photos|account$)/;

/** Answers the page's API requests from this process, so that a step can seed the server or make it fail. */
export async function routeToFakeServer(page: Page): Promise<FakeServer> {
  const server = new FakeServer();
  await page.route(
    (url) => API_PATH_PATTERN.test(url.pathname),
    async (route, request) => {
      const body = request.postDataBuffer();
      const response = await server.fetch(
        new Request(request.url(), {
          method: request.method(),
          headers: request.headers(),
          body: body && new Uint8Array(body),
        }),
      );
      await route.fulfill({
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: Buffer.from(await response.arrayBuffer()),
      });
    },
  );
  return server;
}
