import { useStore } from "@tanstack/react-form";
import { use } from "react";
import { getVisibleError } from "./field-errors";
import { SuggestedValuesContext, useFieldContext } from "./form-contexts";

/** The state of the enclosing `AppField`. */
export function useFieldState<Value>() {
  const field = useFieldContext<Value>();
  const value = useStore(field.store, (state) => state.value);
  const hasTriedToSave = useStore(field.form.store, (state) => state.submissionAttempts > 0);
  const errorMessage = useStore(field.store, (state) =>
    getVisibleError(state.meta, hasTriedToSave),
  );
  const suggestedValue = use(SuggestedValuesContext)[field.name];
  const isSuggested = value !== undefined && value === suggestedValue;
  return { field, value, errorMessage, isSuggested };
}
