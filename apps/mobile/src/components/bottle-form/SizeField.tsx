import { useState } from "react";
import { Chip, ChipRadioGroup } from "../Chip";
import { FieldFrame } from "../form/FieldFrame";
import { FieldInput } from "../form/TextField";
import { useFieldState } from "../form/use-field-state";

const PRESET_SIZES_ML = ["375", "700", "750", "1000", "1500"];

export function SizeField() {
  const { field, value } = useFieldState<string>();
  const [isOtherChosen, setOtherChosen] = useState(false);
  const isFreeEntry = isOtherChosen || !PRESET_SIZES_ML.includes(value);

  function choosePreset(size: string) {
    setOtherChosen(false);
    field.handleChange(size);
  }

  return (
    <FieldFrame label="Size (ml)">
      <ChipRadioGroup label="Size">
        {PRESET_SIZES_ML.map((size) => (
          <Chip
            key={size}
            role="radio"
            label={size}
            accessibilityLabel={`${size} ml`}
            isSelected={!isFreeEntry && size === value}
            onPress={() => choosePreset(size)}
          />
        ))}
        <Chip
          role="radio"
          label="Other"
          accessibilityLabel="Other size"
          isSelected={isFreeEntry}
          onPress={() => setOtherChosen(true)}
        />
      </ChipRadioGroup>
      {isFreeEntry && (
        <FieldInput
          label="Size in ml"
          keyboardType="number-pad"
          autoFocus={isOtherChosen}
          selectTextOnFocus
          onFocus={() => setOtherChosen(true)}
        />
      )}
    </FieldFrame>
  );
}
