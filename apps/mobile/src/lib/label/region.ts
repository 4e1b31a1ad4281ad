import { getPhraseKey } from "./phrase-index";
import { filterTerms, getTermIndex, type Term } from "./terms";

const MAX_REGION_DEPTH = 6;

function getRegionTerm(name: string | undefined, category: Term["category"]): Term | undefined {
  if (name === undefined) return undefined;
  return filterTerms(getTermIndex().get(getPhraseKey(name)) ?? [], category)[0];
}

/** The region, then each region that contains it. */
function getRegionPath(region: Term): Term[] {
  const path = [region];
  let parent = getRegionTerm(region.parent, "wineRegion");
  while (parent && path.length < MAX_REGION_DEPTH) {
    path.push(parent);
    parent = getRegionTerm(parent.parent, "wineRegion");
  }
  return path;
}

/** The first of the most specific regions, so that "Pauillac" wins over "Bordeaux". */
export function findWineRegion(terms: readonly Term[]): Term | undefined {
  const regions = [...new Set(filterTerms(terms, "wineRegion"))];
  const ancestors = new Set(regions.flatMap((region) => getRegionPath(region).slice(1)));
  const specificRegions = regions.filter((region) => !ancestors.has(region));
  return (
    specificRegions.find((region) => region.parent !== undefined) ??
    specificRegions[0] ??
    filterTerms(terms, "wineCountry")[0]
  );
}

/** A style phrase such as "Islay single malt" hides the region inside it from the longest match. */
function findRegionsInStyles(terms: readonly Term[]): Term[] {
  return filterTerms(terms, "style")
    .flatMap((style) => style.name.split(" "))
    .flatMap((word) => getRegionTerm(word, "whiskeyRegion") ?? []);
}

/** A printed region wins over the brand's region, and both over a country. */
export function findWhiskeyRegion(terms: readonly Term[], brand?: Term): string | undefined {
  const regions = [...filterTerms(terms, "whiskeyRegion"), ...findRegionsInStyles(terms)];
  const printedRegion =
    regions.find((region) => !region.isCountry && region.name === brand?.region) ??
    regions.find((region) => !region.isCountry);
  return printedRegion?.name ?? brand?.region ?? regions[0]?.name;
}
