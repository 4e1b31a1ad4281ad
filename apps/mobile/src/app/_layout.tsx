import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppThemeProvider } from "@/components/AppThemeProvider";
import { LoadingState } from "@/components/LoadingState";
import { AccountProvider } from "@/contexts/account-context";
import { BottlePrefillProvider } from "@/contexts/bottle-prefill-context";
import { CollectionProvider, useCollectionState } from "@/contexts/collection-context";
import { ToastProvider } from "@/contexts/toast-context";
import { useAppFonts } from "@/hooks/use-app-fonts";

export { AppErrorBoundary as ErrorBoundary } from "@/components/AppErrorBoundary";

// From iOS 26, a swipe anywhere goes back by default, which competes with the slider and the carousel.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export const unstable_settings = { anchor: "(tabs)" };

/**
 * Forms are ordinary stack screens. A native iOS modal would be drawn above the dialogs, sheets
 * and toasts, which are rendered at the root.
 */
function RootStack() {
  const isLoaded = useCollectionState((state) => state.isLoaded);
  if (!isLoaded) return <LoadingState message="Opening your shelf" />;
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}

function ThemedApp() {
  const areFontsReady = useAppFonts();
  const appearance = useCollectionState((state) => state.settings.appearance);
  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider appearance={appearance}>
          <ToastProvider>
            <BottomSheetModalProvider>
              <RootStack />
            </BottomSheetModalProvider>
          </ToastProvider>
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export default function RootLayout() {
  return (
    <CollectionProvider>
      <AccountProvider>
        <BottlePrefillProvider>
          <ThemedApp />
        </BottlePrefillProvider>
      </AccountProvider>
    </CollectionProvider>
  );
}
