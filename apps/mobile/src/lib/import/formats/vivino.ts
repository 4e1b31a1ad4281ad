import type { ImportRow } from "../import-row";
import type { ImportFormat, RowRole, SkippedRow } from "./import-format";

/** "@[1|123|Ann Lee]". */
const MENTION = /@\[\d+\|[^|\]]*\|([^\]]*)\]/g;

function prepareRow(row: ImportRow): RowRole | SkippedRow {
  row.mapTexts("tastingNotes", (text) => text.replace(MENTION, "@$1"));
  if (row.hasColumn("usercellarcount")) return "stock";
  if (/[1-9]/.test(row.getText("quantity") ?? "")) return "stock";
  row.setText("quantity", undefined);
  if (row.getRawText("wishlisteddate")) return "wishlist";
  if (row.getText("rating")) return "history";
  return { skipReason: "It was scanned but not rated, and isn’t listed as in your cellar." };
}

const VIVINO_FORMAT: ImportFormat = {
  name: "Vivino",
  // "Scan/Review Location" can be a street address, and is left out on purpose.
  headerKeysByField: {
    producer: "winery",
    name: "winename",
    vintage: "vintage",
    region: "region",
    country: "country",
    type: "winetype",
    quantity: "usercellarcount cellarcount",
    rating: "yourrating",
    tastingDate: "scandate",
    tastingNotes: "yourreview",
    notes: "personalnote",
    drinkWindow: "drinkingwindow",
    pricePaid: "wineprice",
    createdAt: "wishlisteddate",
    recordId: "linktowine",
  },
  prepareRow,
  placeholders: ["unknown"],
  ratingScale: 5,
  hasRepeatedRecords: true,
  isEveryRatingTasting: true,
};

export function matchVivino(headerKeys: ReadonlySet<string>): ImportFormat | undefined {
  const hasOwnColumn = headerKeys.has("linktowine") || headerKeys.has("regionalwinestyle");
  return headerKeys.has("winename") && hasOwnColumn ? VIVINO_FORMAT : undefined;
}
