import { useRef } from "react";
import { useShowToast } from "@/contexts/toast-context";
import { logHandledError } from "@/lib/log";
import { getSaveErrorMessage } from "@/lib/store/save-error-message";

/** Runs a write that no form owns. A failure shows a toast, and a second tap during the write is ignored. */
export function useWriteAction(): (write: () => Promise<unknown>) => void {
  const showToast = useShowToast();
  const isRunningRef = useRef(false);
  return function runWrite(write) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    write()
      .catch((error: unknown) => {
        logHandledError(error);
        showToast({ message: getSaveErrorMessage(error) });
      })
      .finally(() => {
        isRunningRef.current = false;
      });
  };
}
