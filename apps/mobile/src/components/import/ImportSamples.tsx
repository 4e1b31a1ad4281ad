import { StyleSheet, View } from "react-native";
import { useSettings } from "@/contexts/collection-context";
import { formatCardDetails } from "@/lib/domain/format-bottle";
import { formatPrice } from "@/lib/domain/money";
import { capitalizeText, formatInteger, joinDefined } from "@/lib/domain/text";
import type { ImportPlan } from "@/lib/import/import-types";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { BottleHeading } from "../bottle/BottleHeading";
import { Card } from "../Card";
import { SectionLabel } from "../SectionLabel";

const SAMPLE_COUNT = 3;

export function ImportSamples({ plan }: { plan: ImportPlan }) {
  const { proofUnit } = useSettings();
  const bottles = plan.bottles.slice(0, SAMPLE_COUNT);
  const wishlistItems = plan.wishlistItems.slice(0, SAMPLE_COUNT - bottles.length);
  if (bottles.length + wishlistItems.length === 0) return null;
  return (
    <View style={styles.samples}>
      <SectionLabel>How they will look</SectionLabel>
      {bottles.map((bottle) => (
        <Card key={bottle.importRowKey} style={styles.card}>
          <BottleHeading
            bottle={bottle}
            trailing={<Badge label={capitalizeText(bottle.status)} tone={bottle.status} />}
          >
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {joinDefined([
                formatCardDetails(bottle, proofUnit),
                bottle.pricePaid !== undefined &&
                  formatPrice({ currency: bottle.currency, amount: bottle.pricePaid }),
                bottle.quantity > 1 && `×${formatInteger(bottle.quantity)}`,
              ])}
            </AppText>
          </BottleHeading>
        </Card>
      ))}
      {wishlistItems.map((item) => (
        <Card key={item.importRowKey} style={styles.card}>
          <BottleHeading bottle={item} trailing={<Badge label="Wishlist" tone={item.kind} />} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  samples: { gap: spacing.sm },
  card: { padding: spacing.sm, paddingRight: spacing.md },
});
