import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatSubtitle, formatTitle } from "@/lib/domain/format-bottle";
import { capitalizeText, joinDefined } from "@/lib/domain/text";
import type { WishlistItem } from "@/lib/domain/wishlist-item";
import { spacing } from "@/lib/theme/metrics";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { BottleHeading } from "../bottle/BottleHeading";
import { Card } from "../Card";
import { Touchable } from "../Touchable";
import { SwipeToDelete } from "./SwipeToDelete";

interface WishlistCardProps {
  item: WishlistItem;
  onEdit: (item: WishlistItem) => void;
  onGotIt: (item: WishlistItem) => void;
  onDelete: (item: WishlistItem) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

export const WishlistCard = memo(function WishlistCard({
  item,
  onEdit,
  onGotIt,
  onDelete,
}: WishlistCardProps) {
  const title = formatTitle(item);
  const details = joinDefined([
    capitalizeText(item.kind),
    item.priority !== "normal" && `${capitalizeText(item.priority)} priority`,
  ]);
  return (
    <SwipeToDelete deleteLabel={`Delete ${title}`} onDelete={() => onDelete(item)}>
      <Card testID="wishlist-card" style={styles.card}>
        <View style={styles.row}>
          <Touchable
            role="button"
            aria-label={`${title}, ${details}`}
            accessibilityHint="Edit this item"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === "delete" && onDelete(item)
            }
            onPress={() => onEdit(item)}
            style={styles.heading}
          >
            <BottleHeading
              bottle={item}
              subtitle={joinDefined([formatSubtitle(item), item.vintage], " ")}
            >
              <AppText variant="labelMedium" color={item.kind}>
                {details}
              </AppText>
            </BottleHeading>
          </Touchable>
          <AppButton
            mode="tonal"
            isCompact
            icon="check"
            label="Got it"
            accessibilityLabel={`Got it: ${title}`}
            onPress={() => onGotIt(item)}
          />
        </View>
        {item.note && (
          <AppText color="onSurfaceVariant" numberOfLines={3} style={styles.note}>
            {item.note}
          </AppText>
        )}
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { padding: 10 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  note: { paddingHorizontal: 2 },
});
