import type { ReactNode } from "react";
import type { SaveState } from "@/hooks/use-save-state";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { getToday } from "@/lib/domain/calendar-date";
import type { Tasting, TastingInput } from "@/lib/domain/tasting";
import { parseTastingForm, toTastingFormValues } from "@/lib/forms/tasting-form";
import { BottleHeading } from "../bottle/BottleHeading";
import { FormScreen } from "../form/FormScreen";
import { useValidatedForm } from "../form/use-validated-form";
import { TASTING_FIELD_MAP, TastingFields } from "./TastingFields";

interface TastingFormProps {
  entry: BottleEntry;
  editedTasting?: Tasting;
  saveState: SaveState;
  headerActions?: ReactNode;
  onSubmit: (input: TastingInput) => void;
}

export function TastingForm({
  entry,
  editedTasting,
  saveState,
  headerActions,
  onSubmit,
}: TastingFormProps) {
  const form = useValidatedForm({
    initialValues: toTastingFormValues(editedTasting ?? {}, getToday()),
    parseValues: (values) => parseTastingForm(values, getToday()),
    onSubmit,
  });
  return (
    <FormScreen
      title={editedTasting ? "Edit tasting" : "Log tasting"}
      saveLabel="Save tasting"
      form={form}
      saveState={saveState}
      headerActions={headerActions}
    >
      <TastingFields
        form={form}
        fields={TASTING_FIELD_MAP}
        bottleType={entry.bottle.type}
        heading={<BottleHeading bottle={entry.bottle} photo={entry.photos[0]} />}
      />
    </FormScreen>
  );
}
