import { useLocalSearchParams } from "expo-router";
import { useDeferredValue } from "react";
import { AppButton } from "@/components/AppButton";
import { BottleCard } from "@/components/bottle/BottleCard";
import { CardList } from "@/components/CardList";
import { IconTile } from "@/components/IconTile";
import { InlineMessageState } from "@/components/MessageState";
import { StackScreen } from "@/components/StackScreen";
import { useEntries, useSettings } from "@/contexts/collection-context";
import { useToday } from "@/hooks/use-today";
import { getBottleId } from "@/lib/domain/bottle-entry";
import { getYear } from "@/lib/domain/calendar-date";
import {
  findSelectedBottles,
  insightSelectionSchema,
} from "@/lib/domain/insights/insight-selection";
import { goBack, openBottle } from "@/lib/navigation";

export default function InsightBottlesScreen() {
  const selection = insightSelectionSchema.safeParse(useLocalSearchParams()).data;
  const entries = useDeferredValue(useEntries());
  const { proofUnit } = useSettings();
  const currentYear = getYear(useToday());
  const group = selection && findSelectedBottles(entries, selection, currentYear);
  return (
    <StackScreen title={group?.label ?? "Insights"}>
      <CardList
        data={group?.entries}
        keyExtractor={getBottleId}
        renderItem={({ item }) => (
          <BottleCard entry={item} proofUnit={proofUnit} onPress={openBottle} />
        )}
        ListEmptyComponent={
          <InlineMessageState
            illustration={<IconTile name="bottle-wine-outline" isLarge />}
            title="No bottles here"
            message="None of your bottles belongs to this figure any more."
          >
            <AppButton mode="tonal" label="Go back" onPress={goBack} />
          </InlineMessageState>
        }
      />
    </StackScreen>
  );
}
