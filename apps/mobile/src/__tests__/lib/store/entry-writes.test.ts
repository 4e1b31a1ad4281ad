import { addBottle, deleteBottle, editBottle } from "@/lib/store/bottle-actions";
import { createTestCollection, readStoredEntries } from "../../helpers/create-test-collection";
import {
  buildBottleInputFixture,
  buildDraftPhotoFixture,
  buildEntryFixture,
} from "../../helpers/fixtures";
import { silenceHandledErrors } from "../../helpers/silence-handled-errors";

silenceHandledErrors();

const input = buildBottleInputFixture();

describe("adding a photo", () => {
  const photo = buildDraftPhotoFixture();
  const draft = { input, photos: [photo] };

  it("stores a relative localUri that names the copied file", async () => {
    const { collection, storage, photoFiles } = await createTestCollection();
    const bottleId = await addBottle(collection, draft, "manual");
    const localUri = `photos/${photo.id}.jpg`;
    expect(await readStoredEntries(storage)).toMatchObject([
      { photos: [{ bottleId, localUri, uploadState: "local" }] },
    ]);
    expect(photoFiles.sourceUrisByLocalUri).toEqual(new Map([[localUri, photo.uri]]));
  });

  it("writes no record when the file cannot be copied", async () => {
    const { collection, storage, photoFiles } = await createTestCollection();
    photoFiles.failCopies = true;
    await expect(addBottle(collection, draft, "manual")).rejects.toThrow("copy failure");
    expect(storage.writtenKeys).toEqual([]);
  });

  it("deletes the copy but not the temporary file when the record cannot be written", async () => {
    const { collection, storage, photoFiles } = await createTestCollection();
    storage.failWrites = true;
    await expect(addBottle(collection, draft, "manual")).rejects.toThrow("write failure");
    expect(photoFiles.listLocalUris()).toEqual([]);
    expect(photoFiles.deletedTemporaryUris).toEqual([]);
  });
});

describe("a bottle with two stored photos", () => {
  const entry = buildEntryFixture({ photoCount: 2 });
  const bottleId = entry.bottle.id;
  const drafts = entry.photos.map(({ id }) => buildDraftPhotoFixture({ id }));
  const localUris = entry.photos.map(({ localUri }) => localUri);

  it("stores the new order when they are swapped", async () => {
    const { collection, storage } = await createTestCollection({ entries: [entry] });
    await editBottle(collection, bottleId, { input, photos: drafts.toReversed() });
    expect(await readStoredEntries(storage)).toMatchObject([
      {
        bottle: { photoIds: entry.bottle.photoIds.toReversed() },
        photos: entry.photos.toReversed(),
      },
    ]);
  });

  it("deletes only the removed photo's file when one is removed", async () => {
    const { collection, photoFiles } = await createTestCollection({ entries: [entry] });
    await editBottle(collection, bottleId, { input, photos: drafts.slice(1) });
    expect(photoFiles.listLocalUris()).toEqual(localUris.slice(1));
  });

  it("keeps both files when an edit that removes one cannot be written", async () => {
    const { collection, storage, photoFiles } = await createTestCollection({ entries: [entry] });
    storage.failWrites = true;
    await expect(
      editBottle(collection, bottleId, { input, photos: drafts.slice(1) }),
    ).rejects.toThrow("write failure");
    expect(photoFiles.listLocalUris()).toEqual(localUris);
  });

  it("deletes both files when the bottle is deleted", async () => {
    const { collection, photoFiles } = await createTestCollection({ entries: [entry] });
    await deleteBottle(collection, bottleId);
    expect(photoFiles.listLocalUris()).toEqual([]);
  });

  it("deletes the record when the files cannot be deleted", async () => {
    const { collection, storage, photoFiles } = await createTestCollection({ entries: [entry] });
    photoFiles.failDeletes = true;
    await deleteBottle(collection, bottleId);
    expect(await readStoredEntries(storage)).toEqual([]);
  });
});
