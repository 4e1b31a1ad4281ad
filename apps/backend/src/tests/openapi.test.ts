import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { createOpenApiDocument } from "../routes/openapi-document.js";

// ApiClient checks the responses of the other test files against the same document.
test('openapi.json equals the output of "npm run openapi"', async () => {
  const committedJson = await readFile(new URL("../../openapi.json", import.meta.url), "utf8");
  expect(JSON.parse(committedJson)).toEqual(createOpenApiDocument());
});
