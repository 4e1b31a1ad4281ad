import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "./AppText";

export function LoadingState({ message }: { message: string }) {
  const colors = useColors();
  return (
    <View style={[styles.state, { backgroundColor: colors.background }]}>
      <ActivityIndicator size="large" aria-label={message} />
      <AppText variant="bodyLarge" color="onSurfaceVariant" aria-hidden style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
  message: { paddingHorizontal: spacing.xl, textAlign: "center" },
});
