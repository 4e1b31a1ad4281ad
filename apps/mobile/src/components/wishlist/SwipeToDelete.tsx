import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useColors } from "@/hooks/use-colors";
import { radii, spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

interface SwipeToDeleteProps {
  deleteLabel: string;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a Delete button behind a card. */
export function SwipeToDelete({ deleteLabel, onDelete, children }: SwipeToDeleteProps) {
  const colors = useColors();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={() => (
        <Touchable
          role="button"
          aria-label={deleteLabel}
          onPress={onDelete}
          style={[styles.button, { backgroundColor: colors.error }]}
        >
          <Icon name="trash-can-outline" color="onError" />
          <AppText
            variant="labelMedium"
            color="onError"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            Delete
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm, borderRadius: radii.card },
  button: {
    width: 84,
    marginLeft: spacing.sm,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.card,
  },
});
