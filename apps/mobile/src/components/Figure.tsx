import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/lib/theme/colors";
import { AppText } from "./AppText";

interface FigureProps {
  label: string;
  labelColor: ColorName;
  value: string;
  isEndAligned?: boolean;
}

/** A large number below its label. Figures in a row share its width. */
export function Figure({ label, labelColor, value, isEndAligned }: FigureProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.figure, isEndAligned && styles.endAligned]}
    >
      <AppText variant="labelSmall" color={labelColor}>
        {label}
      </AppText>
      <AppText variant={value.length > 9 ? "titleLarge" : "headlineMedium"} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: "100%" },
  endAligned: { alignItems: "flex-end" },
  value: { lineHeight: 34 },
});
