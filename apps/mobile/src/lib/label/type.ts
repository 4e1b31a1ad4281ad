import { getKindOfType, type BottleKind, type BottleType } from "../domain/bottle-types";
import { filterTerms, type Term } from "./terms";

/** These describe a wine better than its color does: a white port is fortified. */
const WINE_STYLES: readonly BottleType[] = ["fortified", "sparkling", "dessert", "orange", "rosé"];
const WINE_COLORS: readonly BottleType[] = ["red", "white"];
/** Origin comes first: a blended Irish whiskey is Irish. */
const WHISKEY_STYLES: readonly BottleType[] = [
  "Japanese",
  "Irish",
  "other",
  "rye",
  "bourbon",
  "Scotch single malt",
  "blended",
];
const SCOTCH_REGION = /^(?:Scotland|Highlands|Lowlands|Speyside|Islay|Campbeltown|Islands)$/;

function isOfKind({ type }: Term, kind: BottleKind): boolean {
  return type !== undefined && getKindOfType(type) === kind;
}

function findUnanimousColor(terms: readonly Term[]): BottleType | undefined {
  const colors = WINE_COLORS.filter((color) => terms.some((term) => term.type === color));
  return colors.length === 1 ? colors[0] : undefined;
}

export function findWineType(terms: readonly Term[], region?: Term): BottleType | undefined {
  const styles = filterTerms(terms, "style");
  return (
    WINE_STYLES.find(
      (type) => region?.type === type || styles.some((term) => term.type === type),
    ) ??
    findUnanimousColor(styles) ??
    findUnanimousColor(filterTerms(terms, "grape")) ??
    filterTerms(terms, "styleHint").find((term) => isOfKind(term, "wine"))?.type ??
    region?.type
  );
}

export function findWhiskeyType(
  terms: readonly Term[],
  brand?: Term,
  region?: string,
): BottleType | undefined {
  if (region === "Japan") return "Japanese";
  if (region === "Ireland") return "Irish";
  const styles = filterTerms(terms, "style");
  const printedType = WHISKEY_STYLES.find((type) => styles.some((term) => term.type === type));
  const isScotch = SCOTCH_REGION.test(region ?? "");
  const isScotchSingleMalt = isScotch && terms.some((term) => term.name === "single malt");
  if (printedType) return printedType;
  if (isScotchSingleMalt) return "Scotch single malt";
  // A Scotch label that says "bourbon" describes its casks.
  const hint = isScotch
    ? undefined
    : filterTerms(terms, "styleHint").find((term) => isOfKind(term, "whiskey"));
  return hint?.type ?? brand?.type;
}
