import { router } from "expo-router";
import { useSettings } from "@/contexts/collection-context";
import { useUpdateSettings } from "@/hooks/use-update-settings";
import { HeaderButton } from "../HeaderButton";

export function ShelfHeaderActions() {
  const isGrid = useSettings().shelfView === "grid";
  const updateSettings = useUpdateSettings();
  return (
    <>
      <HeaderButton
        icon="chart-box-outline"
        label="Insights"
        onPress={() => router.navigate("/insights")}
      />
      <HeaderButton
        icon={isGrid ? "view-list-outline" : "view-grid-outline"}
        label={isGrid ? "Show as list" : "Show as grid"}
        onPress={() => updateSettings({ shelfView: isGrid ? "list" : "grid" })}
      />
    </>
  );
}
