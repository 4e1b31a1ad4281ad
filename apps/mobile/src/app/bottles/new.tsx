import { router } from "expo-router";
import { BottleForm } from "@/components/bottle-form/BottleForm";
import { useCollection, useSettings } from "@/contexts/collection-context";
import { toBottleFormValues } from "@/lib/forms/bottle-form";
import { addBottle } from "@/lib/store/bottle-actions";

export default function NewBottleScreen() {
  const collection = useCollection();
  const settings = useSettings();
  return (
    <BottleForm
      title="New bottle"
      initialValues={toBottleFormValues({}, [], settings)}
      saveDraft={(draft) => addBottle(collection, draft, "manual")}
      onSaved={({ bottleId }) => router.replace(`/bottles/${bottleId}`)}
    />
  );
}
