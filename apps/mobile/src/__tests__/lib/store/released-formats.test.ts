import { selectEntries } from "@/lib/store/selectors";
import { createTestStorage, loadCollection } from "../../helpers/create-test-collection";
import version1Values from "./format-version-1.json";

// A fixture is what a released version wrote to users' phones, so it must never be edited.
describe("format version 1", () => {
  async function loadVersion1State() {
    const storage = createTestStorage();
    for (const [key, value] of Object.entries(version1Values))
      storage.values.set(key, JSON.stringify(value));
    return (await loadCollection(storage)).getState();
  }

  it("loads every field of the bottles, tastings and photos", async () => {
    expect(selectEntries(await loadVersion1State())).toEqual(
      version1Values["collection/3f"].data.entries,
    );
  });

  it("loads the settings", async () => {
    expect((await loadVersion1State()).settings).toEqual(version1Values.settings.data);
  });

  it("loads the pending remote deletes", async () => {
    expect((await loadVersion1State()).shardsByKey["collection/3f"]?.remoteDeletes).toEqual(
      version1Values["collection/3f"].data.remoteDeletes,
    );
  });

  it("loads the wishlist", async () => {
    expect((await loadVersion1State()).wishlist).toEqual(version1Values.wishlist.data);
  });

  it("reports no key as unreadable", async () => {
    expect((await loadVersion1State()).unreadableKeys.size).toBe(0);
  });
});
