import type { PlannedBottle } from "@/lib/import/import-types";
import { changeStatus } from "@/lib/store/bottle-actions";
import { applyImport, undoImport } from "@/lib/store/import-actions";
import { selectEntries } from "@/lib/store/selectors";
import { addTasting } from "@/lib/store/tasting-actions";
import {
  createTestCollection,
  readStoredEntries,
  readStoredState,
} from "../../helpers/create-test-collection";
import {
  buildBottleInputFixture,
  buildEntryFixture,
  createFixtureId,
} from "../../helpers/fixtures";

const SOURCE = { id: createFixtureId(), fileName: "cellar.csv" };
const EMPTY_PLAN = { bottles: [], addedTastings: [], wishlistItems: [] };
const TASTING = { date: "2024-03-01", rating: 4, importRowKey: "tasting" };

function buildPlannedBottle(producer: string): PlannedBottle {
  return {
    ...buildBottleInputFixture({ producer, status: "open" }),
    source: "manual",
    importRowKey: producer,
    tastings: [TASTING],
  };
}

async function importOneBottle() {
  const { collection, storage } = await createTestCollection();
  await applyImport(
    collection,
    { ...EMPTY_PLAN, bottles: [buildPlannedBottle("Imported")] },
    SOURCE,
  );
  return {
    collection,
    storage,
    bottleId: selectEntries(collection.getState())[0]?.bottle.id ?? "",
  };
}

it("stores the records with the import's id", async () => {
  const { storage } = await importOneBottle();

  expect(await readStoredEntries(storage)).toMatchObject([
    {
      bottle: { importId: SOURCE.id, importRowKey: "Imported" },
      tastings: [{ importId: SOURCE.id }],
    },
  ]);
});

it("changes the shelf once for an import that spans several shards", async () => {
  const { collection } = await createTestCollection();
  const entryCounts = new Set<number>();
  collection.store.subscribe((state) => entryCounts.add(selectEntries(state).length));

  await applyImport(
    collection,
    { ...EMPTY_PLAN, bottles: ["A", "B", "C"].map(buildPlannedBottle) },
    SOURCE,
  );

  expect([...entryCounts]).toEqual([0, 3]);
});

describe("undoImport", () => {
  it("removes unedited bottles and wishlist items", async () => {
    const { collection, storage } = await createTestCollection();
    const wishlistItems = [
      {
        kind: "wine",
        producer: "Cascina Bruna",
        priority: "normal",
        importRowKey: "item",
      } as const,
    ];
    await applyImport(
      collection,
      { ...EMPTY_PLAN, bottles: [buildPlannedBottle("Imported")], wishlistItems },
      SOURCE,
    );

    await undoImport(collection, SOURCE.id);

    expect(await readStoredEntries(storage)).toEqual([]);
    expect((await readStoredState(storage)).wishlist).toEqual([]);
  });

  it("keeps a bottle whose status has changed since", async () => {
    const { collection, storage, bottleId } = await importOneBottle();
    await changeStatus(collection, bottleId, "empty");

    await undoImport(collection, SOURCE.id);

    expect(await readStoredEntries(storage)).toMatchObject([{ bottle: { status: "empty" } }]);
  });

  it("keeps a bottle that the user has rated since", async () => {
    const { collection, storage, bottleId } = await importOneBottle();
    await addTasting(collection, bottleId, { date: "2024-03-02", rating: 5 });

    await undoImport(collection, SOURCE.id);

    expect(await readStoredEntries(storage)).toMatchObject([{ tastings: [{ rating: 5 }] }]);
  });

  it("removes only the imported tasting from an existing bottle", async () => {
    const entry = buildEntryFixture({ tastings: [{ rating: 3 }] });
    const { collection, storage } = await createTestCollection({ entries: [entry] });
    await applyImport(
      collection,
      { ...EMPTY_PLAN, addedTastings: [{ bottleId: entry.bottle.id, tasting: TASTING }] },
      SOURCE,
    );

    await undoImport(collection, SOURCE.id);

    expect(await readStoredEntries(storage)).toEqual([entry]);
  });
});
