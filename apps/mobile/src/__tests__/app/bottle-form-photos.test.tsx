import { screen } from "expo-router/testing-library";
import {
  enterProducerAndType,
  pressButton,
  renderBottleDetail,
  renderNewBottleForm,
} from "../helpers/screen-actions";

async function addPhoto(source: "Take a photo" | "Choose from library") {
  await pressButton("Add a photo");
  await pressButton(source);
}

it("stores the photos and their files when a bottle with new photos is saved", async () => {
  const app = await renderNewBottleForm();
  await enterProducerAndType();
  await addPhoto("Take a photo");
  await addPhoto("Choose from library");

  await pressButton("Save");

  const [entry] = await app.readStoredEntries();
  const sourceUris = entry?.photos.map(({ localUri }) =>
    app.photoFiles.sourceUrisByLocalUri.get(localUri),
  );
  expect(sourceUris).toEqual(["file:///cache/picked-1.jpg", "file:///cache/picked-2.jpg"]);
});

it("stops at 4 photos when the library selection exceeds the free slots", async () => {
  const app = await renderNewBottleForm();
  await addPhoto("Take a photo");
  app.photoPicker.selectionCount = 6;

  await addPhoto("Choose from library");

  expect(screen.getAllByRole("button", { name: /^Photo \d$/ })).toHaveLength(4);
  expect(screen.queryByRole("button", { name: "Add a photo" })).not.toBeOnTheScreen();
});

it.each([
  ["Use as cover", "Photo 3", [2, 0, 1]],
  ["Move right", "Photo 1", [1, 0, 2]],
])("stores the new order when %s is chosen for %s", async (action, photoLabel, expectedIndexes) => {
  const app = await renderBottleDetail({ photoCount: 3 });
  await pressButton("Edit");
  await pressButton(photoLabel);
  await pressButton(action);

  await pressButton("Save");

  const photoIds = expectedIndexes.map((index) => app.entry.bottle.photoIds[index]);
  expect(await app.readStoredEntries()).toMatchObject([{ bottle: { photoIds } }]);
});

it("deletes the record and the file when the removal of a photo is saved", async () => {
  const app = await renderBottleDetail({ photoCount: 1 });
  await pressButton("Edit");
  await pressButton("Photo 1");
  await pressButton("Remove photo");

  await pressButton("Save");

  expect(await app.readStoredEntries()).toMatchObject([{ photos: [] }]);
  expect(app.photoFiles.listLocalUris()).toEqual([]);
});

it("deletes only the files that the form added when it is abandoned", async () => {
  const app = await renderBottleDetail({ photoCount: 1 });
  await pressButton("Edit");
  await addPhoto("Take a photo");
  await pressButton("Close");

  await pressButton("Discard");

  expect(app.photoFiles.deletedTemporaryUris).toEqual(["file:///cache/picked-1.jpg"]);
  expect(app.photoFiles.listLocalUris()).toEqual(app.entry.photos.map((photo) => photo.localUri));
});

it("offers the system settings when camera access is denied", async () => {
  const app = await renderNewBottleForm();
  app.photoPicker.isCameraDenied = true;
  await addPhoto("Take a photo");
  expect(screen.getByText("Camera access is off")).toBeOnTheScreen();

  await pressButton("Open Settings");

  expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
});
