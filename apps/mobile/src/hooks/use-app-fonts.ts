import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

/** True once text can be drawn. If a font fails to load, the system font takes its place. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Fraunces_600SemiBold,
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    DramvineIcons: require("../../assets/icons.ttf"),
  });
  const isReady = isLoaded || error !== null;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  return isReady;
}
