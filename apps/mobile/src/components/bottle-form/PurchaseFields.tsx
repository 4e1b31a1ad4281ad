import type { BottleFormValues } from "@/lib/forms/bottle-form";
import { STATUS_OPTIONS } from "../bottle/bottle-options";
import { FieldRow } from "../form/FieldRow";
import type { ValidatedForm } from "../form/use-validated-form";
import { SizeField } from "./SizeField";

export function PurchaseFields({ form }: { form: ValidatedForm<BottleFormValues> }) {
  return (
    <>
      <form.AppField name="sizeMl">{() => <SizeField />}</form.AppField>
      <FieldRow weights={[3, 2]}>
        <form.AppField name="pricePaid">
          {(field) => <field.TextField label="Price per bottle" keyboardType="decimal-pad" />}
        </form.AppField>
        <form.AppField name="currency">{(field) => <field.CurrencyField />}</form.AppField>
      </FieldRow>
      <FieldRow weights={[3, 2]}>
        <form.AppField name="purchaseDate">
          {(field) => <field.DateField label="Purchase date" />}
        </form.AppField>
        <form.AppField name="quantity">
          {(field) => (
            <field.TextField label="Quantity" keyboardType="number-pad" selectTextOnFocus />
          )}
        </form.AppField>
      </FieldRow>
      <form.AppField name="status">
        {(field) => <field.SegmentedField label="Status" options={STATUS_OPTIONS} />}
      </form.AppField>
    </>
  );
}
