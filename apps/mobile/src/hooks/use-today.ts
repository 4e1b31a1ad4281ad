import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { getToday } from "@/lib/domain/calendar-date";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Today's calendar date, read again when the app returns from the background. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
