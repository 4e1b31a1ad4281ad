import { useState } from "react";
import { useServices } from "@/contexts/services-context";
import { ImportRefusal } from "@/lib/import/import-types";
import { readSheet, type Sheet } from "@/lib/import/read-sheet";
import { logHandledError } from "@/lib/log";
import type { ImportSource } from "@/lib/store/import-actions";

export interface PickedSheet {
  sheet: Sheet;
  source: ImportSource;
}

type PickerState =
  | { status: "idle" | "reading" }
  | { status: "refused"; message: string }
  | { status: "ready"; picked: PickedSheet };

export function useSheetPicker() {
  const { documents, createId } = useServices();
  const [state, setState] = useState<PickerState>({ status: "idle" });

  async function readPickedFile() {
    const document = await documents.pickDocument();
    if (!document) return;
    setState({ status: "reading" });
    const sheet = await readSheet(document).finally(
      () => void document.close().catch(logHandledError),
    );
    setState({
      status: "ready",
      picked: { sheet, source: { id: createId(), fileName: document.name } },
    });
  }

  function pickSheet() {
    readPickedFile().catch((error: unknown) => {
      if (error instanceof ImportRefusal)
        return setState({ status: "refused", message: error.message });
      logHandledError(error);
      setState({
        status: "refused",
        message: "Couldn't open that file. Save a copy on this phone and try again.",
      });
    });
  }

  return { state, pickSheet, clearSheet: () => setState({ status: "idle" }) };
}
