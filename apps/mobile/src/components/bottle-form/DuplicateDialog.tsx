import { StyleSheet, View } from "react-native";
import { useSettings } from "@/contexts/collection-context";
import { useColors } from "@/hooks/use-colors";
import type { Bottle } from "@/lib/domain/bottle";
import { isDistinctProduct, listDifferences, type BottleDifference } from "@/lib/domain/duplicates";
import { formatTitle } from "@/lib/domain/format-bottle";
import { getMergeRefusal, listMergeLosses } from "@/lib/domain/merge-duplicate";
import { formatCount } from "@/lib/domain/text";
import type { BottleDraft } from "@/lib/store/bottle-actions";
import { radii, spacing } from "@/lib/theme/metrics";
import { AppDialog } from "../AppDialog";
import { AppText } from "../AppText";
import { Notice } from "../Notice";

interface DuplicateDialogProps {
  existing: Bottle;
  draft: BottleDraft;
  onAddAnother: () => void;
  onIncreaseQuantity: () => void;
  onDismiss: () => void;
}

function DifferenceTable({ differences }: { differences: BottleDifference[] }) {
  const colors = useColors();
  return (
    <View style={[styles.table, { backgroundColor: colors.surfaceVariant }]}>
      <View aria-hidden style={styles.row}>
        {["", "On shelf", "This one"].map((heading) => (
          <AppText key={heading} variant="labelSmall" color="onSurfaceVariant" style={styles.cell}>
            {heading}
          </AppText>
        ))}
      </View>
      {differences.map(({ label, existingValue = "Not set", enteredValue }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${existingValue} on your shelf, ${enteredValue} for this one`}
          style={styles.row}
        >
          <AppText color="onSurfaceVariant" style={styles.cell}>
            {label}
          </AppText>
          <AppText style={styles.cell}>{existingValue}</AppText>
          <AppText style={styles.cell}>{enteredValue}</AppText>
        </View>
      ))}
    </View>
  );
}

export function DuplicateDialog({
  existing,
  draft,
  onAddAnother,
  onIncreaseQuantity,
  onDismiss,
}: DuplicateDialogProps) {
  const { proofUnit } = useSettings();
  const differences = listDifferences(existing, draft.input, proofUnit);
  const losses = listMergeLosses(existing, draft.input, draft.photos.length, proofUnit);
  const refusal = getMergeRefusal(existing, draft.input);
  const addAnother = { label: "Add as another bottle", onPress: onAddAnother };
  const increaseQuantity = {
    label: "Increase quantity",
    onPress: onIncreaseQuantity,
    isDisabled: refusal !== undefined,
  };
  const [primaryAction, secondaryAction] =
    refusal || isDistinctProduct(existing, draft.input)
      ? [addAnother, increaseQuantity]
      : [increaseQuantity, addAnother];
  const holding = existing.status === "empty" ? "empty" : formatCount(existing.quantity, "bottle");
  return (
    <AppDialog
      title="Add as another bottle or increase quantity?"
      message={`${formatTitle(existing)} is already on your shelf (${holding}).`}
      actions={[primaryAction, { ...secondaryAction, mode: "tonal" }]}
      onDismiss={onDismiss}
    >
      {differences.length > 0 && <DifferenceTable differences={differences} />}
      {refusal && <Notice tone="info" message={refusal} />}
      {!refusal && losses.length > 0 && (
        <Notice tone="info" message={`Increasing the quantity won't keep: ${losses.join(", ")}.`} />
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.input },
  row: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1 },
});
