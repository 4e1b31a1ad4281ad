import type { BottleType } from "./bottle-types";
import { capitalizeText, normalizeText } from "./text";

export const TASTING_ASPECTS = ["nose", "palate", "finish"] as const;
export type TastingAspect = (typeof TASTING_ASPECTS)[number];

type Descriptors = Record<TastingAspect, string[]>;

const WINE_FINISH = ["short", "long", "dry", "fresh", "fruity", "bitter"];
const SWEET_WINE_FINISH = ["short", "long", "sweet", "warming", "nutty", "fresh"];
const WHISKEY_FINISH = ["short", "long", "warming", "dry", "peppery", "sweet", "smoky"];

const MILD_WHISKEY: Descriptors = {
  nose: ["honey", "vanilla", "apple", "flowers", "citrus", "oak", "smoke"],
  palate: ["smooth", "sweet", "light", "fruity", "malty", "creamy", "spicy"],
  finish: WHISKEY_FINISH,
};

const DESCRIPTORS_BY_TYPE: Record<BottleType, Descriptors> = {
  red: {
    nose: ["cherry", "blackberry", "plum", "vanilla", "leather", "pepper", "earth"],
    palate: ["smooth", "bold", "fruity", "earthy", "light", "tannic", "spicy"],
    finish: WINE_FINISH,
  },
  white: {
    nose: ["lemon", "apple", "peach", "flowers", "grass", "butter", "wet stone"],
    palate: ["crisp", "dry", "creamy", "fruity", "light", "sweet", "zesty"],
    finish: WINE_FINISH,
  },
  rosé: {
    nose: ["strawberry", "watermelon", "rose", "peach", "citrus", "herbs"],
    palate: ["crisp", "dry", "fruity", "light", "juicy", "sweet"],
    finish: WINE_FINISH,
  },
  sparkling: {
    nose: ["apple", "lemon", "brioche", "pear", "almond", "flowers"],
    palate: ["crisp", "fine bubbles", "dry", "creamy", "toasty", "sweet"],
    finish: WINE_FINISH,
  },
  dessert: {
    nose: ["honey", "apricot", "marmalade", "raisin", "ginger", "caramel"],
    palate: ["sweet", "rich", "silky", "bright", "syrupy", "fruity"],
    finish: SWEET_WINE_FINISH,
  },
  fortified: {
    nose: ["raisin", "fig", "walnut", "toffee", "chocolate", "blackberry"],
    palate: ["rich", "sweet", "nutty", "dry", "salty", "smooth"],
    finish: SWEET_WINE_FINISH,
  },
  orange: {
    nose: ["apricot", "orange peel", "tea", "honey", "nuts", "hay"],
    palate: ["dry", "tannic", "tangy", "savory", "funky", "bold"],
    finish: WINE_FINISH,
  },
  bourbon: {
    nose: ["caramel", "vanilla", "oak", "cherry", "cinnamon", "honey", "corn"],
    palate: ["sweet", "spicy", "rich", "smooth", "fruity", "nutty", "hot"],
    finish: WHISKEY_FINISH,
  },
  rye: {
    nose: ["pepper", "mint", "rye bread", "clove", "orange", "vanilla", "dill"],
    palate: ["spicy", "dry", "herbal", "bold", "sweet", "hot"],
    finish: WHISKEY_FINISH,
  },
  "Scotch single malt": {
    nose: ["smoke", "sea air", "honey", "dried fruit", "vanilla", "apple", "heather"],
    palate: ["peaty", "malty", "rich", "fruity", "salty", "oily", "spicy"],
    finish: WHISKEY_FINISH,
  },
  blended: MILD_WHISKEY,
  Irish: MILD_WHISKEY,
  Japanese: MILD_WHISKEY,
  other: MILD_WHISKEY,
};

export function getDescriptors(type: BottleType, aspect: TastingAspect): string[] {
  return DESCRIPTORS_BY_TYPE[type][aspect];
}

/** True when `descriptor` is a whole comma-separated part of `text`. A word inside a sentence is the user's own. */
export function hasDescriptor(text: string, descriptor: string): boolean {
  return text.split(",").some((part) => normalizeText(part) === descriptor);
}

/** Appends `descriptor` to `text` or removes it, and leaves the rest as it was typed. */
export function toggleDescriptor(text: string, descriptor: string): string {
  if (hasDescriptor(text, descriptor)) {
    const remainingParts = text.split(",").filter((part) => normalizeText(part) !== descriptor);
    return capitalizeText(remainingParts.join(",").trim());
  }
  const existingText = text.trim().replace(/,$/, "");
  return existingText === "" ? capitalizeText(descriptor) : `${existingText}, ${descriptor}`;
}
