import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { useCollection, useSettings } from "@/contexts/collection-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { DraftPhoto } from "@/lib/domain/photo";
import { formatCount } from "@/lib/domain/text";
import type { BottleFormValues } from "@/lib/forms/bottle-form";
import {
  countVisibleSuggestions,
  pickValuesForEmptyFields,
  SUGGESTED_FIELD_NAMES,
  toSuggestedValues,
  type SuggestedValues,
} from "@/lib/forms/suggested-values";
import type { ScanSuggestion } from "@/lib/label/label-types";
import { LABEL_FAILURE_MESSAGE, readLabel } from "@/lib/scan/read-label";
import { selectProducers } from "@/lib/store/selectors";
import type { ValidatedForm } from "../form/use-validated-form";

/** The values that a label has suggested for the form, and the form's "Read label" action. */
export function useLabelSuggestions(
  form: ValidatedForm<BottleFormValues>,
  initialValues: SuggestedValues,
  isNewBottle: boolean,
) {
  const { labelReader } = useServices();
  const collection = useCollection();
  const { proofUnit } = useSettings();
  const showToast = useShowToast();
  const [suggestedValues, setSuggestedValues] = useState(initialValues);
  const [isReading, setReading] = useState(false);
  const suggestionCount = useStore(form.store, (state) =>
    countVisibleSuggestions(suggestedValues, state.values.kind),
  );

  function fillEmptyFields(suggestion: ScanSuggestion) {
    const defaultedNames = (["kind", "sizeMl"] as const).filter(
      (name) => isNewBottle && !suggestedValues[name] && !form.getFieldMeta(name)?.isDirty,
    );
    const filledValues = pickValuesForEmptyFields(
      toSuggestedValues(suggestion, proofUnit),
      form.state.values,
      defaultedNames,
    );
    for (const name of SUGGESTED_FIELD_NAMES) {
      if (filledValues[name]) form.setFieldValue(name, filledValues[name]);
    }
    setSuggestedValues((current) => ({ ...current, ...filledValues }));
    if (countVisibleSuggestions(filledValues, form.state.values.kind) === 0)
      showToast({ message: "Nothing new on this label" });
  }

  async function readPhoto(photo: DraftPhoto) {
    setReading(true);
    const suggestion = await readLabel(
      labelReader,
      photo.uri,
      selectProducers(collection.getState()),
    );
    setReading(false);
    if (suggestion) fillEmptyFields(suggestion);
    else showToast({ message: LABEL_FAILURE_MESSAGE });
  }

  function getStatusText(): string | undefined {
    if (isReading) return "Reading the label…";
    if (suggestionCount === 0) return undefined;
    return `We read ${formatCount(suggestionCount, "detail")} from the label. Check ${suggestionCount === 1 ? "it" : "them"}, then save.`;
  }

  return { suggestedValues, statusText: getStatusText(), readPhoto };
}
