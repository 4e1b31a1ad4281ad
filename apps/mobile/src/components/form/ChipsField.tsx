import { Chip, ChipRadioGroup } from "../Chip";
import type { Option } from "../SegmentedControl";
import { FieldFrame } from "./FieldFrame";
import { useFieldState } from "./use-field-state";

interface ChipsFieldProps {
  label: string;
  options: readonly Option<string>[];
  /** Tapping the selected chip clears an optional field. */
  isOptional?: boolean;
}

export function ChipsField({ label, options, isOptional }: ChipsFieldProps) {
  const { field, value } = useFieldState<string | undefined>();
  return (
    <FieldFrame label={label}>
      <ChipRadioGroup label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() =>
              field.handleChange(isOptional && option.value === value ? undefined : option.value)
            }
          />
        ))}
      </ChipRadioGroup>
    </FieldFrame>
  );
}
