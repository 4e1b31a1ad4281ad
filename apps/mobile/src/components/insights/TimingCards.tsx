import { StyleSheet } from "react-native";
import { useToday } from "@/hooks/use-today";
import type { Bottle } from "@/lib/domain/bottle";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { describeOpening } from "@/lib/domain/bottle-history";
import { getYear } from "@/lib/domain/calendar-date";
import { formatSubtitle, formatTitle } from "@/lib/domain/format-bottle";
import { listDrinkSoon, listOpenLongest } from "@/lib/domain/insights/timing";
import { formatInteger, joinDefined } from "@/lib/domain/text";
import { openBottle } from "@/lib/navigation";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { BottleHeading } from "../bottle/BottleHeading";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { InsightCard } from "./InsightCard";
import { openSelection } from "./open-selection";

const PREVIEW_COUNT = 2;

interface BottlePreviewsProps {
  entries: readonly BottleEntry[];
  describeBottle: (bottle: Bottle) => string;
  onShowAll: () => void;
}

function BottlePreviews({ entries, describeBottle, onShowAll }: BottlePreviewsProps) {
  return (
    <>
      {entries.slice(0, PREVIEW_COUNT).map(({ bottle, photos }) => {
        const details = joinDefined([describeBottle(bottle), bottle.storageLocation], "\n");
        return (
          <Touchable
            key={bottle.id}
            role="button"
            aria-label={`${formatTitle(bottle)}, ${details}`}
            onPress={() => openBottle(bottle.id)}
            style={styles.row}
          >
            <BottleHeading
              bottle={bottle}
              photo={photos[0]}
              subtitle={joinDefined([formatSubtitle(bottle), bottle.vintage], " ")}
              trailing={<Icon name="chevron-right" />}
            >
              <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={3}>
                {details}
              </AppText>
            </BottleHeading>
          </Touchable>
        );
      })}
      {entries.length > PREVIEW_COUNT && (
        <AppButton
          mode="text"
          isCompact
          label={`See all ${formatInteger(entries.length)}`}
          onPress={onShowAll}
        />
      )}
    </>
  );
}

export function DrinkSoonCard({ entries }: { entries: readonly BottleEntry[] }) {
  const currentYear = getYear(useToday());
  const dueEntries = listDrinkSoon(entries, currentYear);
  const describeWindow = ({ drinkWindowEndYear }: Bottle) =>
    drinkWindowEndYear === currentYear
      ? "Best by the end of this year"
      : `Past its window (${drinkWindowEndYear})`;
  return (
    <InsightCard
      title="Drink soon"
      emptyMessage={
        dueEntries.length === 0 &&
        "Nothing is due. A wine appears here in the year you enter as “Drink by”, under More details."
      }
    >
      <BottlePreviews
        entries={dueEntries}
        describeBottle={describeWindow}
        onShowAll={() => openSelection({ figure: "drink-soon" })}
      />
    </InsightCard>
  );
}

export function OpenLongestCard({ entries }: { entries: readonly BottleEntry[] }) {
  const today = useToday();
  const openEntries = listOpenLongest(entries);
  return (
    <InsightCard
      title="Open the longest"
      emptyMessage={
        openEntries.length === 0 && "Mark a bottle as open, and this shows how long it has been."
      }
    >
      <BottlePreviews
        entries={openEntries}
        describeBottle={({ openedDate = today }) => describeOpening(openedDate, today)}
        onShowAll={() => openSelection({ figure: "open-longest" })}
      />
    </InsightCard>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: spacing.xs / 2 } });
