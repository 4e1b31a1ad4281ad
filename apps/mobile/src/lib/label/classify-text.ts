import type { BottleKind, BottleType } from "../domain/bottle-types";
import { getMatchedTerms } from "./find-terms";
import { findKind } from "./kind";
import { findPhrases, splitIntoWords } from "./phrase-index";
import { findWhiskeyRegion, findWineRegion } from "./region";
import { filterTerms, getTermIndex, type Term } from "./terms";
import { findWhiskeyType, findWineType } from "./type";

export interface Classification {
  kind?: BottleKind;
  /** Belongs to `kind`. */
  type?: BottleType;
  region?: string;
}

export function classifyTerms(
  terms: readonly Term[],
  kind: BottleKind | undefined,
  brand?: Term,
): Classification {
  if (kind === undefined) return {};
  if (kind === "wine") {
    const region = findWineRegion(terms);
    return { kind, type: findWineType(terms, region), region: region?.name };
  }
  const region = findWhiskeyRegion(terms, brand);
  return { kind, type: findWhiskeyType(terms, brand, region), region };
}

/** For typed text such as "Lagavulin 16". Uses hash lookups only and corrects no misreadings. */
export function classifyText(text: string, knownKind?: BottleKind): Classification {
  const words = splitIntoWords(text);
  const terms = getMatchedTerms(words, findPhrases(getTermIndex(), words));
  const brands = filterTerms(terms, "brand");
  const brand = brands.find((term) => !term.isCommonWord) ?? brands[0];
  return classifyTerms(terms, knownKind ?? findKind(terms), brand);
}
