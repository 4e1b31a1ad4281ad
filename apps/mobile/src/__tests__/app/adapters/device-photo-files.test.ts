import { File, Paths } from "expo-file-system";
import { devicePhotoFiles } from "@/lib/adapters/device-photo-files";

// jest-expo replaces the native file system with one in memory.

function createTemporaryFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.write("image data");
  return file;
}

it("keeps the stored copy when its temporary source is deleted", async () => {
  const source = createTemporaryFile("copied.jpg");
  await devicePhotoFiles.copyFile(source.uri, "photos/copied.jpg");

  await devicePhotoFiles.deleteTemporaryFile(source.uri);

  expect(source.exists).toBe(false);
  expect(await new File(devicePhotoFiles.resolveUri("photos/copied.jpg")).text()).toBe(
    "image data",
  );
});

it("deletes the stored file when it exists", async () => {
  await devicePhotoFiles.copyFile(createTemporaryFile("deleted.jpg").uri, "photos/deleted.jpg");

  await devicePhotoFiles.deleteFile("photos/deleted.jpg");

  expect(new File(Paths.document, "photos/deleted.jpg").exists).toBe(false);
});

it("succeeds when the file to delete does not exist", async () => {
  await expect(devicePhotoFiles.deleteFile("photos/missing.jpg")).resolves.toBeUndefined();
});
