import { request, type FullConfig } from "@playwright/test";

const BUILD_TIMEOUT_MS = 300_000;

/** Metro builds on the first request, which with a cold cache would exceed a test's timeout. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const client = await request.newContext({
    baseURL: projects[0]?.use.baseURL,
    timeout: BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await client.get("/")).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`the index page must have a bundle script, received ${html}`);
  await client.get(bundlePath);
  await client.dispose();
}
