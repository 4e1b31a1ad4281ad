import { useState } from "react";
import { useEntries } from "@/contexts/collection-context";
import { listFieldValues } from "@/lib/domain/autocomplete";
import { compareByLocale } from "@/lib/domain/compare";
import { Chip } from "../Chip";
import { OptionSheet } from "../OptionSheet";

interface LocationChipProps {
  location: string | undefined;
  onChange: (location: string | undefined) => void;
}

/** Shown once a bottle has a storage location. */
export function LocationChip({ location, onChange }: LocationChipProps) {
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
      <Chip
        icon="archive-outline"
        label={location ?? "Location"}
        accessibilityLabel={`Storage location: ${location ?? "any"}`}
        isSelected={location !== undefined}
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
