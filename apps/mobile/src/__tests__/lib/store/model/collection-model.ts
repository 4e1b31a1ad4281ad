import type { BottleEntry } from "@/lib/domain/bottle-entry";
import type { BottleStatus } from "@/lib/domain/bottle-types";
import type { CollectionState } from "@/lib/store/collection";
import { selectEntries } from "@/lib/store/selectors";

export interface BottleModel {
  status: BottleStatus;
  quantity: number;
  region?: string;
  importId?: string;
  tastings: { notes?: string; importId?: string }[];
  /** A photo's width is unique, and identifies it even after a merge has changed its id. */
  photoWidths: number[];
}

/** The expected content of the collection. Records are keyed by producer, which is unique. */
export interface CollectionModel {
  bottles: Record<string, BottleModel>;
  wishlist: Record<string, { note?: string; importId?: string }>;
}

function toBottleModel({ bottle, tastings, photos }: BottleEntry): BottleModel {
  return {
    status: bottle.status,
    quantity: bottle.quantity,
    region: bottle.region,
    importId: bottle.importId,
    tastings: tastings.map(({ notes, importId }) => ({ notes, importId })),
    photoWidths: photos.map(({ width }) => width),
  };
}

export function toCollectionModel(state: CollectionState): CollectionModel {
  return {
    bottles: Object.fromEntries(
      selectEntries(state).map((entry) => [entry.bottle.producer, toBottleModel(entry)]),
    ),
    wishlist: Object.fromEntries(
      state.wishlist.map(({ producer, note, importId }) => [producer, { note, importId }]),
    ),
  };
}

export function getBottleModel(model: CollectionModel, { bottle }: BottleEntry): BottleModel {
  const bottleModel = model.bottles[bottle.producer];
  if (!bottleModel) throw new Error(`producer must be in the model, received "${bottle.producer}"`);
  return bottleModel;
}

/** The quantity rule: finishing one of several bottles leaves the others sealed. */
export function setModelStatus(bottle: BottleModel, status: BottleStatus): void {
  const hasSealedRemainder = status === "empty" && bottle.status !== "empty" && bottle.quantity > 1;
  bottle.status = hasSealedRemainder ? "sealed" : status;
  if (hasSealedRemainder) bottle.quantity -= 1;
  bottle.importId = undefined;
}

/** One unique label for each bottle, tasting, photo and wishlist item. */
export function listRecordLabels({ bottles, wishlist }: CollectionModel): string[] {
  return [
    ...Object.entries(bottles).flatMap(([producer, { tastings, photoWidths }]) => [
      `bottle ${producer}`,
      ...tastings.map(({ notes }) => `tasting ${notes}`),
      ...photoWidths.map((width) => `photo ${width}`),
    ]),
    ...Object.keys(wishlist).map((producer) => `wishlist item ${producer}`),
  ];
}
