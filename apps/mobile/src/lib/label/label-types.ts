import type { BottleKind, BottleType } from "../domain/bottle-types";

export interface LabelLine {
  text: string;
  /** In any one unit for the whole label, with the origin at the top left. */
  boundingBox?: { x: number; y: number; width: number; height: number };
}

export interface LabelText {
  rawText: string;
  lines?: LabelLine[];
}

export interface ScanSuggestion {
  rawText: string;
  kind?: BottleKind;
  producer?: string;
  name?: string;
  /** When present, `kind` is present and the type belongs to it. */
  type?: BottleType;
  region?: string;
  vintage?: number;
  /** Present for either kind, because the user may change the kind before saving. */
  proof?: number;
  ageYears?: number;
  sizeMl?: number;
}

export interface ParseLabelOptions {
  currentYear: number;
  /** The producer names on the user's shelf, for correcting misreadings. */
  knownProducers?: readonly string[];
}
