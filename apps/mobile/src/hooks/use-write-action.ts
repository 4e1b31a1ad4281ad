import { useRef } from "react";
import { useShowToast } from "@/contexts/toast-context";
import { logHandledError } from "@/lib/log";
import { getSaveErrorMessage } from "@/lib/store/save-error-message";

/**
 * Runs a write that no form owns, and shows a toast if it fails. A call is ignored while another
 * with the same `key` is running, so that a double tap writes once.
 */
export function useWriteAction(): (write: () => Promise<unknown>, key?: string) => void {
  const showToast = useShowToast();
  const runningKeysRef = useRef(new Set<string | undefined>());
  return function runWrite(write, key) {
    if (runningKeysRef.current.has(key)) return;
    runningKeysRef.current.add(key);
    write()
      .catch((error: unknown) => {
        logHandledError(error);
        showToast({ message: getSaveErrorMessage(error) });
      })
      .finally(() => runningKeysRef.current.delete(key));
  };
}
