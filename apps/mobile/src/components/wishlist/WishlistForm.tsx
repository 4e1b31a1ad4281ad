import { useCollection, useSettings } from "@/contexts/collection-context";
import { useSaveState } from "@/hooks/use-save-state";
import { useWishlistDeletion } from "@/hooks/use-wishlist-deletion";
import type { Identity } from "@/lib/domain/bottle";
import { getToday } from "@/lib/domain/calendar-date";
import { PRIORITIES, type WishlistItem } from "@/lib/domain/wishlist-item";
import { parseWishlistForm, toWishlistFormValues } from "@/lib/forms/wishlist-form";
import { goBack } from "@/lib/navigation";
import { saveWishlistItem } from "@/lib/store/wishlist-actions";
import { IDENTITY_FIELD_MAP, IdentityFields } from "../bottle-form/IdentityFields";
import { toOptions } from "../bottle/bottle-options";
import { FormScreen } from "../form/FormScreen";
import { useValidatedForm } from "../form/use-validated-form";
import { HeaderButton } from "../HeaderButton";

const PRIORITY_OPTIONS = toOptions(PRIORITIES);

interface WishlistFormProps {
  editedItem?: WishlistItem;
  initialIdentity?: Identity;
  onSaved: () => void;
}

export function WishlistForm({ editedItem, initialIdentity, onSaved }: WishlistFormProps) {
  const collection = useCollection();
  const { proofUnit } = useSettings();
  const saveState = useSaveState();
  const deleteWithUndo = useWishlistDeletion();
  const form = useValidatedForm({
    initialValues: toWishlistFormValues(editedItem ?? initialIdentity ?? {}, proofUnit),
    parseValues: (values) => parseWishlistForm(values, { today: getToday(), proofUnit }),
    onSubmit: (input) =>
      saveState.runSave(() => saveWishlistItem(collection, input, editedItem), onSaved),
  });
  return (
    <FormScreen
      title={editedItem ? "Edit wishlist item" : "Add to wishlist"}
      form={form}
      saveState={saveState}
      headerActions={
        editedItem && (
          <HeaderButton
            icon="trash-can-outline"
            label="Delete from wishlist"
            onPress={() => saveState.runSave(() => deleteWithUndo(editedItem), goBack)}
          />
        )
      }
    >
      <IdentityFields form={form} fields={IDENTITY_FIELD_MAP} isTypeOptional />
      <form.AppField name="note">
        {(field) => (
          <field.TextField
            label="Why do you want it?"
            placeholder="Who recommended it, what you'd pay"
            multiline
          />
        )}
      </form.AppField>
      <form.AppField name="priority">
        {(field) => <field.SegmentedField label="Priority" options={PRIORITY_OPTIONS} />}
      </form.AppField>
    </FormScreen>
  );
}
