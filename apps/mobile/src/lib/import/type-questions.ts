import { groupBy } from "../domain/group-by";
import { normalizeText } from "../domain/text";
import type { DraftClassification } from "./classify-draft";
import type { TypeQuestion } from "./import-types";
import { getRowTitle, type Draft } from "./read-draft";

/** With more regions than this, one question covers all the wines. */
const MAX_REGION_QUESTION_COUNT = 12;
const EXAMPLE_COUNT = 3;

export interface ClassifiedDraft {
  draft: Draft;
  classification: DraftClassification;
}

function describeQuestion({ draft, classification }: ClassifiedDraft, isByRegion: boolean): string {
  if (classification.unknownTypeText) return `Marked “${classification.unknownTypeText}”`;
  if (classification.kind !== "wine") return "Bottles without a type";
  const { region } = draft.identity;
  return isByRegion && region ? `Wines from ${region}` : "Wines without a color";
}

/** Groups `untypedDrafts` into questions. Keys do not depend on the answers. */
export function createTypeQuestions(untypedDrafts: readonly ClassifiedDraft[]): {
  questions: TypeQuestion[];
  questionKeysByDraft: Map<Draft, string>;
} {
  const wineRegions = untypedDrafts
    .filter(({ classification }) => classification.kind === "wine")
    .map(({ draft }) => draft.identity.region);
  const isByRegion = new Set(wineRegions).size <= MAX_REGION_QUESTION_COUNT;
  const groups = groupBy(untypedDrafts, (item) =>
    normalizeText(describeQuestion(item, isByRegion)),
  );

  const questionKeysByDraft = new Map<Draft, string>();
  const questions = [...groups].map(([key, group]) => {
    const titles = new Set<string>();
    for (const { draft } of group) {
      questionKeysByDraft.set(draft, key);
      if (titles.size < EXAMPLE_COUNT) titles.add(getRowTitle(draft.row));
    }
    return {
      key,
      label: describeQuestion(group[0], isByRegion),
      kind: group[0].classification.kind,
      rowCount: group.length,
      exampleTitles: [...titles],
    };
  });
  return { questions, questionKeysByDraft };
}
