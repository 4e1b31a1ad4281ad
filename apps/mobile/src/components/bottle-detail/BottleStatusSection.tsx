import { StyleSheet, View } from "react-native";
import { useCollection } from "@/contexts/collection-context";
import { useToday } from "@/hooks/use-today";
import { useWriteAction } from "@/hooks/use-write-action";
import {
  DEFAULT_FILL_PERCENT,
  FILL_PERCENTS,
  type Bottle,
  type FillPercent,
} from "@/lib/domain/bottle";
import { describeFinished, describeOpening } from "@/lib/domain/bottle-history";
import type { BottleStatus } from "@/lib/domain/bottle-types";
import { joinDefined } from "@/lib/domain/text";
import { setFillPercent } from "@/lib/store/bottle-actions";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { STATUS_OPTIONS } from "../bottle/bottle-options";
import { Chip, ChipRadioGroup } from "../Chip";
import { SegmentedControl } from "../SegmentedControl";

const FILL_LABELS: Record<FillPercent, string> = {
  100: "Full",
  75: "Three quarters",
  50: "Half",
  25: "A quarter",
};

interface BottleStatusSectionProps {
  bottle: Bottle;
  onChangeStatus: (status: BottleStatus) => void;
}

export function BottleStatusSection({ bottle, onChangeStatus }: BottleStatusSectionProps) {
  const collection = useCollection();
  const runWrite = useWriteAction();
  const today = useToday();
  const history = joinDefined([
    bottle.openedDate && describeOpening(bottle.openedDate, today),
    describeFinished(bottle.finishedDates ?? [], today),
  ]);
  return (
    <View style={styles.section}>
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={bottle.status}
        onChange={onChangeStatus}
      />
      {bottle.status === "open" && (
        <View style={styles.centered}>
          <ChipRadioGroup label="How much is left">
            {FILL_PERCENTS.map((fillPercent) => (
              <Chip
                key={fillPercent}
                role="radio"
                label={FILL_LABELS[fillPercent]}
                isSelected={fillPercent === (bottle.fillPercent ?? DEFAULT_FILL_PERCENT)}
                onPress={() => runWrite(() => setFillPercent(collection, bottle.id, fillPercent))}
              />
            ))}
          </ChipRadioGroup>
        </View>
      )}
      {history !== "" && (
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.history}>
          {history}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  centered: { alignItems: "center" },
  history: { textAlign: "center" },
});
