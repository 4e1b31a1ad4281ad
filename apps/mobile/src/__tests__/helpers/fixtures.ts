import type { Bottle, BottleInput } from "@/lib/domain/bottle";
import { replacePhotos, type BottleEntry } from "@/lib/domain/bottle-entry";
import { getPhotoLocalUri, type DraftPhoto, type Photo } from "@/lib/domain/photo";
import type { Tasting } from "@/lib/domain/tasting";
import type { WishlistItem } from "@/lib/domain/wishlist-item";

const TIMESTAMP = "2024-03-01T12:00:00.000Z";

const WINE_DEFAULTS = { kind: "wine", producer: "Casa Ribera", type: "red" } as const;
const WHISKEY_DEFAULTS = {
  kind: "whiskey",
  producer: "Port Ardan",
  type: "Scotch single malt",
} as const;

let idCount = 0;

/** A unique id. `shardPrefix` is two hex digits; by default consecutive ids use different shards. */
export function createFixtureId(shardPrefix?: string): string {
  idCount += 1;
  const prefix = shardPrefix ?? (idCount % 256).toString(16).padStart(2, "0");
  return `${prefix}000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

/** A red Casa Ribera, or with `kind: "whiskey"` a Port Ardan single malt. Optional fields are unset. */
export function buildBottleInputFixture(overrides: Partial<BottleInput> = {}): BottleInput {
  return {
    ...(overrides.kind === "whiskey" ? WHISKEY_DEFAULTS : WINE_DEFAULTS),
    sizeMl: 750,
    currency: "USD",
    status: "sealed",
    quantity: 1,
    ...overrides,
  };
}

export function buildBottleFixture(overrides: Partial<Bottle> = {}): Bottle {
  return {
    id: createFixtureId(),
    photoIds: [],
    source: "manual",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...buildBottleInputFixture(overrides),
  };
}

export function buildTastingFixture(overrides: Partial<Tasting> = {}): Tasting {
  return {
    id: createFixtureId(),
    bottleId: createFixtureId(),
    date: "2024-03-01",
    rating: 4,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPhotoFixture(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? createFixtureId();
  return {
    id,
    bottleId: createFixtureId(),
    localUri: getPhotoLocalUri(id),
    uploadState: "local",
    width: 1200,
    height: 1600,
    ...overrides,
  };
}

export function buildDraftPhotoFixture(overrides: Partial<DraftPhoto> = {}): DraftPhoto {
  const id = createFixtureId();
  return { id, uri: `file:///cache/${id}.jpg`, width: 1200, height: 1600, ...overrides };
}

export type EntryOverrides = Partial<Bottle> & {
  tastings?: Partial<Tasting>[];
  photoCount?: number;
};

/** Takes the bottle's fields, and links `tastings` and `photoCount` photos to that bottle. */
export function buildEntryFixture({
  tastings = [],
  photoCount = 0,
  ...bottleOverrides
}: EntryOverrides = {}): BottleEntry {
  const bottle = buildBottleFixture(bottleOverrides);
  const bottleId = bottle.id;
  return replacePhotos(
    {
      bottle,
      tastings: tastings.map((tasting) => buildTastingFixture({ ...tasting, bottleId })),
      photos: [],
    },
    Array.from({ length: photoCount }, () => buildPhotoFixture({ bottleId })),
  );
}

export function buildWishlistItemFixture(overrides: Partial<WishlistItem> = {}): WishlistItem {
  return {
    ...WINE_DEFAULTS,
    id: createFixtureId(),
    priority: "normal",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildEntryFixtures(...overrides: EntryOverrides[]): BottleEntry[] {
  return overrides.map((entryOverrides) => buildEntryFixture(entryOverrides));
}
