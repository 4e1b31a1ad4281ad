import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { hasCellarDetails, type BottleFormValues } from "@/lib/forms/bottle-form";
import { AppButton } from "../AppButton";
import { FieldRow } from "../form/FieldRow";
import type { ValidatedForm } from "../form/use-validated-form";
import { SectionLabel } from "../SectionLabel";

/** Optional fields. They cannot be collapsed again, which would hide a value or an error. */
export function MoreDetailsFields({ form }: { form: ValidatedForm<BottleFormValues> }) {
  const [isExpanded, setExpanded] = useState(() => hasCellarDetails(form.state.values));
  const kind = useStore(form.store, (state) => state.values.kind);
  const isOpen = useStore(form.store, (state) => state.values.status === "open");
  if (!isExpanded)
    return (
      <AppButton
        mode="text"
        icon="chevron-down"
        label="More details"
        onPress={() => setExpanded(true)}
      />
    );
  return (
    <>
      <SectionLabel>More details</SectionLabel>
      <form.AppField name="storageLocation">
        {(field) => (
          <field.AutocompleteField
            label="Storage location"
            source="storageLocation"
            placeholder="Garage, top shelf"
          />
        )}
      </form.AppField>
      {kind === "wine" ? (
        <>
          <FieldRow weights={[3, 2]}>
            <form.AppField name="grapeVarieties">
              {(field) => (
                <field.TextField label="Grapes" autoCapitalize="words" autoCorrect={false} />
              )}
            </form.AppField>
            <form.AppField name="abv">
              {(field) => <field.TextField label="Alcohol (%)" keyboardType="decimal-pad" />}
            </form.AppField>
          </FieldRow>
          <FieldRow>
            <form.AppField name="drinkWindowStartYear">
              {(field) => (
                <field.TextField label="Drink from" placeholder="Year" keyboardType="number-pad" />
              )}
            </form.AppField>
            <form.AppField name="drinkWindowEndYear">
              {(field) => (
                <field.TextField label="Drink by" placeholder="Year" keyboardType="number-pad" />
              )}
            </form.AppField>
          </FieldRow>
        </>
      ) : (
        <form.AppField name="batchCode">
          {(field) => <field.TextField label="Batch, barrel or store pick" autoCorrect={false} />}
        </form.AppField>
      )}
      {isOpen && (
        <form.AppField name="openedDate">
          {(field) => <field.DateField label="Opened on" />}
        </form.AppField>
      )}
    </>
  );
}
