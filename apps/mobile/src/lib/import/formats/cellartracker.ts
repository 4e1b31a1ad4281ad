import type { ImportRow } from "../import-row";
import type { ImportFormat, RowRole, SkippedRow } from "./import-format";

const DEFAULT_PAGE_ROW_COUNT = 25;
const PENDING = "pending delivery";
const ZERO = /^\D*0[0.,]*\D*$/;
const ENTITIES: Record<string, string> = {
  amp: "&",
  lt: "<",
  gt: ">",
  quot: '"',
  apos: "'",
  nbsp: " ",
};

const HEADER_KEYS_BY_FIELD: ImportFormat["headerKeysByField"] = {
  producer: "producer",
  name: "wine",
  vintage: "vintage",
  type: "type color category",
  country: "country",
  region: "region",
  appellation: "appellation",
  grapeVarieties: "varietal mastervarietal",
  sizeMl: "size bottlesize",
  quantity: "remaining quantity",
  status: "bottlestate",
  storageLocation: "location bin",
  pricePaid: "nativeprice bottlecost price",
  currency: "nativepricecurrency bottlecostcurrency currency",
  purchaseDate: "purchasedate",
  finishedDates: "consumptiondate consumed",
  drinkWindowStartYear: "beginconsume",
  drinkWindowEndYear: "endconsume",
  rating: "rating pscore my",
  tastingDate: "tastingdate",
  tastingNotes: "tastingnotes",
  notes: "bottlenote purchasenote consumptionnote shorttype storename store winesnotes",
  recordId: "barcode iconsumed ipurchase",
};

function unescapeHtml(text: string): string {
  return text.replace(/&(?:#(\d{2,6})|([a-z]+));/g, (entity, code?: string, name?: string) =>
    code
      ? String.fromCodePoint(Number(code))
      : (Object.hasOwn(ENTITIES, name ?? "") && ENTITIES[name ?? ""]) || entity,
  );
}

/** Locale is a path such as "France, Bordeaux, Libournais, Pomerol". */
function fillRegionFromLocale(row: ImportRow): void {
  const [country, region, ...subregions] = row.getRawText("locale").split(", ");
  row.setDefaultText("country", country);
  row.setDefaultText("region", region);
  row.setDefaultText("appellation", subregions.at(-1));
}

function isPending(row: ImportRow): boolean {
  return (
    row.getText("status") === "-1" ||
    row.getRawText("location").toLowerCase() === "(pending)" ||
    /^(?:false|0)$/i.test(row.getRawText("delivered"))
  );
}

function prepareRow(row: ImportRow): RowRole | SkippedRow {
  fillRegionFromLocale(row);
  row.mapTexts("notes", unescapeHtml);
  row.mapTexts("tastingNotes", unescapeHtml);
  if (ZERO.test(row.getText("pricePaid") ?? "")) row.setText("pricePaid", undefined);

  const listName = row.getRawText("listname");
  if (/wish/i.test(listName)) return "wishlist";
  if (listName) return { skipReason: `It’s on the list “${listName}”, not in your cellar.` };
  if (row.hasColumn("tastingdate")) return "history";

  if (isPending(row)) return { skipReason: `This bottle is ${PENDING}.` };
  const pendingCount = parseInt(row.getRawText("pending"), 10);
  if (pendingCount > 0) {
    const reason = `${pendingCount} ${PENDING}, not imported.`;
    if (ZERO.test(row.getText("quantity") ?? "")) return { skipReason: reason };
    row.adjust(reason);
  }
  if (row.hasColumn("iconsumed") || row.getText("status") === "0") row.setText("status", "empty");
  if (row.getText("status") === "1") row.setText("status", "sealed");
  return "stock";
}

function getNotices(rowCount: number): string[] {
  if (rowCount !== DEFAULT_PAGE_ROW_COUNT) return [];
  return [
    "This file has exactly 25 rows, which is one page in CellarTracker. If you have more wines, export again with all pages.",
  ];
}

export function matchCellarTracker(headerKeys: ReadonlySet<string>): ImportFormat | undefined {
  const hasAnyKey = (...keys: string[]) => keys.some((key) => headerKeys.has(key));
  if (!hasAnyKey("wine") || !hasAnyKey("vintage")) return undefined;
  if (!hasAnyKey("iwine", "locale", "mastervarietal")) return undefined;
  return {
    name: "CellarTracker",
    headerKeysByField: HEADER_KEYS_BY_FIELD,
    prepareRow,
    getNotices,
    placeholders: ["unknown", "(n/a)"],
    ratingScale: 100,
    hasRowPerBottle: hasAnyKey("barcode", "bottlestate", "iconsumed"),
    requiresStatedWineType: true,
  };
}
