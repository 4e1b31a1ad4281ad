import { createFormHook } from "@tanstack/react-form";
import { useState } from "react";
import type { FormResult } from "@/lib/forms/form-result";
import { AutocompleteField } from "./AutocompleteField";
import { ChipsField } from "./ChipsField";
import { CurrencyField } from "./CurrencyField";
import { DateField } from "./DateField";
import { fieldContext, formContext } from "./form-contexts";
import { SegmentedField } from "./SegmentedField";
import { TextField } from "./TextField";

const { useAppForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    AutocompleteField,
    ChipsField,
    CurrencyField,
    DateField,
    SegmentedField,
    TextField,
  },
  formComponents: {},
});

export { withFieldGroup };

interface ValidatedFormOptions<Values, Output> {
  /** Read once, so that a change in the store does not reset what the user has typed. */
  initialValues: Values;
  parseValues: (values: Values) => FormResult<Output>;
  onSubmit: (output: Output, values: Values, intent: SubmitIntent) => void;
}

/** Which of the form's buttons was pressed. */
export type SubmitIntent = "save" | "save-and-continue";

const DEFAULT_SUBMIT_META: { intent: SubmitIntent } = { intent: "save" };

export function useValidatedForm<Values, Output>({
  initialValues,
  parseValues,
  onSubmit,
}: ValidatedFormOptions<Values, Output>) {
  const [defaultValues] = useState(initialValues);
  return useAppForm({
    defaultValues,
    onSubmitMeta: DEFAULT_SUBMIT_META,
    // Pressing Save is what reveals the errors of untouched fields.
    canSubmitWhenInvalid: true,
    validators: {
      onChange: ({ value }) => {
        const result = parseValues(value);
        return result.isValid ? undefined : { fields: result.issues };
      },
    },
    onSubmit: ({ value, meta }) => {
      const result = parseValues(value);
      if (result.isValid) onSubmit(result.output, value, meta.intent);
    },
  });
}

export type ValidatedForm<Values> = ReturnType<typeof useValidatedForm<Values, unknown>>;
