import { replacePhotos, type BottleEntry } from "@/lib/domain/bottle-entry";
import { createArchiveBytes, restoreBytes } from "../../helpers/archive-helpers";
import {
  createTestCollection,
  readStoredEntries,
  readStoredState,
  type StoredData,
} from "../../helpers/create-test-collection";
import {
  buildEntryFixture,
  buildWishlistItemFixture,
  createFixtureId,
} from "../../helpers/fixtures";

const OLDER = "2024-01-01T00:00:00.000Z";
const NEWER = "2025-01-01T00:00:00.000Z";
const id = createFixtureId();

async function restoreInto(local: StoredData, archived: StoredData) {
  const { collection, storage, photoFiles } = await createTestCollection(local);
  const counts = await restoreBytes(collection, await createArchiveBytes(archived));
  const entries = await readStoredEntries(storage);
  return { ...(await readStoredState(storage)), entries, counts, photoFiles };
}

async function restoreEntry(local: BottleEntry, archived: BottleEntry) {
  const result = await restoreInto({ entries: [local] }, { entries: [archived] });
  return { ...result, entry: result.entries[0] };
}

it.each([
  { local: OLDER, archived: NEWER, expected: "archived" },
  { local: NEWER, archived: OLDER, expected: "local" },
  { local: NEWER, archived: NEWER, expected: "local" },
])("keeps the $expected bottle for local $local and archived $archived", async (testCase) => {
  const { entry } = await restoreEntry(
    buildEntryFixture({ id, notes: "local", updatedAt: testCase.local }),
    buildEntryFixture({ id, notes: "archived", updatedAt: testCase.archived }),
  );

  expect(entry?.bottle.notes).toBe(testCase.expected);
});

it("takes a newer tasting from an older bottle", async () => {
  const tasting = { id: createFixtureId(), updatedAt: NEWER, rating: 5 };

  const { entry } = await restoreEntry(
    buildEntryFixture({ id, updatedAt: NEWER, tastings: [{ id: tasting.id, updatedAt: OLDER }] }),
    buildEntryFixture({ id, updatedAt: OLDER, tastings: [tasting] }),
  );

  expect(entry?.tastings).toMatchObject([tasting]);
});

it("keeps local tastings and photos that a newer archived bottle lacks", async () => {
  const local = buildEntryFixture({ id, updatedAt: OLDER, tastings: [{}], photoCount: 2 });

  const { entry } = await restoreEntry(local, buildEntryFixture({ id, updatedAt: NEWER }));

  expect(entry).toEqual({ ...local, bottle: { ...local.bottle, updatedAt: NEWER } });
});

it("leaves out the archived photos that do not fit beside the local ones", async () => {
  const local = buildEntryFixture({ id, updatedAt: OLDER, photoCount: 3 });
  const archived = buildEntryFixture({ id, updatedAt: NEWER, photoCount: 3 });

  const { entry, counts, photoFiles } = await restoreEntry(local, archived);

  expect(entry?.photos).toEqual([archived.photos[0], ...local.photos]);
  expect(counts.excessPhotoCount).toBe(2);
  expect(photoFiles.listLocalUris()).toHaveLength(4);
});

it("adds no second record for a photo that is now on another bottle", async () => {
  const local = buildEntryFixture({ photoCount: 1 });
  const archived = replacePhotos(buildEntryFixture(), local.photos);

  const { entries } = await restoreInto({ entries: [local] }, { entries: [archived] });

  expect(entries.flatMap(({ photos }) => photos)).toEqual(local.photos);
});

it("merges wishlist items by id and updatedAt", async () => {
  const localItem = buildWishlistItemFixture({ updatedAt: NEWER });
  const archivedItem = buildWishlistItemFixture({ updatedAt: NEWER });

  const { wishlist } = await restoreInto(
    { wishlist: [localItem, { ...archivedItem, updatedAt: OLDER }] },
    { wishlist: [{ ...localItem, updatedAt: OLDER }, archivedItem] },
  );

  expect(wishlist).toEqual([localItem, archivedItem]);
});

it("restores the display settings and no others", async () => {
  const account = { userId: "local-user", email: "local@example.com" };

  const { settings } = await restoreInto(
    { settings: account },
    { settings: { proofUnit: "abv", userId: "archived-user", analyticsEnabled: true } },
  );

  expect(settings).toMatchObject({ ...account, proofUnit: "abv", analyticsEnabled: false });
});
