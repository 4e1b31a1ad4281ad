import { getPhraseKey } from "../../label/phrase-index";
import { CellProblem, UNREADABLE } from "../import-row";
import { parseNumber, splitAmount } from "./numbers";

/** Jeroboam is absent because its volume depends on the region. */
const SIZES_BY_NAME = new Map(
  Object.entries({
    miniature: 50,
    mini: 50,
    split: 187,
    piccolo: 187,
    half: 375,
    halfbottle: 375,
    demi: 375,
    standard: 750,
    bottle: 750,
    bouteille: 750,
    fifth: 750,
    liter: 1000,
    litre: 1000,
    magnum: 1500,
    handle: 1750,
    doublemagnum: 3000,
    imperial: 6000,
    methuselah: 6000,
    salmanazar: 9000,
    balthazar: 12_000,
    nebuchadnezzar: 15_000,
  }),
);

const MAX_LITER_VALUE = 18;
/** The values that are common as centiliters and rare as milliliters. */
const CENTILITER_VALUES = [37.5, 70, 75, 150];

function getMlPerUnit(unit: string): number | undefined {
  if (unit === "ml") return 1;
  if (unit === "cl") return 10;
  return /^(?:l|ltr?|lit(?:er|re)s?)$/.test(unit) ? 1000 : undefined;
}

function inferMlPerUnit(value: number): number {
  if (value <= MAX_LITER_VALUE) return 1000;
  return CENTILITER_VALUES.includes(value) ? 10 : 1;
}

/** `columnUnit` applies to a bare number. Without either unit, `isUnitInferred` is true. */
export function parseSize(
  text: string,
  columnUnit: string,
): { sizeMl: number; isUnitInferred: boolean } | CellProblem {
  const amount = splitAmount(text.replace(/^[a-z ]+\((.+)\)$/i, "$1"));
  if (!amount) {
    const sizeMl = SIZES_BY_NAME.get(getPhraseKey(text));
    return sizeMl ? { sizeMl, isUnitInferred: false } : UNREADABLE;
  }
  const statedMlPerUnit = getMlPerUnit(getPhraseKey(amount.unit || columnUnit));
  if (amount.unit && !statedMlPerUnit) return UNREADABLE;
  // "1,500" is thousands in milliliters and a fraction in liters, which is the same volume.
  const decimalValue = parseNumber(amount.numberText, "either");
  if (decimalValue instanceof CellProblem || decimalValue <= 0) return UNREADABLE;
  const isGrouped = statedMlPerUnit === 1 && /^\d{1,2}[.,]\d{3}$/.test(amount.numberText);
  const mlPerUnit = isGrouped ? 1000 : (statedMlPerUnit ?? inferMlPerUnit(decimalValue));
  return {
    sizeMl: Math.round(decimalValue * mlPerUnit),
    isUnitInferred: !statedMlPerUnit && mlPerUnit !== 1,
  };
}
