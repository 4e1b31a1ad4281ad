import { useState } from "react";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { rankByRating } from "@/lib/domain/insights/favorites";
import { formatRating } from "@/lib/domain/ratings";
import { MAX_RATING } from "@/lib/domain/tasting";
import { formatCount } from "@/lib/domain/text";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { ProgressBar } from "../ProgressBar";
import { SegmentedControl } from "../SegmentedControl";
import { GroupRows } from "./GroupRows";
import { InsightCard } from "./InsightCard";
import { openSelection } from "./open-selection";

const FIELD_OPTIONS = [
  { value: "region", label: "Regions" },
  { value: "type", label: "Types" },
] as const;

export function FavoritesCard({ entries }: { entries: readonly BottleEntry[] }) {
  const [field, setField] = useState<"region" | "type">("region");
  const groups = rankByRating(entries, field);
  const hasTastings = entries.some(({ tastings }) => tastings.length > 0);
  return (
    <InsightCard
      title="You rate these highest"
      emptyMessage={!hasTastings && "Log a tasting to see which regions and types you like best."}
    >
      <SegmentedControl label="Rank by" options={FIELD_OPTIONS} value={field} onChange={setField} />
      {groups.length === 0 && (
        <AppText color="onSurfaceVariant">Add a region to the bottles you have rated.</AppText>
      )}
      <GroupRows
        groups={groups}
        initialCount={5}
        formatValue={({ value }) => formatRating(value)}
        formatDetail={({ tastingCount }) => formatCount(tastingCount, "tasting")}
        renderMarker={() => <Icon name="star" size={16} color="rating" />}
        renderBar={({ value }) => <ProgressBar fraction={value / MAX_RATING} color="rating" />}
        onPress={({ key }) => openSelection({ figure: `rated-${field}`, key })}
      />
    </InsightCard>
  );
}
