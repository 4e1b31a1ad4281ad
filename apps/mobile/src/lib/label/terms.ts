import { BOTTLE_TYPES, type BottleType } from "../domain/bottle-types";
import grapes from "./dictionaries/grapes.json";
import labelWords from "./dictionaries/label-words.json";
import styleHints from "./dictionaries/style-hints.json";
import styleWords from "./dictionaries/style-words.json";
import whiskeyBrands from "./dictionaries/whiskey-brands.json";
import whiskeyRegions from "./dictionaries/whiskey-regions.json";
import wineCountries from "./dictionaries/wine-countries.json";
import wineRegions from "./dictionaries/wine-regions.json";
import { addPhrase, type PhraseIndex } from "./phrase-index";

type WordCategory = keyof typeof labelWords;
/** A `styleHint` is a word that suggests a type less reliably than a `style` phrase does. */
export type TermCategory =
  | WordCategory
  | "brand"
  | "grape"
  | "style"
  | "styleHint"
  | "wineCountry"
  | "whiskeyRegion"
  | "wineRegion";

/** One meaning of a dictionary phrase. "Tasmania" has two: a wine region and a whiskey region. */
export interface Term {
  category: TermCategory;
  name: string;
  type?: BottleType;
  /** Of a brand. */
  region?: string;
  /** The wine region that contains this one. */
  parent?: string;
  isCountry?: boolean;
  /** A brand whose name also occurs in ordinary text. */
  isCommonWord?: boolean;
}

type DictionaryEntry = Omit<Term, "category" | "type"> & { type?: string; aliases?: string[] };

const WORD_CATEGORIES: readonly WordCategory[] = [
  "legal",
  "wineLegal",
  "whiskeyLegal",
  "wineWords",
  "whiskeyWords",
  "estateWords",
  "wineDesignations",
  "whiskeyDesignations",
  "fillerWords",
];

function buildTermIndex(): PhraseIndex<Term> {
  const index = new Map<string, Term[]>();

  function addEntries(category: TermCategory, entries: readonly DictionaryEntry[]): void {
    for (const { name, type, region, parent, isCountry, isCommonWord, aliases = [] } of entries) {
      const bottleType = BOTTLE_TYPES.find((candidate) => candidate === type);
      const term = { category, name, type: bottleType, region, parent, isCountry, isCommonWord };
      for (const phrase of [name, ...aliases]) addPhrase(index, phrase, term);
    }
  }

  addEntries("brand", whiskeyBrands);
  addEntries("whiskeyRegion", whiskeyRegions);
  addEntries("wineRegion", wineRegions);
  addEntries("wineCountry", wineCountries);
  addEntries("grape", grapes);
  addEntries("styleHint", styleHints);
  for (const type of BOTTLE_TYPES) {
    addEntries(
      "style",
      styleWords[type].map((name) => ({ name, type })),
    );
  }
  for (const category of WORD_CATEGORIES) {
    addEntries(
      category,
      labelWords[category].map((name) => ({ name })),
    );
  }
  return index;
}

let termIndex: PhraseIndex<Term> | undefined;

/** Built on first use, so that it adds nothing to the app's launch. */
export function getTermIndex(): PhraseIndex<Term> {
  termIndex ??= buildTermIndex();
  return termIndex;
}

export function filterTerms(terms: readonly Term[], category: TermCategory): Term[] {
  return terms.filter((term) => term.category === category);
}
