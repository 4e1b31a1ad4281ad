import type { PlannedBottle, PlannedTasting } from "@/lib/import/import-types";
import { applyImport, undoImport } from "@/lib/store/import-actions";
import { buildBottleInputFixture, createFixtureId } from "../../../helpers/fixtures";
import { getBottleModel } from "./collection-model";
import { TASTING_DATE, type CommandFactory } from "./command";

function buildPlannedTasting(notes: string): PlannedTasting {
  return { date: TASTING_DATE, rating: 4, notes, importRowKey: notes };
}

function buildPlannedBottle(producer: string): PlannedBottle {
  return {
    ...buildBottleInputFixture({ producer }),
    source: "manual",
    importRowKey: producer,
    tastings: [buildPlannedTasting(producer)],
  };
}

export const IMPORT_COMMANDS = {
  /** Imports two bottles, a wishlist item, and a tasting of an existing bottle. */
  applyImport({ collection, entry, label }) {
    const importId = createFixtureId();
    const producers = [`${label} row 1`, `${label} row 2`];
    const item = { kind: "wine", priority: "low", producer: label, importRowKey: label } as const;
    const tasting = buildPlannedTasting(label);
    const plan = {
      bottles: producers.map(buildPlannedBottle),
      addedTastings: entry ? [{ bottleId: entry.bottle.id, tasting }] : [],
      wishlistItems: [item],
    };
    return {
      spansKeys: true,
      write: () => applyImport(collection, plan, { id: importId, fileName: "cellar.csv" }),
      updateModel(model) {
        for (const producer of producers) {
          model.bottles[producer] = {
            status: "sealed",
            quantity: 1,
            importId,
            tastings: [{ notes: producer, importId }],
            photoWidths: [],
          };
        }
        if (entry) getBottleModel(model, entry).tastings.push({ notes: label, importId });
        model.wishlist[label] = { importId };
      },
    };
  },

  undoImport({ collection }) {
    const importId = collection.getState().settings.lastImport?.id;
    if (!importId) return undefined;
    return {
      spansKeys: true,
      write: () => undoImport(collection, importId),
      updateModel({ bottles, wishlist }) {
        for (const [producer, bottle] of Object.entries(bottles)) {
          bottle.tastings = bottle.tastings.filter((tasting) => tasting.importId !== importId);
          if (bottle.importId === importId && bottle.tastings.length === 0)
            delete bottles[producer];
        }
        for (const [producer, item] of Object.entries(wishlist)) {
          if (item.importId === importId) delete wishlist[producer];
        }
      },
    };
  },
} satisfies Record<string, CommandFactory>;
