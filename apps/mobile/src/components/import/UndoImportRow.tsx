import { useState } from "react";
import { useCollection } from "@/contexts/collection-context";
import { useShowToast } from "@/contexts/toast-context";
import { useSaveState } from "@/hooks/use-save-state";
import { formatDate } from "@/lib/domain/calendar-date";
import type { Settings } from "@/lib/domain/settings";
import { undoImport } from "@/lib/store/import-actions";
import { AppDialog } from "../AppDialog";
import { Notice } from "../Notice";
import { Row } from "../RowGroup";

/** Unmounts when the import has been undone. */
export function UndoImportRow({ lastImport }: { lastImport: NonNullable<Settings["lastImport"]> }) {
  const collection = useCollection();
  const showToast = useShowToast();
  const { status, runSave } = useSaveState();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const closeDialog = () => setDialogOpen(false);

  async function undoLastImport() {
    await undoImport(collection, lastImport.id);
    showToast({ message: "Import undone" });
  }

  return (
    <>
      <Row
        icon="undo"
        label="Undo the last import"
        description={`${lastImport.fileName} · ${formatDate(lastImport.date)}`}
        onPress={() => setDialogOpen(true)}
      />
      {isDialogOpen && (
        <AppDialog
          title="Undo this import?"
          message={`What came from ${lastImport.fileName} will be removed. Anything you have edited, opened or rated since then stays.`}
          actions={[
            {
              label: "Undo import",
              mode: "destructive",
              isLoading: status.name === "saving",
              onPress: () => runSave(undoLastImport, closeDialog),
            },
          ]}
          onDismiss={closeDialog}
        >
          {status.name === "failed" && <Notice message={status.message} />}
        </AppDialog>
      )}
    </>
  );
}
