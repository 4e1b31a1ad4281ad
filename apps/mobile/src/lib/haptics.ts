import * as Haptics from "expo-haptics";
import { logHandledError } from "./log";

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(logHandledError);
}

export function playSaveHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logHandledError);
}

export function playDeleteHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(logHandledError);
}
