import { FieldFrame } from "./FieldFrame";
import { OutlinedInput, type OutlinedInputProps } from "./OutlinedInput";
import { useFieldState } from "./use-field-state";

export type TextFieldProps = Omit<OutlinedInputProps, "value" | "onChangeText"> & { hint?: string };

/** The input alone, for a field that puts more than the input in its frame. */
export function FieldInput({ onBlur, ...props }: Omit<TextFieldProps, "hint">) {
  const { field, value, errorMessage } = useFieldState<string>();
  return (
    <OutlinedInput
      {...props}
      value={value}
      error={errorMessage !== undefined}
      onChangeText={field.handleChange}
      onBlur={(event) => {
        field.handleBlur();
        onBlur?.(event);
      }}
    />
  );
}

export function TextField({ hint, ...props }: TextFieldProps) {
  return (
    <FieldFrame hint={hint}>
      <FieldInput {...props} />
    </FieldFrame>
  );
}
