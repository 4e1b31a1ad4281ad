import { readFileSync } from "node:fs";
import { join } from "node:path";
import * as fc from "fast-check";
import { zipSync } from "fflate";
import { BOTTLE_KINDS, BOTTLE_STATUSES } from "@/lib/domain/bottle-types";
import { backUpCollection, getFirstPhoto, restoreBytes } from "../../helpers/archive-helpers";
import {
  createTestCollection,
  readStoredEntries,
  readStoredState,
} from "../../helpers/create-test-collection";
import { buildEntryFixture, buildWishlistItemFixture } from "../../helpers/fixtures";

const textArbitrary = fc.string({ unit: "binary", minLength: 1 });
const entryArbitrary = fc
  .record({
    kind: fc.constantFrom(...BOTTLE_KINDS),
    status: fc.constantFrom(...BOTTLE_STATUSES),
    producer: textArbitrary,
    notes: fc.option(textArbitrary, { nil: undefined }),
    pricePaid: fc.nat(100_000_000).map((cents) => cents / 100),
    photoCount: fc.nat(4),
    tastings: fc.array(fc.record({ nose: textArbitrary }), { maxLength: 3 }),
  })
  .map(buildEntryFixture);
const dataArbitrary = fc.record({
  entries: fc.array(entryArbitrary, { maxLength: 8 }),
  wishlist: fc.array(fc.record({ note: textArbitrary }).map(buildWishlistItemFixture)),
  settings: fc.record({
    defaultCurrency: fc.constantFrom("EUR", "JPY"),
    proofUnit: fc.constantFrom("proof", "abv"),
    appearance: fc.constantFrom("light", "dark"),
    shelfView: fc.constantFrom("list", "grid"),
  }),
});

it("round-trips any collection with its photo files", async () => {
  const photoContentsArbitrary = fc.infiniteStream(fc.uint8Array({ maxLength: 300 }));
  await fc.assert(
    fc.asyncProperty(dataArbitrary, photoContentsArbitrary, async (data, photoContents) => {
      const source = await createTestCollection(data);
      const localUris = source.photoFiles.listLocalUris();
      for (const localUri of localUris) {
        await source.photoFiles.writeFile(localUri, photoContents.next().value);
      }
      const target = await createTestCollection();

      await restoreBytes(target.collection, (await backUpCollection(source.collection)).bytes);

      expect(await readStoredState(target.storage)).toEqual(source.collection.getState());
      expect(localUris.map((localUri) => target.photoFiles.readBytes(localUri))).toEqual(
        localUris.map((localUri) => source.photoFiles.readBytes(localUri)),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

it("round-trips a photo that contains every ZIP signature", async () => {
  const dataDescriptorSignature = [0x50, 0x4b, 0x07, 0x08];
  const nestedZip = zipSync({ "manifest.json": new Uint8Array(8) });
  const photoBytes = new Uint8Array([0xff, 0xd8, ...dataDescriptorSignature, ...nestedZip]);
  const entry = buildEntryFixture({ photoCount: 1 });
  const { localUri } = getFirstPhoto(entry);
  const source = await createTestCollection({ entries: [entry] });
  await source.photoFiles.writeFile(localUri, photoBytes);
  const target = await createTestCollection();

  await restoreBytes(target.collection, (await backUpCollection(source.collection)).bytes);

  expect(target.photoFiles.readBytes(localUri)).toEqual(photoBytes);
});

// Users keep their backups for years. Never regenerate the fixture; add one for each new version.
it("restores a backup of format version 1", async () => {
  const { collection, storage, photoFiles } = await createTestCollection();

  await restoreBytes(collection, readFileSync(join(__dirname, "format-version-1.zip")));

  expect(await readStoredEntries(storage)).toMatchObject([
    {
      bottle: { producer: "Château Verlet", vintage: 2019, drinkWindowEndYear: 2032 },
      tastings: [{ rating: 4.5, nose: "Cherry" }],
      photos: [{ width: 1200, height: 1600, uploadState: "local" }],
    },
    { bottle: { producer: "Port Ardan", proof: 92, fillPercent: 50 } },
  ]);
  expect(collection.getState()).toMatchObject({
    wishlist: [{ producer: "Casa Ribera", priority: "high" }],
    settings: { defaultCurrency: "EUR", proofUnit: "abv" },
  });
  expect(photoFiles.listLocalUris()).toHaveLength(1);
});
