import { useStore } from "@tanstack/react-form";
import { getVisibleError } from "./field-errors";
import { useFieldContext } from "./form-contexts";

/** The state of the enclosing `AppField`. */
export function useFieldState<Value>() {
  const field = useFieldContext<Value>();
  const value = useStore(field.store, (state) => state.value);
  const hasTriedToSave = useStore(field.form.store, (state) => state.submissionAttempts > 0);
  const errorMessage = useStore(field.store, (state) =>
    getVisibleError(state.meta, hasTriedToSave),
  );
  return { field, value, errorMessage };
}
