import { useState } from "react";
import { useSettings } from "@/contexts/collection-context";
import { useUpdateSettings } from "@/hooks/use-update-settings";
import { APPEARANCES } from "@/lib/domain/settings";
import { toOptions } from "../bottle/bottle-options";
import { ChoiceRow } from "../ChoiceRow";
import { CurrencyPicker } from "../CurrencyPicker";
import { Row, RowGroup } from "../RowGroup";

const PROOF_UNIT_OPTIONS = [
  { value: "proof", label: "US proof", description: "Such as 92 proof" },
  { value: "abv", label: "ABV %", description: "Such as 46% ABV" },
] as const;

const APPEARANCE_OPTIONS = toOptions(APPEARANCES);

export function DisplaySettings() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isCurrencyPickerOpen, setCurrencyPickerOpen] = useState(false);
  return (
    <>
      <RowGroup title="Display">
        <Row
          icon="cash"
          label="Default currency"
          value={settings.defaultCurrency}
          onPress={() => setCurrencyPickerOpen(true)}
        />
        <ChoiceRow
          icon="percent-outline"
          label="Strength"
          options={PROOF_UNIT_OPTIONS}
          value={settings.proofUnit}
          onChange={(proofUnit) => updateSettings({ proofUnit })}
        />
        <ChoiceRow
          icon="theme-light-dark"
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </RowGroup>
      {isCurrencyPickerOpen && (
        <CurrencyPicker
          selectedCode={settings.defaultCurrency}
          onSelect={(defaultCurrency) => updateSettings({ defaultCurrency })}
          onDismiss={() => setCurrencyPickerOpen(false)}
        />
      )}
    </>
  );
}
