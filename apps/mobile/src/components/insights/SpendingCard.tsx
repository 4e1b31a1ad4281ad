import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/contexts/collection-context";
import { useColors } from "@/hooks/use-colors";
import { useToday } from "@/hooks/use-today";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { formatMonth } from "@/lib/domain/calendar-date";
import {
  listSpendingCurrencies,
  PERIOD_MONTH_COUNT,
  subtractMonths,
  sumSpendingByMonth,
  type MonthlySpending,
} from "@/lib/domain/insights/spending";
import { formatTotal } from "@/lib/domain/money";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { Chip, ChipRadioGroup } from "../Chip";
import { HeaderButton } from "../HeaderButton";
import { ColorDot } from "./ColorDot";
import { GroupRows } from "./GroupRows";
import { InsightCard } from "./InsightCard";
import { openSelection } from "./open-selection";
import { SpendingChart } from "./SpendingChart";

export function SpendingCard({ entries }: { entries: readonly BottleEntry[] }) {
  const colors = useColors();
  const { defaultCurrency } = useSettings();
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const [yearsBack, setYearsBack] = useState(0);
  const [isListed, setListed] = useState(false);
  const currencies = listSpendingCurrencies(entries, defaultCurrency);
  const currency =
    currencies.find((code) => code === chosenCurrency) ?? currencies[0] ?? defaultCurrency;
  const lastMonth = subtractMonths(useToday().slice(0, 7), yearsBack * PERIOD_MONTH_COUNT);
  const { months, total, hasEarlierSpending } = sumSpendingByMonth(entries, currency, lastMonth);
  const monthsWithPurchases = months.filter((month) => month.entries.length > 0).reverse();
  const openMonth = ({ key }: MonthlySpending) =>
    openSelection({ figure: "spending", key, currency });

  return (
    <InsightCard
      title={yearsBack === 0 ? "Spent this past year" : "Spent in 12 months"}
      figure={formatTotal({ currency, amount: total })}
      emptyMessage={
        currencies.length === 0 &&
        "Enter a price and a purchase date to see your spending by month."
      }
    >
      {currencies.length > 1 && (
        <ChipRadioGroup label="Currency">
          {currencies.map((code) => (
            <Chip
              key={code}
              role="radio"
              label={code}
              isSelected={code === currency}
              onPress={() => setChosenCurrency(code)}
            />
          ))}
        </ChipRadioGroup>
      )}
      {monthsWithPurchases.length > 0 ? (
        <SpendingChart months={months} onPress={openMonth} />
      ) : (
        <AppText color="onSurfaceVariant">
          No purchase in these months has a price and a date.
        </AppText>
      )}
      <View style={styles.row}>
        <HeaderButton
          icon="chevron-left"
          label="Earlier year"
          isDisabled={!hasEarlierSpending}
          onPress={() => setYearsBack(yearsBack + 1)}
        />
        <AppText
          aria-live="polite"
          variant="bodySmall"
          color="onSurfaceVariant"
          style={styles.period}
        >
          {months[0]?.label} to {formatMonth(lastMonth)}
        </AppText>
        <HeaderButton
          icon="chevron-right"
          label="Later year"
          isDisabled={yearsBack === 0}
          onPress={() => setYearsBack(yearsBack - 1)}
        />
      </View>
      {monthsWithPurchases.length > 0 && (
        <View style={styles.row}>
          <ColorDot color={colors.wine} />
          <AppText variant="bodySmall" color="onSurfaceVariant">
            Wine
          </AppText>
          <ColorDot color={colors.rating} />
          <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.lastLegend}>
            Whiskey
          </AppText>
          <AppButton
            mode="text"
            isCompact
            label={isListed ? "Hide months" : "List months"}
            onPress={() => setListed(!isListed)}
          />
        </View>
      )}
      {isListed && (
        <GroupRows
          groups={monthsWithPurchases}
          initialCount={PERIOD_MONTH_COUNT}
          formatValue={({ value }) => formatTotal({ currency, amount: value })}
          onPress={openMonth}
        />
      )}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  period: { flex: 1, textAlign: "center" },
  lastLegend: { flexGrow: 1 },
});
