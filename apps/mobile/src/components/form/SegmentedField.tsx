import { SegmentedControl, type Option } from "../SegmentedControl";
import { FieldFrame } from "./FieldFrame";
import { useFieldState } from "./use-field-state";

interface SegmentedFieldProps {
  label: string;
  options: readonly Option<string>[];
  isLabelHidden?: boolean;
}

export function SegmentedField({ label, options, isLabelHidden }: SegmentedFieldProps) {
  const { field, value } = useFieldState<string>();
  return (
    <FieldFrame label={isLabelHidden ? undefined : label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={field.handleChange}
      />
    </FieldFrame>
  );
}
