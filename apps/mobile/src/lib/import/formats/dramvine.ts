import { BOTTLE_COLUMNS, TASTING_COLUMNS, WISHLIST_COLUMNS } from "../../export/export-columns";
import { getHeaderKey } from "../header-key";
import type { ImportField } from "../import-fields";
import type { ImportFormat } from "./import-format";

function createFormat(
  columns: readonly { header: string; field: ImportField }[],
  options: Partial<ImportFormat> = {},
): ImportFormat {
  const headerKeysByField = Object.fromEntries(
    columns.map(({ header, field }) => [field, getHeaderKey(header)]),
  );
  return { name: "Dramvine", headerKeysByField, ratingScale: 5, isVerbatim: true, ...options };
}

const BOTTLES_FORMAT = createFormat(BOTTLE_COLUMNS);
const TASTINGS_FORMAT = createFormat(TASTING_COLUMNS, { hasRepeatedRecords: true });
const WISHLIST_FORMAT = createFormat(WISHLIST_COLUMNS, { prepareRow: () => "wishlist" });

export function matchDramvine(headerKeys: ReadonlySet<string>): ImportFormat | undefined {
  if (headerKeys.has("dramvinetastingid")) return TASTINGS_FORMAT;
  if (headerKeys.has("dramvinewishlistid")) return WISHLIST_FORMAT;
  return headerKeys.has("dramvinebottleid") ? BOTTLES_FORMAT : undefined;
}
