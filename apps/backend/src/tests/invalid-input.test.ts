import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { json } from "node:stream/consumers";
import { describe, expect, test } from "vitest";
import {
  buildErrorResponse,
  buildMultipartBody,
  EMAIL,
  MULTIPART_TYPE,
  PASSWORD,
} from "./support/api-client.js";
import { CLEAN_JPEG, createImage, padJpeg } from "./support/jpeg-fixtures.js";
import { setUpTestServers } from "./support/test-server.js";

const { startTestServer } = setUpTestServers();
const MAX_FILE_BYTES = 10 * 1024 * 1024;
const INVALID_REQUEST = buildErrorResponse(400, "invalid_request");
const PAYLOAD_TOO_LARGE = buildErrorResponse(413, "payload_too_large");

async function createUser() {
  return (await startTestServer()).api.createUser();
}

describe("an uploaded file", () => {
  test.each([
    ["empty", async () => Buffer.alloc(0)],
    ["a PNG", () => createImage().png().toBuffer()],
    [
      "an SVG",
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>'),
    ],
  ])("gets 415 when it is %s", async (_description, createFile) => {
    const user = await createUser();
    expect(await user.uploadPhoto({ file: await createFile() })).toMatchObject(
      buildErrorResponse(415, "unsupported_media_type"),
    );
  });

  test.each([0.001, 0.5, 0.999])(
    "gets 422 when it is truncated to %f of its length",
    async (fraction) => {
      const user = await createUser();
      const jpeg = await createImage(1080, 1921).jpeg().toBuffer();
      const file = jpeg.subarray(0, jpeg.length * fraction);
      expect(await user.uploadPhoto({ file })).toMatchObject(
        buildErrorResponse(422, "invalid_image"),
      );
    },
  );

  test("gets 422 when it has an end marker but half of its image data is missing", async () => {
    const user = await createUser();
    const file = Buffer.concat([
      CLEAN_JPEG.subarray(0, CLEAN_JPEG.length / 2),
      CLEAN_JPEG.subarray(-2),
    ]);
    expect(await user.uploadPhoto({ file })).toMatchObject(
      buildErrorResponse(422, "invalid_image"),
    );
  });

  test("is stored when it is exactly 10 MB", async () => {
    const user = await createUser();
    await user.uploadPhoto({ file: padJpeg(MAX_FILE_BYTES) }).expect(201);
  });

  test.each([1, 1_000_000])("gets 413 when it is %i bytes over 10 MB", async (excessByteCount) => {
    const user = await createUser();
    expect(
      await user.uploadPhoto({ file: padJpeg(MAX_FILE_BYTES + excessByteCount) }),
    ).toMatchObject(PAYLOAD_TOO_LARGE);
  });

  test("gets 413 when it is over 10 MB and sent without Content-Length", async () => {
    const request = (await createUser()).openUpload();
    request.write(buildMultipartBody(padJpeg(MAX_FILE_BYTES + 1_000_000)));
    const [response] = await once(request.end(), "response");
    expect({ status: response.statusCode, body: await json(response) }).toEqual(PAYLOAD_TOO_LARGE);
  });

  test("gets 413 when it has more than 25 megapixels", async () => {
    const user = await createUser();
    const file = await createImage(1, 1)
      .resize(5001, 5000, { kernel: "nearest" })
      .jpeg()
      .toBuffer();
    expect(await user.uploadPhoto({ file })).toMatchObject(PAYLOAD_TOO_LARGE);
  });
});

describe("an upload gets 400", () => {
  const validBody = buildMultipartBody(Buffer.from("content")).toString();

  test.each([
    ["no boundary", "multipart/form-data", validBody],
    ["no final boundary", MULTIPART_TYPE, validBody.slice(0, -20)],
    ["a malformed part header", MULTIPART_TYPE, validBody.replace("Content-Disposition:", " \0")],
    ["an empty field name", MULTIPART_TYPE, validBody.replace('"photoId"', '""')],
    ["a nested field name", MULTIPART_TYPE, validBody.replace('"photoId"', '"photoId[a]"')],
    ["a misnamed file part", MULTIPART_TYPE, validBody.replace('"file"', '"image"')],
    [
      "an unknown charset",
      MULTIPART_TYPE,
      validBody.replace('"photoId"', '"photoId"\r\nContent-Type: text/plain; charset=unknown'),
    ],
    ["no content", MULTIPART_TYPE, ""],
    ["JSON content", "application/json", "{}"],
  ])("when its body has %s", async (_description, contentType, body) => {
    const user = await createUser();
    expect(await user.sendRequest("post", "/photos").type(contentType).send(body)).toMatchObject(
      INVALID_REQUEST,
    );
  });

  test("when it has no file", async () => {
    const user = await createUser();
    const response = await user
      .sendRequest("post", "/photos")
      .field({ photoId: randomUUID(), bottleId: randomUUID() });
    expect(response).toMatchObject(INVALID_REQUEST);
  });

  test("when it has two files", async () => {
    const user = await createUser();
    expect(await user.uploadPhoto().attach("file", CLEAN_JPEG, "second.jpg")).toMatchObject(
      INVALID_REQUEST,
    );
  });

  test.each([{ photoId: "../photo" }, { photoId: `${randomUUID()}\0` }, { bottleId: "" }])(
    "when it has the field %j",
    async (fields) => {
      const user = await createUser();
      expect(await user.uploadPhoto(fields)).toMatchObject(INVALID_REQUEST);
    },
  );
});

describe.each(["/auth/register", "/auth/login"])("%s", (path) => {
  test.each([
    ["is malformed JSON", '{"email":'],
    ["is empty", ""],
    ["is an array", "[]"],
    ["has an invalid email", JSON.stringify({ email: "ada", password: PASSWORD })],
    ["has NUL in the email", JSON.stringify({ email: `a\0${EMAIL}`, password: PASSWORD })],
    ["has a numeric password", JSON.stringify({ email: EMAIL, password: 123456789012 })],
  ])("returns 400 when the body %s", async (_description, body) => {
    const { api } = await startTestServer();
    expect(await api.sendRequest("post", path).type("json").send(body)).toMatchObject(
      INVALID_REQUEST,
    );
  });

  test.each(["gzip", "unknown"])(
    "returns 400 when Content-Encoding %s cannot be decoded",
    async (encoding) => {
      const { api } = await startTestServer();
      expect(
        await api.sendRequest("post", path).set("Content-Encoding", encoding).send({}),
      ).toMatchObject(INVALID_REQUEST);
    },
  );

  test("returns 413 when the body is over 4 KB", async () => {
    const { api } = await startTestServer();
    expect(await api.sendRequest("post", path).send({ email: "a".repeat(5000) })).toMatchObject(
      PAYLOAD_TOO_LARGE,
    );
  });
});

test.each([
  ["get", "/photos/123"],
  ["get", "/photos/%00"],
  ["get", "/photos/%E0%A4%A"],
  ["delete", "/photos/..%2Fphoto"],
  ["get", "/photos?cursor=%00"],
  ["get", "/photos?limit=0"],
  ["get", "/photos?limit=1001"],
  ["get", "/photos?limit=1&limit=2"],
] as const)("%s %s returns 400", async (method, path) => {
  const user = await createUser();
  expect(await user.sendRequest(method, path)).toMatchObject(INVALID_REQUEST);
});

test("an unknown path returns 404 with a code", async () => {
  const { api } = await startTestServer();
  expect(await api.sendRequest("get", "/unknown")).toMatchObject(
    buildErrorResponse(404, "not_found"),
  );
});
