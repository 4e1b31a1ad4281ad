import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { BottleForm, type SavedBottle } from "@/components/bottle-form/BottleForm";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { useCollection, useSettings } from "@/contexts/collection-context";
import { toBottleFormValues } from "@/lib/forms/bottle-form";
import { goBack } from "@/lib/navigation";
import { editBottle, type BottleDraft } from "@/lib/store/bottle-actions";
import { selectEntry } from "@/lib/store/selectors";

export default function BottleEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const collection = useCollection();
  const settings = useSettings();
  // Read once: merging into a duplicate deletes this record while the form is still open.
  const [entry] = useState(() => selectEntry(collection.getState(), id));
  if (!entry) return <NotFoundScreen subject="Bottle" />;

  const photos = entry.photos.map((photo) => ({
    ...photo,
    uri: collection.photoFiles.resolveUri(photo.localUri),
  }));

  async function saveDraft(draft: BottleDraft) {
    await editBottle(collection, id, draft);
    return id;
  }

  function showSavedBottle({ bottleId }: SavedBottle) {
    if (bottleId === id) return goBack();
    router.dismissAll();
    router.push(`/bottles/${bottleId}`);
  }

  return (
    <BottleForm
      title="Edit bottle"
      initialValues={toBottleFormValues(entry.bottle, photos, settings)}
      editedEntry={entry}
      saveDraft={saveDraft}
      onSaved={showSavedBottle}
    />
  );
}
