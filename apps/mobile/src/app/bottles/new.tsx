import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { BottleForm, type SavedBottle } from "@/components/bottle-form/BottleForm";
import { useBottlePrefill, type BottlePrefill } from "@/contexts/bottle-prefill-context";
import { useCollection, useSettings } from "@/contexts/collection-context";
import { useShowToast } from "@/contexts/toast-context";
import { useWriteAction } from "@/hooks/use-write-action";
import { formatTitle } from "@/lib/domain/format-bottle";
import { toBottleFormValues } from "@/lib/forms/bottle-form";
import { toSuggestedValues } from "@/lib/forms/suggested-values";
import { deleteRecoveredPhotos } from "@/lib/photo-backup/recovery";
import { addBottle } from "@/lib/store/bottle-actions";
import { deleteWishlistItem } from "@/lib/store/wishlist-actions";

export default function AddBottleScreen() {
  const { prefillId } = useLocalSearchParams<{ prefillId?: string }>();
  const { getPrefill } = useBottlePrefill();
  const [prefill] = useState<BottlePrefill>(() => getPrefill(prefillId) ?? { source: "manual" });
  const { source, bottle = {}, photos = [], suggestion, wishlistItemId } = prefill;
  const collection = useCollection();
  const settings = useSettings();
  const showToast = useShowToast();
  const runWrite = useWriteAction();

  function leaveForm({ bottleId, draft, intent }: SavedBottle) {
    const removedPhotos = photos.filter((photo) => !draft.photos.some(({ id }) => id === photo.id));
    runWrite(() => deleteRecoveredPhotos(collection, bottleId, removedPhotos), bottleId);
    // After the bottle's write, so that a failure in between leaves both instead of neither.
    if (wishlistItemId) runWrite(() => deleteWishlistItem(collection, wishlistItemId));
    if (intent === "save") return router.replace(`/bottles/${bottleId}`);
    showToast({ message: `Saved ${formatTitle(draft.input)}` });
    const { currency, purchaseDate } = draft.input;
    router.replace({
      pathname: "/scan",
      params: { currency, ...(purchaseDate && { purchaseDate }) },
    });
  }

  return (
    <BottleForm
      title="New bottle"
      initialValues={toBottleFormValues(bottle, photos, settings)}
      initialSuggestedValues={suggestion && toSuggestedValues(suggestion, settings.proofUnit)}
      continueLabel={source === "scan" ? "Save & scan next" : undefined}
      saveDraft={(draft) => addBottle(collection, draft, source, prefill.bottleId)}
      onSaved={leaveForm}
    />
  );
}
