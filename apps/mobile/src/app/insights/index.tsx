import { useDeferredValue } from "react";
import { FavoritesCard } from "@/components/insights/FavoritesCard";
import { LocationsCard, TypesCard, ValueCard } from "@/components/insights/HoldingCards";
import { SpendingCard } from "@/components/insights/SpendingCard";
import { DrinkSoonCard, OpenLongestCard } from "@/components/insights/TimingCards";
import { ScreenScroll } from "@/components/ScreenScroll";
import { StackScreen } from "@/components/StackScreen";
import { useEntries } from "@/contexts/collection-context";

export default function InsightsScreen() {
  const entries = useDeferredValue(useEntries());
  // The cards below the first screenful are computed after the screen has appeared.
  const isComplete = useDeferredValue(true, false);
  return (
    <StackScreen title="Insights">
      <ScreenScroll>
        <DrinkSoonCard entries={entries} />
        <TypesCard entries={entries} />
        {isComplete && (
          <>
            <SpendingCard entries={entries} />
            <FavoritesCard entries={entries} />
            <OpenLongestCard entries={entries} />
            <LocationsCard entries={entries} />
            <ValueCard entries={entries} />
          </>
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
