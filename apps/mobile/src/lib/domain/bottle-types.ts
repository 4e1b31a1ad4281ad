export const BOTTLE_KINDS = ["wine", "whiskey"] as const;
export type BottleKind = (typeof BOTTLE_KINDS)[number];

export const TYPES_BY_KIND = {
  wine: ["red", "white", "rosé", "sparkling", "dessert", "fortified", "orange"],
  whiskey: ["bourbon", "rye", "Scotch single malt", "blended", "Irish", "Japanese", "other"],
} as const;

export const BOTTLE_TYPES = [...TYPES_BY_KIND.wine, ...TYPES_BY_KIND.whiskey] as const;
export type BottleType = (typeof BOTTLE_TYPES)[number];

export const BOTTLE_STATUSES = ["sealed", "open", "empty"] as const;
export type BottleStatus = (typeof BOTTLE_STATUSES)[number];

const WINE_TYPES: ReadonlySet<BottleType> = new Set(TYPES_BY_KIND.wine);

export function getKindOfType(type: BottleType): BottleKind {
  return WINE_TYPES.has(type) ? "wine" : "whiskey";
}

/** For artwork and suggestions only. The default is never stored. */
export function getTypeOrDefault({
  kind,
  type,
}: {
  kind: BottleKind;
  type?: BottleType;
}): BottleType {
  return type ?? (kind === "wine" ? "red" : "other");
}
