import type { BottomTabBarProps } from "expo-router/js-tabs";
import { Platform, StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { radii, TAB_BAR_HEIGHT } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT, fontFamilies } from "@/lib/theme/typography";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const TABS: { routeName: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { routeName: "index", label: "Shelf", icon: "bottle-wine-outline", selectedIcon: "bottle-wine" },
  { routeName: "tastings", label: "Tastings", icon: "glass-tulip", selectedIcon: "glass-tulip" },
  { routeName: "wishlist", label: "Wishlist", icon: "bookmark-outline", selectedIcon: "bookmark" },
  { routeName: "settings", label: "Settings", icon: "cog-outline", selectedIcon: "cog" },
];

/** iOS has no trait for "tab", so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const selectedRouteName = state.routes[state.index]?.name;

  function pressTab(routeName: string) {
    const route = state.routes.find(({ name }) => name === routeName);
    // A list scrolls to its top on this event when its tab is already selected.
    navigation.emit({ type: "tabPress", target: route?.key, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? "primary" : "onSurfaceVariant";
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => pressTab(routeName)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
              ]}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
            </View>
            <AppText
              variant="labelMedium"
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={[styles.label, !isSelected && styles.unselectedLabel]}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: "center", justifyContent: "center", gap: 2 },
  indicator: {
    width: 60,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  label: { fontSize: 12 },
  unselectedLabel: { fontFamily: fontFamilies.medium },
});
