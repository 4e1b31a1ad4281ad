import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { AppDialog } from "@/components/AppDialog";
import { HeaderButton } from "@/components/HeaderButton";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { TastingForm } from "@/components/tasting/TastingForm";
import { useCollection, useEntry } from "@/contexts/collection-context";
import { useLastDefinedValue } from "@/hooks/use-last-defined-value";
import { useSaveState } from "@/hooks/use-save-state";
import { formatDate } from "@/lib/domain/calendar-date";
import { goBack } from "@/lib/navigation";
import { deleteTasting, editTasting } from "@/lib/store/tasting-actions";

export default function EditTastingScreen() {
  const { id, bottleId = "" } = useLocalSearchParams<{ id: string; bottleId?: string }>();
  const collection = useCollection();
  const entry = useEntry(bottleId);
  const tasting = useLastDefinedValue(entry?.tastings.find((stored) => stored.id === id));
  const saveState = useSaveState();
  const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);
  if (!entry || !tasting) return <NotFoundScreen subject="Tasting" />;

  const confirmDeletion = () => {
    setConfirmingDeletion(false);
    saveState.runSave(() => deleteTasting(collection, tasting), goBack);
  };

  return (
    <>
      <TastingForm
        entry={entry}
        editedTasting={tasting}
        saveState={saveState}
        headerActions={
          <HeaderButton
            icon="trash-can-outline"
            label="Delete tasting"
            onPress={() => setConfirmingDeletion(true)}
          />
        }
        onSubmit={(input) =>
          saveState.runSave(() => editTasting(collection, tasting, input), goBack)
        }
      />
      {isConfirmingDeletion && (
        <AppDialog
          title="Delete this tasting?"
          message={`Your rating and notes from ${formatDate(tasting.date)} will be deleted. The bottle stays.`}
          actions={[{ label: "Delete", mode: "destructive", onPress: confirmDeletion }]}
          onDismiss={() => setConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
