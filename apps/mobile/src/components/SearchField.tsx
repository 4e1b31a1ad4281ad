import { StyleSheet, TextInput, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { MAX_SHORT_TEXT_LENGTH } from "@/lib/domain/field-schemas";
import { radii, spacing } from "@/lib/theme/metrics";
import { COMPACT_FONT_SCALE_LIMIT, fontFamilies } from "@/lib/theme/typography";
import { HeaderButton } from "./HeaderButton";
import { Icon } from "./Icon";

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, placeholder = label, value, onChange }: SearchFieldProps) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== "" && (
        <HeaderButton icon="close" label="Clear search" onPress={() => onChange("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    width: 0,
    height: 46,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
