import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useToday } from "@/hooks/use-today";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { formatMonth } from "@/lib/domain/calendar-date";
import {
  groupTastingsByMonth,
  listTastingLogRows,
  type TastingLogRow,
} from "@/lib/domain/tasting-log";
import { openBottle } from "@/lib/navigation";
import { spacing } from "@/lib/theme/metrics";
import { CardList } from "../CardList";
import { SectionLabel } from "../SectionLabel";
import { TastingCard } from "./TastingCard";

const PAGE_ROW_COUNT = 200;

export function TastingLogList({ entries }: { entries: readonly BottleEntry[] }) {
  const today = useToday();
  const [minRowCount, setMinRowCount] = useState(PAGE_ROW_COUNT);
  const months = useMemo(() => groupTastingsByMonth(entries), [entries]);
  const rows = useMemo(() => listTastingLogRows(months, minRowCount), [months, minRowCount]);

  function renderRow({ item }: { item: TastingLogRow }) {
    if (typeof item !== "string")
      return <TastingCard tasting={item} today={today} onPress={openBottle} />;
    return <SectionLabel style={styles.month}>{formatMonth(item)}</SectionLabel>;
  }

  return (
    <CardList
      data={rows}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      renderItem={renderRow}
      initialNumToRender={6}
      onEndReached={() => setMinRowCount(rows.length + PAGE_ROW_COUNT)}
    />
  );
}

const styles = StyleSheet.create({ month: { marginTop: spacing.md, marginBottom: spacing.sm } });
