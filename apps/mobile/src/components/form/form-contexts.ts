import { createFormHookContexts } from "@tanstack/react-form";
import { createContext } from "react";
import type { View } from "react-native";

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/** Lets the form scroll to a field. Called with null when the field unmounts. */
export const RegisterFieldViewContext = createContext<
  (fieldName: string, view: View | null) => void
>(() => undefined);

/** A field is marked as suggested while it has the value that is listed under its name. */
export const SuggestedValuesContext = createContext<Record<string, unknown>>({});
