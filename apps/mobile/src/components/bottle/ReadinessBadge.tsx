import { useToday } from "@/hooks/use-today";
import type { Bottle } from "@/lib/domain/bottle";
import { getYear } from "@/lib/domain/calendar-date";
import { getReadiness, READINESS_LABELS, type Readiness } from "@/lib/domain/drink-window";
import { Badge, type BadgeTone } from "../Badge";

const TONES: Record<Readiness, BadgeTone> = {
  hold: "empty",
  ready: "sealed",
  soon: "whiskey",
  past: "error",
};

/** Renders nothing for an empty bottle, or one without a drinking window. */
export function ReadinessBadge({ bottle }: { bottle: Bottle }) {
  const readiness = getReadiness(bottle, getYear(useToday()));
  if (!readiness || bottle.status === "empty") return null;
  return <Badge icon="clock-outline" label={READINESS_LABELS[readiness]} tone={TONES[readiness]} />;
}
