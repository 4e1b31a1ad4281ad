import type { z } from "zod";
import { bottleSchema, omitOtherKindFields } from "../domain/bottle";
import type { BottleKind, BottleType } from "../domain/bottle-types";
import { convertAbvToProof } from "../domain/format-bottle";
import { wishlistItemSchema } from "../domain/wishlist-item";
import type { SkippedRow } from "./formats/import-format";
import { isImportField } from "./import-fields";
import type { PlannedBottle, PlannedWishlistItem } from "./import-types";
import type { Draft } from "./read-draft";
import { readNotes } from "./read-text";

export interface ResolvedType {
  kind: BottleKind;
  type?: BottleType;
  /** Inferred, for a row that has none. */
  region?: string;
}

/** Stand-ins for the fields that the store assigns, so that the stored schemas can validate a plan. */
const STORE_ASSIGNED_FIELDS = {
  id: "00000000-0000-0000-0000-000000000000",
  photoIds: [],
  createdAt: "2000-01-01T00:00:00Z",
  updatedAt: "2000-01-01T00:00:00Z",
};

function validateRecord<Planned>(record: Planned, schema: z.ZodType): Planned | SkippedRow {
  const issue = schema.safeParse({ ...record, ...STORE_ASSIGNED_FIELDS }).error?.issues[0];
  return issue ? { skipReason: `${issue.message}.` } : record;
}

/** Converts the strength to the kind's unit, and moves the other kind's fields to the notes. */
function getValuesForKind({ row, identity, details }: Draft, { kind, region }: ResolvedType) {
  const values = { kind, ...identity, region: identity.region ?? region, ...details };
  if (kind === "whiskey" && values.abv !== undefined) {
    values.proof ??= convertAbvToProof(values.abv);
    values.abv = undefined;
  }
  const valuesForKind = omitOtherKindFields(values);
  for (const [field, value] of Object.entries(values)) {
    if (value === undefined || field in valuesForKind || !isImportField(field)) continue;
    row.setText(field, String(value));
    row.moveToNotes(field, `isn’t used for ${kind}`);
  }
  return valuesForKind;
}

export function buildBottle(
  draft: Draft,
  resolved: ResolvedType & { type: BottleType },
): PlannedBottle | SkippedRow {
  const bottle: PlannedBottle = {
    ...getValuesForKind(draft, resolved),
    type: resolved.type,
    notes: readNotes(draft.row),
    importRowKey: draft.recordKey,
    tastings: [],
  };
  return validateRecord(bottle, bottleSchema);
}

export function buildWishlistItem(
  draft: Draft,
  resolved: ResolvedType,
): PlannedWishlistItem | SkippedRow {
  const { row } = draft;
  const { kind, producer, name, region, vintage, proof, createdAt, updatedAt } = getValuesForKind(
    draft,
    resolved,
  );
  const priority = row.read("priority", wishlistItemSchema.shape.priority, (text) =>
    text.trim().toLowerCase(),
  );
  const item: PlannedWishlistItem = {
    kind,
    producer,
    name,
    type: resolved.type,
    region,
    vintage,
    proof,
    priority: priority ?? "normal",
    note: readNotes(row),
    importRowKey: draft.recordKey,
    createdAt,
    updatedAt,
  };
  return validateRecord(item, wishlistItemSchema);
}
