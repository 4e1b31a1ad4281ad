import { useEffect, useRef, useState } from "react";
import { useCollection } from "@/contexts/collection-context";
import { useServices } from "@/contexts/services-context";
import { getArchiveErrorMessage, type ArchiveTask } from "@/lib/archive/archive-error-message";
import { ARCHIVE_MIME_TYPE } from "@/lib/archive/archive-format";
import type { TaskOptions } from "@/lib/archive/progress";
import { readArchive, type Archive } from "@/lib/archive/read-archive";
import { restoreArchive } from "@/lib/archive/restore-archive";
import type { RestoreCounts } from "@/lib/archive/restore-batch";
import { writeArchive, type WrittenArchive } from "@/lib/archive/write-archive";
import { getToday } from "@/lib/domain/calendar-date";
import { playSaveHaptic } from "@/lib/haptics";
import { logHandledError } from "@/lib/log";
import type { PickedDocument } from "@/lib/services";

type FlowState =
  | { name: "idle" }
  | { name: "running"; task: ArchiveTask; percent: number }
  | { name: "failed"; task: ArchiveTask; message: string; retry: () => void }
  | { name: "written"; archive: WrittenArchive }
  | { name: "validated"; archive: Archive; fileName: string }
  | { name: "restored"; counts: RestoreCounts };

/** The steps of the backup screen. One task runs at a time, and unmounting aborts it. */
export function useArchiveFlow() {
  const collection = useCollection();
  const { documents, shareSheet } = useServices();
  const [state, setState] = useState<FlowState>({ name: "idle" });
  const controllerRef = useRef<AbortController>(undefined);
  const documentRef = useRef<PickedDocument>(undefined);

  function closeDocument() {
    documentRef.current?.close().catch(logHandledError);
    documentRef.current = undefined;
  }

  function resetFlow() {
    controllerRef.current?.abort();
    controllerRef.current = undefined;
    closeDocument();
    setState({ name: "idle" });
  }

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      closeDocument();
    },
    [],
  );

  async function runTask(task: ArchiveTask, run: (options: TaskOptions) => Promise<FlowState>) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function onProgress(percent: number) {
      if (!signal.aborted) setState({ name: "running", task, percent });
    }
    onProgress(0);
    const nextState = await run({ signal, onProgress }).catch((error: unknown): FlowState => {
      if (!signal.aborted) logHandledError(error);
      const message = getArchiveErrorMessage(task, error);
      return { name: "failed", task, message, retry: () => runTask(task, run) };
    });
    if (signal.aborted) return;
    controllerRef.current = undefined;
    setState(nextState);
  }

  function shareBackup({ uri }: WrittenArchive) {
    return shareSheet.shareFile(uri, ARCHIVE_MIME_TYPE);
  }

  function createBackup() {
    return runTask("backup", async (options) => {
      const archive = await writeArchive(collection, documents, options);
      if (options.signal?.aborted) return { name: "idle" };
      await shareBackup(archive);
      // The backup exists even when the phone can no longer store its date.
      await collection.updateSettings({ lastBackupDate: getToday() }).catch(logHandledError);
      return { name: "written", archive };
    });
  }

  function chooseFile() {
    return runTask("validation", async (options) => {
      closeDocument();
      const document = await documents.pickDocument();
      if (!document || options.signal?.aborted) {
        await document?.close();
        return { name: "idle" };
      }
      documentRef.current = document;
      const archive = await readArchive(document, options);
      return { name: "validated", archive, fileName: document.name };
    });
  }

  function restoreBackup(archive: Archive) {
    return runTask("restore", async (options) => {
      const counts = await restoreArchive(collection, archive, options);
      playSaveHaptic();
      return { name: "restored", counts };
    });
  }

  return { state, createBackup, shareBackup, chooseFile, restoreBackup, resetFlow };
}
