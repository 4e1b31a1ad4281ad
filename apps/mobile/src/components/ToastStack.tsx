import { useSegments } from "expo-router";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import {
  ADD_BUTTON_CLEARANCE,
  radii,
  spacing,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET,
} from "@/lib/theme/metrics";
import { FOOTER_HEIGHT } from "./ScreenFooter";

const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** A toast replaces the visible one with the same key. Defaults to the message. */
  key?: string;
}

export type VisibleToast = Toast & { id: number };

interface ToastStackProps {
  toasts: VisibleToast[];
  onDismiss: (toastId: number) => void;
}

function ToastBar({
  toast,
  onDismiss,
}: {
  toast: VisibleToast;
  onDismiss: (toastId: number) => void;
}) {
  useAnnouncement(toast.message);
  useEffect(() => {
    const timer = setTimeout(() => onDismiss(toast.id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);
  return (
    <Snackbar
      visible
      duration={Infinity}
      action={toast.action && { ...toast.action, contentStyle: styles.action }}
      onDismiss={() => onDismiss(toast.id)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {toast.message}
    </Snackbar>
  );
}

/** Toasts stack above the screen's main action, and each has its own timer. */
export function ToastStack({ toasts, onDismiss }: ToastStackProps) {
  const insets = useSafeAreaInsets();
  const isTabScreen = useSegments()[0] === "(tabs)";
  const clearance = isTabScreen
    ? TAB_BAR_HEIGHT + ADD_BUTTON_CLEARANCE - spacing.md
    : FOOTER_HEIGHT + spacing.xs;
  return (
    <KeyboardStickyView
      style={[styles.stack, { bottom: insets.bottom + clearance }]}
      offset={{ opened: insets.bottom }}
    >
      {toasts.map((toast) => (
        <ToastBar key={toast.id} toast={toast} onDismiss={onDismiss} />
      ))}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  stack: { position: "absolute", left: spacing.sm, right: spacing.sm, pointerEvents: "box-none" },
  wrapper: { position: "relative", paddingBottom: 0 },
  snackbar: { marginVertical: spacing.xs, borderRadius: radii.input },
  action: { minHeight: TOUCH_TARGET },
});
