import { useDeferredValue, useState } from "react";
import { useCollection, useSettings } from "@/contexts/collection-context";
import { useSaveState } from "@/hooks/use-save-state";

import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { getToday } from "@/lib/domain/calendar-date";
import { findDuplicate } from "@/lib/domain/duplicates";
import { parseBottleForm, type BottleFormValues } from "@/lib/forms/bottle-form";
import type { SuggestedValues } from "@/lib/forms/suggested-values";
import { increaseQuantity, type BottleDraft } from "@/lib/store/bottle-actions";
import { selectEntries } from "@/lib/store/selectors";
import { SuggestedValuesContext } from "../form/form-contexts";
import { FormScreen } from "../form/FormScreen";
import { useValidatedForm, type SubmitIntent } from "../form/use-validated-form";
import { DuplicateDialog } from "./DuplicateDialog";
import { IDENTITY_FIELD_MAP, IdentityFields } from "./IdentityFields";
import { MoreDetailsFields } from "./MoreDetailsFields";
import { PhotosField } from "./PhotosField";
import { PurchaseFields } from "./PurchaseFields";
import { useLabelSuggestions } from "./use-label-suggestions";

export interface SavedBottle {
  /** After "Increase quantity", the id of the record that was increased. */
  bottleId: string;
  draft: BottleDraft;
  intent: SubmitIntent;
}

interface BottleFormProps {
  title: string;
  initialValues: BottleFormValues;
  /** Applied over `initialValues`, and marked until they are edited. */
  initialSuggestedValues?: SuggestedValues;
  editedEntry?: BottleEntry;
  continueLabel?: string;
  /** Stores the draft as its own record, and returns that record's id. */
  saveDraft: (draft: BottleDraft) => Promise<string>;
  onSaved: (savedBottle: SavedBottle) => void;
}

interface Submission {
  draft: BottleDraft;
  intent: SubmitIntent;
}

export function BottleForm(props: BottleFormProps) {
  const { initialValues, initialSuggestedValues = {}, editedEntry, saveDraft, onSaved } = props;
  const collection = useCollection();
  const { proofUnit } = useSettings();
  const saveState = useSaveState();
  // The lower fields mount after the screen has appeared.
  const isComplete = useDeferredValue(true, false);
  const [duplicate, setDuplicate] = useState<Submission & { existing: BottleEntry }>();

  function saveSubmission({ draft, intent }: Submission, mergeTargetId?: string) {
    setDuplicate(undefined);
    saveState.runSave(
      async () => {
        if (!mergeTargetId) return saveDraft(draft);
        await increaseQuantity(collection, mergeTargetId, draft, editedEntry);
        return mergeTargetId;
      },
      (bottleId) => onSaved({ bottleId, draft, intent }),
    );
  }

  const form = useValidatedForm({
    initialValues: { ...initialValues, ...initialSuggestedValues },
    parseValues: (values) => parseBottleForm(values, { today: getToday(), proofUnit }),
    onSubmit: (input, { photos }, intent) => {
      const submission = { draft: { input, photos }, intent };
      const existing = findDuplicate(
        selectEntries(collection.getState()),
        input,
        editedEntry?.bottle,
      );
      if (existing) setDuplicate({ ...submission, existing });
      else saveSubmission(submission);
    },
  });

  const suggestions = useLabelSuggestions(form, initialSuggestedValues, !editedEntry);
  const temporaryUris = editedEntry ? [] : initialValues.photos.map((photo) => photo.uri);

  return (
    <FormScreen
      title={props.title}
      form={form}
      saveState={saveState}
      continueLabel={props.continueLabel}
      confirmExit={temporaryUris.length > 0 ? "always" : "when-changed"}
    >
      <SuggestedValuesContext value={suggestions.suggestedValues}>
        <form.AppField name="photos">
          {() => (
            <PhotosField
              temporaryUris={temporaryUris}
              statusText={suggestions.statusText}
              onReadLabel={(photo) => void suggestions.readPhoto(photo)}
            />
          )}
        </form.AppField>
        <IdentityFields
          form={form}
          fields={IDENTITY_FIELD_MAP}
          ageField={
            <form.AppField name="ageYears">
              {(field) => <field.TextField label="Age (years)" keyboardType="number-pad" />}
            </form.AppField>
          }
        />
        {isComplete && (
          <>
            <PurchaseFields form={form} />
            <form.AppField name="notes">
              {(field) => (
                <field.TextField
                  label="Notes"
                  multiline
                  placeholder="Where it came from, what it's for"
                />
              )}
            </form.AppField>
            <MoreDetailsFields form={form} />
          </>
        )}
      </SuggestedValuesContext>
      {duplicate && (
        <DuplicateDialog
          existing={duplicate.existing.bottle}
          draft={duplicate.draft}
          onAddAnother={() => saveSubmission(duplicate)}
          onIncreaseQuantity={() => saveSubmission(duplicate, duplicate.existing.bottle.id)}
          onDismiss={() => setDuplicate(undefined)}
        />
      )}
    </FormScreen>
  );
}
