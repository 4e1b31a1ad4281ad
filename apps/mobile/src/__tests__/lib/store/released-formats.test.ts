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
    expect(selectEntries(await loadVersion1State())).toMatchObject(
      version1Values["collection/3f"].data.entries,
    );
  });

  it("loads the settings", async () => {
    expect((await loadVersion1State()).settings).toMatchObject(version1Values.settings.data);
  });
});
