import { getKindOfType, type BottleType } from "../domain/bottle-types";
import { buildBottle, buildWishlistItem, type ResolvedType } from "./build-records";
import type { ImportRow } from "./import-row";
import type { ImportPlan, PlannedBottle, PlannedTasting, RowReport } from "./import-types";
import { getRowTitle, getTitleKey, type Draft } from "./read-draft";
import { joinNotes, readNotes } from "./read-text";
import type { ClassifiedDraft } from "./type-questions";

type PlannedRows = Pick<
  ImportPlan,
  "bottles" | "addedTastings" | "wishlistItems" | "skippedRows" | "adjustedRows" | "unresolvedRows"
>;

function createReport(row: ImportRow, reason: string): RowReport {
  return { rowNumber: row.rowNumber, title: getRowTitle(row), reason };
}

/** Collects the records and the row reports of one plan. */
export class PlanBuilder {
  readonly rows: PlannedRows = {
    bottles: [],
    addedTastings: [],
    wishlistItems: [],
    skippedRows: [],
    adjustedRows: [],
    unresolvedRows: [],
  };
  private readonly bottlesByRowKey = new Map<string, PlannedBottle>();
  private readonly bottlesByTitleKey = new Map<string, PlannedBottle>();

  constructor(private readonly today: string) {}

  skipRow(row: ImportRow, reason: string): void {
    this.rows.skippedRows.push(createReport(row, reason));
  }

  deferRow(row: ImportRow, reason: string): void {
    this.rows.unresolvedRows.push(createReport(row, reason));
  }

  addToStoredBottle(draft: Draft, bottleId: string): void {
    const tasting = this.createTasting(draft);
    if (!tasting) {
      this.skipRow(draft.row, "It has no rating, and the bottle is already on your shelf.");
      return;
    }
    // The import does not edit a stored bottle, so the row's notes go with the tasting.
    if (draft.role === "history") {
      tasting.notes = joinNotes(draft.row, [tasting.notes, readNotes(draft.row)]);
    }
    this.rows.addedTastings.push({ bottleId, tasting });
    this.reportAdjustments(draft.row);
  }

  /** False when no earlier row has planned the bottle that `draft` is about. */
  addToPlannedBottle(draft: Draft): boolean {
    const { row, role, recordKey, identity } = draft;
    const bottle =
      this.bottlesByRowKey.get(recordKey) ??
      (role === "history" ? this.bottlesByTitleKey.get(getTitleKey(identity)) : undefined);
    if (!bottle) return false;
    const tasting = this.createTasting(draft);
    if (tasting) bottle.tastings.push(tasting);
    const notes = readNotes(row);
    if (notes && !bottle.notes?.includes(notes))
      bottle.notes = joinNotes(row, [bottle.notes, notes]);
    if (!tasting) row.adjust("It’s the same bottle as an earlier row, so they were combined.");
    this.reportAdjustments(row);
    return true;
  }

  /** `answer` is the user's type for a row that has none. */
  addRecord({ draft, classification }: ClassifiedDraft, answer: BottleType | undefined): void {
    const { row } = draft;
    const type = answer ?? classification.type;
    const kind = type ? getKindOfType(type) : classification.kind;
    if (answer && classification.unknownTypeText) row.moveToNotes("type", `is stored as ${answer}`);
    if (classification.isWineTypeInferred) {
      row.adjust(`The type was set to ${type} from its name, grapes or region.`);
    }
    const { region } = classification;
    if (kind && draft.role === "wishlist") this.addWishlistItem(draft, { kind, type, region });
    else if (kind && type) this.addBottle(draft, { kind, type, region });
    else this.deferRow(row, "Choose a type to import it.");
  }

  private addBottle(draft: Draft, resolved: ResolvedType & { type: BottleType }): void {
    const bottle = buildBottle(draft, resolved);
    if ("skipReason" in bottle) return this.skipRow(draft.row, bottle.skipReason);
    const tasting = this.createTasting(draft);
    if (tasting) bottle.tastings.push(tasting);
    this.rows.bottles.push(bottle);
    this.bottlesByRowKey.set(draft.recordKey, bottle);
    this.bottlesByTitleKey.set(getTitleKey(draft.identity), bottle);
    this.reportAdjustments(draft.row);
  }

  private addWishlistItem(draft: Draft, resolved: ResolvedType): void {
    const item = buildWishlistItem(draft, resolved);
    if ("skipReason" in item) return this.skipRow(draft.row, item.skipReason);
    this.rows.wishlistItems.push(item);
    this.reportAdjustments(draft.row);
  }

  private createTasting({ tasting }: Draft): PlannedTasting | undefined {
    return tasting && { ...tasting, date: tasting.date ?? this.today };
  }

  private reportAdjustments(row: ImportRow): void {
    if (row.adjustments.length === 0) return;
    this.rows.adjustedRows.push(createReport(row, row.adjustments.join(" ")));
  }
}
