import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider, ThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import type { Settings } from "@/lib/domain/settings";
import { darkTheme, lightTheme } from "@/lib/theme/themes";
import { renderPaperIcon } from "./Icon";

const PAPER_SETTINGS = { icon: renderPaperIcon };

interface AppThemeProviderProps {
  appearance?: Settings["appearance"];
  children: ReactNode;
}

export function AppThemeProvider({ appearance = "system", children }: AppThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";
  const isMotionReduced = useReducedMotion();
  const theme = isDark ? darkTheme : lightTheme;
  const { primary, background, surface, onSurface, outlineVariant, error } = theme.colors;
  const navigationTheme = {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary,
      background,
      card: surface,
      text: onSurface,
      border: outlineVariant,
      notification: error,
    },
  };
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {/* PaperProvider ignores Reduce Motion when it is given a theme. */}
      <ThemeProvider theme={{ ...theme, animation: { scale: isMotionReduced ? 0 : 1 } }}>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style={isDark ? "light" : "dark"} />
          {children}
        </NavigationThemeProvider>
      </ThemeProvider>
    </PaperProvider>
  );
}
