import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottlePrefill } from "@/contexts/bottle-prefill-context";
import { useColors } from "@/hooks/use-colors";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { pickRecurringFields } from "@/lib/domain/copy-bottle";
import { goBack } from "@/lib/navigation";
import { spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";
import { AppText } from "../AppText";
import { HeaderButton } from "../HeaderButton";
import { OptionSheet, type SheetOption } from "../OptionSheet";
import { DeleteBottleDialog } from "./DeleteBottleDialog";
import { ShareDialog } from "./ShareDialog";

interface BottleToolbarProps {
  entry: BottleEntry;
  /** True once the content scrolls under the toolbar. */
  isOpaque: boolean;
}

/** Floats over the hero, and owns the sheet and dialogs that its buttons open. */
export function BottleToolbar({ entry, isOpaque }: BottleToolbarProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { openBottleForm } = useBottlePrefill();
  const [overlay, setOverlay] = useState<"share" | "menu" | "delete">();
  const closeOverlay = () => setOverlay(undefined);
  const { id, kind, producer } = entry.bottle;
  const heroColor = colors[`${kind}Container`];
  const containerColor = entry.photos.length > 0 ? heroColor : undefined;
  const menuOptions: SheetOption[] = [
    {
      icon: "content-copy",
      label: "Add another like this",
      description: "For the next vintage or batch",
      onPress: () =>
        openBottleForm({ source: "manual", bottle: pickRecurringFields(entry.bottle) }),
    },
    {
      icon: "bookmark-plus-outline",
      label: "Add to wishlist",
      description: "To buy it again",
      onPress: () => router.navigate(`/wishlist/new?bottleId=${id}`),
    },
    {
      icon: "trash-can-outline",
      label: "Delete bottle",
      description: "With its tastings and photos",
      onPress: () => setOverlay("delete"),
    },
  ];
  return (
    <View
      style={[
        styles.toolbar,
        { paddingTop: insets.top + 6 },
        isOpaque && { backgroundColor: heroColor },
      ]}
    >
      <HeaderButton
        icon="arrow-left"
        label="Back"
        containerColor={containerColor}
        onPress={goBack}
      />
      <AppText
        aria-hidden
        variant="titleMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {isOpaque && producer}
      </AppText>
      <HeaderButton
        icon="share-variant-outline"
        label="Share"
        containerColor={containerColor}
        onPress={() => setOverlay("share")}
      />
      <HeaderButton
        icon="pencil-outline"
        label="Edit"
        containerColor={containerColor}
        onPress={() => router.navigate(`/bottles/${id}/edit`)}
      />
      <HeaderButton
        icon="dots-vertical"
        label="More actions"
        containerColor={containerColor}
        onPress={() => setOverlay("menu")}
      />
      {overlay === "share" && <ShareDialog entry={entry} onDismiss={closeOverlay} />}
      {overlay === "menu" && (
        <OptionSheet title="More actions" options={menuOptions} onDismiss={closeOverlay} />
      )}
      {overlay === "delete" && <DeleteBottleDialog entry={entry} onDismiss={closeOverlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: 6,
    pointerEvents: "box-none",
  },
  title: { flex: 1, pointerEvents: "none" },
});
