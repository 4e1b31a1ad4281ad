import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "@/contexts/services-context";
import { logHandledError } from "@/lib/log";

/** Asks once, then checks again whenever the app returns, such as from Settings. Undefined until the user answers. */
export function useCameraPermission(): boolean | undefined {
  const { camera } = useServices();
  const [isGranted, setGranted] = useState<boolean>();
  const hasAnswer = isGranted !== undefined;

  useEffect(() => {
    camera.requestPermission().then(setGranted, (error: unknown) => {
      logHandledError(error);
      setGranted(false);
    });
  }, [camera]);

  useEffect(() => {
    if (!hasAnswer) return;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") camera.hasPermission().then(setGranted, logHandledError);
    });
    return () => subscription.remove();
  }, [camera, hasAnswer]);

  return isGranted;
}
