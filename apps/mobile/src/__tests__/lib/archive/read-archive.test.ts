import { strFromU8, strToU8, zipSync } from "fflate";
import type { ArchiveFailure } from "@/lib/archive/archive-error";
import { MAX_ENTRY_BYTES } from "@/lib/archive/size-limits";
import {
  createArchiveBytes,
  editArchive,
  getFirstPhoto,
  readArchiveBytes,
  replaceEntryText,
} from "../../helpers/archive-helpers";
import { buildEntryFixture } from "../../helpers/fixtures";

const entry = buildEntryFixture({ photoCount: 1, tastings: [{}] });
const photoId = getFirstPhoto(entry).id;
const PHOTO_NAME = `photos/${photoId}.jpg`;
const BOTTLES_NAME = "bottles/0.json";
let validBytes: Uint8Array;

beforeAll(async () => {
  validBytes = await createArchiveBytes({ entries: [entry] });
});

async function expectFailure(bytes: Uint8Array, failure: ArchiveFailure) {
  await expect(readArchiveBytes(bytes)).rejects.toMatchObject({ failure });
}

/** Changes the photo's expanded size in its directory header, 22 bytes before the name. */
function declarePhotoSize(bytes: Uint8Array, byteCount: number): Uint8Array {
  const copy = bytes.slice();
  const nameOffset = strFromU8(copy, true).lastIndexOf(PHOTO_NAME);
  new DataView(copy.buffer).setUint32(nameOffset - 22, byteCount, true);
  return copy;
}

it.each([
  ["an empty file", new Uint8Array()],
  ["a spreadsheet", strToU8("Producer,Vintage\nCasa Ribera,2019\nPort Ardan,\n")],
  ["a ZIP without a manifest", zipSync({ "notes.txt": strToU8("text") })],
  ["a ZIP with another app's manifest", zipSync({ "manifest.json": strToU8('{"version":1}') })],
])("refuses %s as foreign", (_, bytes) => expectFailure(bytes, "foreign"));

it("refuses a truncated file of any length", async () => {
  for (let byteCount = 30; byteCount < validBytes.length; byteCount += 1) {
    await expectFailure(validBytes.subarray(0, byteCount), "truncated");
  }
});

it("refuses a newer format version", () =>
  expectFailure(
    replaceEntryText(validBytes, "manifest.json", '"version":1', '"version":2'),
    "newer-version",
  ));

it("refuses a photo that fails its checksum", () => {
  const bytes = validBytes.slice();
  bytes[strFromU8(bytes, true).indexOf(PHOTO_NAME) + PHOTO_NAME.length] = 0;

  return expectFailure(bytes, "damaged");
});

it("refuses a record that fails its schema", () =>
  expectFailure(replaceEntryText(validBytes, BOTTLES_NAME, '"rating":4', '"rating":9'), "damaged"));

it("refuses a photo id that is a path", () =>
  expectFailure(replaceEntryText(validBytes, BOTTLES_NAME, photoId, "../settings"), "damaged"));

it("refuses a file that lacks an entry that its manifest counts", () =>
  expectFailure(
    editArchive(validBytes, (files) => delete files[PHOTO_NAME]),
    "damaged",
  ));

it.each(["../outside.jpg", "photos/../../outside.jpg", "/outside.jpg", "photos\\..\\outside.jpg"])(
  "refuses the entry name %s",
  (name) =>
    expectFailure(
      editArchive(validBytes, (files) => (files[name] = strToU8("data"))),
      "unexpected-entry",
    ),
);

it("refuses an entry that declares a size past the limit", () =>
  expectFailure(declarePhotoSize(validBytes, MAX_ENTRY_BYTES + 1), "file-too-large"));

it("refuses an entry that expands past its declared size", () => {
  const bytes = editArchive(validBytes, (files) => (files[PHOTO_NAME] = new Uint8Array(1_000_000)));

  return expectFailure(declarePhotoSize(bytes, 100), "damaged");
});

it("ignores a localUri and upload state in the file", async () => {
  const injectedFields = '"localUri":"../settings","uploadState":"synced","width"';
  const bytes = replaceEntryText(validBytes, BOTTLES_NAME, '"width"', injectedFields);

  expect((await readArchiveBytes(bytes)).entries).toEqual([entry]);
});
