import { useState } from "react";
import { CurrencyPicker } from "../CurrencyPicker";
import { FieldFrame } from "./FieldFrame";
import { PickerButton } from "./PickerButton";
import { useFieldState } from "./use-field-state";

export function CurrencyField() {
  const { field, value } = useFieldState<string>();
  const [isPickerOpen, setPickerOpen] = useState(false);
  return (
    <FieldFrame>
      <PickerButton
        label="Currency"
        value={value}
        icon="chevron-down"
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <CurrencyPicker
          selectedCode={value}
          onSelect={field.handleChange}
          onDismiss={() => setPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
