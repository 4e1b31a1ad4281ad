import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { spacing } from "@/lib/theme/metrics";
import { FieldFrame } from "./FieldFrame";
import { OutlinedInput, type OutlinedInputProps } from "./OutlinedInput";
import { SuggestedBadge } from "./SuggestedBadge";
import { useFieldState } from "./use-field-state";

export type TextFieldProps = Omit<OutlinedInputProps, "value" | "onChangeText"> & { hint?: string };

/** The input alone, for a field that puts more than the input in its frame. */
export function FieldInput({ onBlur, ...props }: Omit<TextFieldProps, "hint">) {
  const { field, value, errorMessage, isSuggested } = useFieldState<string>();
  const colors = useColors();
  return (
    <View style={isSuggested && styles.suggested}>
      <OutlinedInput
        {...props}
        outlineColor={isSuggested ? colors.rating : undefined}
        value={value}
        error={errorMessage !== undefined}
        onChangeText={field.handleChange}
        onBlur={(event) => {
          field.handleBlur();
          onBlur?.(event);
        }}
      />
      {isSuggested && (
        <View style={styles.badge}>
          <SuggestedBadge fieldLabel={props.label} />
        </View>
      )}
    </View>
  );
}

export function TextField({ hint, ...props }: TextFieldProps) {
  return (
    <FieldFrame hint={hint}>
      <FieldInput {...props} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge clear of the next field.
  suggested: { marginBottom: 6 },
  badge: { position: "absolute", bottom: -9, right: spacing.sm, pointerEvents: "none" },
});
