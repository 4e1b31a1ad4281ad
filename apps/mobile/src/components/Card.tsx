import { StyleSheet, View, type ViewProps } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { radii, spacing } from "@/lib/theme/metrics";
import { Touchable, type TouchableProps } from "./Touchable";

function useCardStyle() {
  const colors = useColors();
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
}

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useCardStyle(), style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return <Touchable role="button" {...props} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, padding: 14, gap: spacing.sm },
});
