import { router } from "expo-router";
import type { InsightSelection } from "@/lib/domain/insights/insight-selection";

export function openSelection(selection: InsightSelection): void {
  router.navigate({ pathname: "/insights/bottles", params: selection });
}
