import { createTimeSlicer } from "../time-slice";
import { classifyDraft } from "./classify-draft";
import { findFileRules } from "./file-rules";
import { ImportRow } from "./import-row";
import type { ImportChoices, ImportContext, ImportPlan, RowReport } from "./import-types";
import { mapColumns } from "./map-columns";
import { mergeEqualBottles } from "./merge-bottles";
import { listNotices } from "./notices";
import type { Sheet } from "./parse-sheet";
import { PlanBuilder } from "./plan-builder";
import { readDraft } from "./read-draft";
import { createOccurrenceCounter } from "./row-keys";
import { describeNonRecordRow, needsDateOrder } from "./screen-rows";
import { findStoredBottleId, indexStoredRecords, isAlreadyStored } from "./stored-records";
import { createTypeQuestions, type ClassifiedDraft } from "./type-questions";

const PROGRESS_INTERVAL_STEP_COUNT = 500;

/** Returns a function to await once per step. It reports progress and lets the interface run. */
function createStepper(stepCount: number, onProgress?: (fraction: number) => void) {
  const yieldIfSliceElapsed = createTimeSlicer();
  let stepIndex = 0;
  return function advanceStep(): Promise<void> {
    if (stepIndex % PROGRESS_INTERVAL_STEP_COUNT === 0) onProgress?.(stepIndex / stepCount);
    stepIndex += 1;
    return yieldIfSliceElapsed();
  };
}

function needsType({ draft, classification }: ClassifiedDraft): boolean {
  return (draft.role === "wishlist" ? classification.kind : classification.type) === undefined;
}

function sortByRowNumber(reports: RowReport[]): RowReport[] {
  return reports.sort((left, right) => left.rowNumber - right.rowNumber);
}

/** Decides what importing `sheet` would store. Changes neither `sheet` nor the collection. */
export async function planImport(
  sheet: Sheet,
  choices: ImportChoices,
  context: ImportContext,
  onProgress?: (fraction: number) => void,
): Promise<ImportPlan> {
  // Each row is visited twice: to parse it, and to build its record.
  const advanceStep = createStepper(2 * sheet.rows.length, onProgress);
  const { mapping, columns } = mapColumns(sheet, choices);
  const { format } = mapping;
  const rules = await findFileRules(sheet, mapping, context, choices.dateOrder);
  // A row that waits for the date order is still parsed, because its key is the same for both.
  const parsingRules = { ...rules, dateOrder: rules.dateOrder ?? "day-first" };
  const stored = await indexStoredRecords(context);
  const builder = new PlanBuilder(context.today);
  const numberKey = createOccurrenceCounter();

  const newDrafts: ClassifiedDraft[] = [];
  for (const sheetRow of sheet.rows) {
    await advanceStep();
    const row = new ImportRow(sheetRow, mapping);
    const skipReason = describeNonRecordRow(sheetRow, sheet.headers, row);
    const draft = skipReason ? { skipReason } : readDraft(row, parsingRules, numberKey);
    if ("skipReason" in draft) {
      builder.skipRow(row, draft.skipReason);
      continue;
    }
    const storedBottleId = findStoredBottleId(draft, stored);
    if (isAlreadyStored(draft, stored)) builder.skipRow(row, "It’s already in your collection.");
    else if (needsDateOrder(row, rules))
      builder.deferRow(row, "Choose whether the day or the month comes first.");
    else if (storedBottleId) builder.addToStoredBottle(draft, storedBottleId);
    else newDrafts.push({ draft, classification: classifyDraft(draft, format) });
  }

  // Stock comes first, so that a tasting finds its bottle wherever that is in the file.
  newDrafts.sort(
    (left, right) => Number(left.draft.role === "history") - Number(right.draft.role === "history"),
  );
  const { questions, questionKeysByDraft } = createTypeQuestions(newDrafts.filter(needsType));
  for (const classifiedDraft of newDrafts) {
    await advanceStep();
    const { draft } = classifiedDraft;
    if (builder.addToPlannedBottle(draft)) continue;
    const questionKey = questionKeysByDraft.get(draft);
    const answer = questionKey ? choices.typesByQuestionKey?.[questionKey] : undefined;
    if (answer === "skip") builder.skipRow(draft.row, "You chose to leave it out.");
    else builder.addRecord(classifiedDraft, answer);
  }

  const { rows } = builder;
  const bottles = format.hasRowPerBottle ? await mergeEqualBottles(rows.bottles) : rows.bottles;
  onProgress?.(1);
  return {
    ...rows,
    formatName: format.name,
    columns,
    bottles,
    skippedRows: sortByRowNumber(rows.skippedRows),
    adjustedRows: sortByRowNumber(rows.adjustedRows),
    unresolvedRows: sortByRowNumber(rows.unresolvedRows),
    typeQuestions: questions,
    ambiguousDateExample: rules.ambiguousDateExample,
    notices: listNotices(columns, sheet.rows.length, rules),
  };
}
