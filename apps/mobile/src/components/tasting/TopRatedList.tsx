import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "@/hooks/use-today";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import type { BottleKind } from "@/lib/domain/bottle-types";
import { rankTopRated } from "@/lib/domain/top-rated";
import { openBottle } from "@/lib/navigation";
import { spacing } from "@/lib/theme/metrics";
import { KindChips } from "../bottle/KindChips";
import { CardList } from "../CardList";
import { ChipRadioGroup } from "../Chip";
import { NoMatchesState } from "../NoMatchesState";
import { TopRatedCard } from "./TopRatedCard";

export function TopRatedList({ entries }: { entries: readonly BottleEntry[] }) {
  const today = useToday();
  const [kind, setKind] = useState<BottleKind>();
  const ratedBottles = useMemo(() => rankTopRated(entries, kind), [entries, kind]);
  return (
    <CardList
      data={ratedBottles}
      keyExtractor={({ entry }) => entry.bottle.id}
      renderItem={({ item, index }) => (
        <TopRatedCard ratedBottle={item} rank={index + 1} today={today} onPress={openBottle} />
      )}
      ListHeaderComponent={
        <View style={styles.filter}>
          <ChipRadioGroup label="Kind">
            <KindChips kind={kind} onChange={setKind} />
          </ChipRadioGroup>
        </View>
      }
      ListEmptyComponent={
        <NoMatchesState
          message={`You haven't rated any ${kind} yet.`}
          clearLabel="Show all"
          onClear={() => setKind(undefined)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ filter: { marginBottom: spacing.xs } });
