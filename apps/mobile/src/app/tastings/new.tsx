import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { AppDialog } from "@/components/AppDialog";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { TastingForm } from "@/components/tasting/TastingForm";
import { useCollection, useEntry } from "@/contexts/collection-context";
import { useSaveState } from "@/hooks/use-save-state";
import { useFinishedToast } from "@/hooks/use-status-change";
import type { TastingInput } from "@/lib/domain/tasting";
import { goBack } from "@/lib/navigation";
import { addTasting } from "@/lib/store/tasting-actions";

export default function NewTastingScreen() {
  const { bottleId = "" } = useLocalSearchParams<{ bottleId?: string }>();
  const collection = useCollection();
  const entry = useEntry(bottleId);
  const saveState = useSaveState();
  const showFinishedToast = useFinishedToast();
  const [inputAwaitingStatus, setInputAwaitingStatus] = useState<TastingInput>();
  if (!entry) return <NotFoundScreen subject="Bottle" />;

  function saveTasting(input: TastingInput, newStatus?: "open" | "empty") {
    setInputAwaitingStatus(undefined);
    saveState.runSave(
      () => addTasting(collection, bottleId, input, newStatus),
      (change) => {
        if (newStatus === "empty") showFinishedToast(change);
        goBack();
      },
    );
  }

  return (
    <>
      <TastingForm
        entry={entry}
        saveState={saveState}
        onSubmit={(input) =>
          entry.bottle.status === "sealed" ? setInputAwaitingStatus(input) : saveTasting(input)
        }
      />
      {inputAwaitingStatus && (
        <AppDialog
          title="Mark as open?"
          message="This bottle is still sealed on your shelf."
          actions={[
            { label: "Mark as open", onPress: () => saveTasting(inputAwaitingStatus, "open") },
            {
              label: "Opened and finished it",
              mode: "tonal",
              onPress: () => saveTasting(inputAwaitingStatus, "empty"),
            },
          ]}
          onDismiss={() => setInputAwaitingStatus(undefined)}
        />
      )}
    </>
  );
}
