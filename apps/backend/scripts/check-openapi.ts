/** Fails when openapi.json differs from the document that the route table generates. */
import { readFile } from "node:fs/promises";
import { createOpenApiDocument } from "../src/routes/openapi-document.js";

const actualDocument: unknown = JSON.parse(
  await readFile(new URL("../openapi.json", import.meta.url), "utf8"),
);
if (JSON.stringify(actualDocument) !== JSON.stringify(createOpenApiDocument())) {
  console.error('openapi.json is stale. Run "npm run openapi --prefix apps/backend".');
  process.exitCode = 1;
}
