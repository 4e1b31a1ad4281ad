import { useState } from "react";
import type { IconName } from "./Icon";
import { OptionSheet } from "./OptionSheet";
import { Row } from "./RowGroup";

interface ChoiceRowProps<Value> {
  icon?: IconName;
  label: string;
  description?: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  /** Shown while `value` is none of the options. */
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** A row that shows the current choice, and opens the options in a sheet. */
export function ChoiceRow<Value>({
  options,
  value,
  placeholder,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>) {
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Row
        {...rowProps}
        value={options.find((option) => option.value === value)?.label ?? placeholder}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={rowProps.label}
          options={options.map((option) => ({
            ...option,
            isSelected: option.value === value,
            onPress: () => onChange(option.value),
          }))}
          onDismiss={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
