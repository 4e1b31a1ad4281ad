import { useState } from "react";
import { useEntries } from "@/contexts/collection-context";
import { useColors } from "@/hooks/use-colors";
import { listFieldValues } from "@/lib/domain/autocomplete";
import { compareByLocale } from "@/lib/domain/compare";
import { HeaderButton } from "../HeaderButton";
import { OptionSheet } from "../OptionSheet";

interface LocationButtonProps {
  location: string | undefined;
  onChange: (location: string | undefined) => void;
}

/** Shown once a bottle has a storage location. */
export function LocationButton({ location, onChange }: LocationButtonProps) {
  const colors = useColors();
  const entries = useEntries();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!location && !entries.some(({ bottle }) => bottle.storageLocation)) return null;

  function listOptions() {
    const locations = listFieldValues(entries, "storageLocation")
      .map(({ text }) => text)
      .sort(compareByLocale);
    return [undefined, ...locations].map((value) => ({
      label: value ?? "Any location",
      isSelected: value === location,
      onPress: () => onChange(value),
    }));
  }

  return (
    <>
      <HeaderButton
        icon="map-marker-outline"
        label={`Storage location: ${location ?? "any"}`}
        iconColor={location ? colors.onPrimary : undefined}
        containerColor={location ? colors.primary : colors.surfaceVariant}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Storage location"
          options={listOptions()}
          onDismiss={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
