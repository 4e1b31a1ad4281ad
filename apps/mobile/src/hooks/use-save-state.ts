import { useEffect, useRef, useState } from "react";
import { playSaveHaptic } from "@/lib/haptics";
import { logHandledError } from "@/lib/log";
import { getSaveErrorMessage } from "@/lib/store/save-error-message";

type SaveStatus =
  | { name: "idle" | "saving" }
  | { name: "failed"; message: string }
  | { name: "saved"; leaveScreen: () => void };

export type SaveState = ReturnType<typeof useSaveState>;

/** The save of a form: it runs once however often Save is tapped, and the form stays open if it fails. */
export function useSaveState(getErrorMessage = getSaveErrorMessage) {
  const [status, setStatus] = useState<SaveStatus>({ name: "idle" });
  const hasStartedRef = useRef(false);

  // Leaving in an effect lets the unsaved-changes guard see the "saved" status first.
  useEffect(() => {
    if (status.name === "saved") status.leaveScreen();
  }, [status]);

  function runSave<Result>(
    write: () => Promise<Result>,
    leaveScreen: (result: Result) => void,
  ): void {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    setStatus({ name: "saving" });
    write().then(
      (result) => {
        playSaveHaptic();
        setStatus({ name: "saved", leaveScreen: () => leaveScreen(result) });
      },
      (error: unknown) => {
        logHandledError(error);
        hasStartedRef.current = false;
        setStatus({ name: "failed", message: getErrorMessage(error) });
      },
    );
  }

  return { status, runSave };
}
