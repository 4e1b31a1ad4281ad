import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { COMPACT_FONT_SCALE_LIMIT } from "@/lib/theme/typography";

interface FieldRowProps {
  /** The relative width of each field. Equal by default. */
  weights?: number[];
  children: ReactNode;
}

/** Fields side by side, or stacked when the system font is too large for that. */
export function FieldRow({ weights, children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  if (fontScale > COMPACT_FONT_SCALE_LIMIT) return children;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field, index) => (
        <View key={index} style={{ flex: weights?.[index] ?? 1 }}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 10 } });
