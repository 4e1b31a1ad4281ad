import type { ErrorBoundaryProps } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useAppFonts } from "@/hooks/use-app-fonts";
import { useColors } from "@/hooks/use-colors";
import { AppButton } from "./AppButton";
import { AppThemeProvider } from "./AppThemeProvider";
import { IconTile } from "./IconTile";
import { MessageState } from "./MessageState";

function UnexpectedErrorState({ onRetry }: { onRetry: () => void }) {
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <MessageState
        illustration={<IconTile name="glass-fragile" isLarge />}
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <AppButton label="Try again" onPress={onRetry} />
      </MessageState>
    </View>
  );
}

/** Replaces the root layout, so it provides its own fonts and theme. */
export function AppErrorBoundary({ retry }: ErrorBoundaryProps) {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <AppThemeProvider>
      <UnexpectedErrorState onRetry={() => void retry()} />
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
