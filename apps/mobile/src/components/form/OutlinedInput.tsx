import { StyleSheet } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";
import { radii } from "@/lib/theme/metrics";

export type OutlinedInputProps = Omit<TextInputProps, "label" | "theme"> & { label: string };

export function OutlinedInput({ label, multiline, ...props }: OutlinedInputProps) {
  const colors = useColors();
  return (
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      multiline={multiline}
      // A multiline input grows with its text, and the form scrolls.
      scrollEnabled={multiline ? false : undefined}
      outlineStyle={[styles.outline, { backgroundColor: colors.surface }]}
      style={!multiline && styles.singleLine}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.input },
  singleLine: { height: 50 },
});
