import { BOTTLE_STATUSES, type BottleStatus } from "../../domain/bottle-types";
import { getPhraseKey } from "../../label/phrase-index";
import { UNREADABLE, type CellProblem } from "../import-row";

const STATUS_PATTERNS: Record<BottleStatus, RegExp> = {
  sealed: /^(?:sealed|closed|unopened|active|new|full|instock|incellar|fermee?|geschlossen)$/,
  open: /^(?:open|opened|ouverte?|offen)$/,
  empty: /^(?:empty|consumed|finished|drunk|drank|killed|gone|vide|bue?|leer)$/,
};
const GIVEN_AWAY = /^(?:sold|traded|gifted)$/;

export function parseStatus(text: string): BottleStatus | CellProblem {
  const key = getPhraseKey(text);
  return BOTTLE_STATUSES.find((status) => STATUS_PATTERNS[status].test(key)) ?? UNREADABLE;
}

export function isGivenAway(statusText: string): boolean {
  return GIVEN_AWAY.test(statusText.toLowerCase());
}
