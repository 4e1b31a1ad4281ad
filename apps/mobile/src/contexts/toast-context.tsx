import { createContext, useCallback, useRef, useState, type ReactNode } from "react";
import { ToastStack, type Toast, type VisibleToast } from "@/components/ToastStack";
import { useRequiredContext } from "./use-required-context";

const ToastContext = createContext<((toast: Toast) => void) | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toasts, setToasts] = useState<VisibleToast[]>([]);
  const lastIdRef = useRef(0);

  const showToast = useCallback((toast: Toast) => {
    lastIdRef.current += 1;
    const visibleToast = { ...toast, id: lastIdRef.current, key: toast.key ?? toast.message };
    setToasts((current) => [
      ...current.filter(({ key }) => key !== visibleToast.key),
      visibleToast,
    ]);
  }, []);

  const dismissToast = useCallback((toastId: number) => {
    setToasts((current) => current.filter(({ id }) => id !== toastId));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <ToastStack toasts={toasts} onDismiss={dismissToast} />
    </ToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, "ToastContext");
}
