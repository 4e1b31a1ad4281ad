import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { darkColors, lightColors } from "./colors";
import { fonts } from "./typography";

export const lightTheme = { ...MD3LightTheme, colors: lightColors, fonts };
export const darkTheme = { ...MD3DarkTheme, mode: "exact" as const, colors: darkColors, fonts };

export type AppTheme = typeof lightTheme;
