import {
  BOTTLE_TYPES,
  getKindOfType,
  type BottleKind,
  type BottleType,
} from "../domain/bottle-types";
import { joinDefined, normalizeText } from "../domain/text";
import { classifyText, type Classification } from "../label/classify-text";
import type { ImportFormat } from "./formats/import-format";
import type { Draft } from "./read-draft";

export interface DraftClassification extends Classification {
  /** The type cell, when it names nothing that the app knows. */
  unknownTypeText?: string;
  isWineTypeInferred?: boolean;
}

const TYPES_BY_NAME = new Map(BOTTLE_TYPES.map((type) => [normalizeText(type), type]));
/** A style comes before a color: "White - Sparkling" is sparkling. */
const WINE_TYPE_PATTERNS: [BottleType, RegExp][] = [
  [
    "sparkling",
    /\b(?:sparkling|champagne|effervescent|petillant|bulles|bubbles|sekt|schaumwein|spumante|espumoso)\b/,
  ],
  ["fortified", /\b(?:fortified|port|porto|sherry|madeira)\b/],
  [
    "dessert",
    /\b(?:dessert|moelleux|liquoreux|susswein|sweet wine)\b|^(?:sweet|doux|dolce|dulce)$/,
  ],
  ["orange", /\borange\b/],
  ["rosé", /\b(?:rose|rosato|rosado|rosewein)\b/],
  ["red", /\b(?:red|rouge|rosso|tinto|rot|rotwein)\b/],
  ["white", /\b(?:white|blanc|bianco|blanco|weiss|weisswein)\b/],
];
const WHISKEY_WORD = /\b(?:whiske?y|bourbon|rye|scotch|malt)\b/;
const WINE_WORD = /^(?:wine|vin|wein|vino|still|dry)$/;
const SPIRITS_WORD = /\b(?:spirits?|distilled)\b/;

/** `text` is the normalized kind and type cells. */
function parseStatedType(text: string): Classification {
  const exactType = TYPES_BY_NAME.get(text);
  // "Other" is also a color in wine apps.
  if (exactType && exactType !== "other")
    return { kind: getKindOfType(exactType), type: exactType };
  if (SPIRITS_WORD.test(text) && !WHISKEY_WORD.test(text)) return {};
  if (WHISKEY_WORD.test(text)) return { kind: "whiskey", type: classifyText(text, "whiskey").type };
  const wineType = WINE_TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  if (wineType) return { kind: "wine", type: wineType };
  if (WINE_WORD.test(text)) return { kind: "wine" };
  const { kind, type } = classifyText(text);
  return { kind, type };
}

function readStatedType({ row }: Draft): Classification {
  const kindText = normalizeText(row.getText("kind") ?? "");
  const typeText = normalizeText(row.getText("type") ?? "");
  const stated = typeText ? parseStatedType(typeText) : {};
  if (stated.kind || !kindText) return stated;
  const statedByKind = parseStatedType(kindText);
  const isOtherWhiskey = statedByKind.kind === "whiskey" && typeText === "other";
  return isOtherWhiskey ? { kind: "whiskey", type: "other" } : statedByKind;
}

function getKindFromFields({ details }: Draft): BottleKind | undefined {
  if (details.proof !== undefined) return "whiskey";
  return details.grapeVarieties === undefined ? undefined : "wine";
}

/** Without `type` when the user has to be asked. A whiskey's type defaults to `other`. */
export function classifyDraft(draft: Draft, format: ImportFormat): DraftClassification {
  const { row, identity, details } = draft;
  const stated = readStatedType(draft);
  if (stated.type && (stated.kind === "wine" || format.isVerbatim)) return stated;
  if (format.isVerbatim && draft.role === "wishlist") return stated;

  const typeText = row.getText("type");
  const description = joinDefined(
    [identity.producer, identity.name, details.grapeVarieties, identity.region, row.typeHint],
    " ",
  );
  const knownKind = format.isWhiskeyOnly ? "whiskey" : stated.kind;
  if (typeText && !knownKind) {
    const isVague = SPIRITS_WORD.test(typeText.toLowerCase()) || /^other$/i.test(typeText);
    if (!isVague || classifyText(description).kind !== "whiskey")
      return { unknownTypeText: typeText };
  }

  const fieldKind = typeText ? undefined : getKindFromFields(draft);
  const inferred = classifyText(joinDefined([description, typeText], " "), knownKind ?? fieldKind);
  if (inferred.kind === "whiskey")
    return { ...inferred, type: stated.type ?? inferred.type ?? "other" };
  if (format.requiresStatedWineType) return { kind: inferred.kind ?? "wine" };
  return {
    kind: inferred.kind,
    type: inferred.type,
    isWineTypeInferred: inferred.type !== undefined,
  };
}
