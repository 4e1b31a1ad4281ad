import { createFieldMap, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useSettings } from "@/contexts/collection-context";
import { TYPES_BY_KIND } from "@/lib/domain/bottle-types";
import { toIdentityFormValues } from "@/lib/forms/identity-form";
import { KIND_OPTIONS, toOptions } from "../bottle/bottle-options";
import { FieldRow } from "../form/FieldRow";
import { withFieldGroup } from "../form/use-validated-form";

const DEFAULT_VALUES = toIdentityFormValues({}, "proof");
const DEFAULT_PROPS: { isTypeOptional?: boolean; ageField?: ReactNode } = {};

export const IDENTITY_FIELD_MAP = createFieldMap(DEFAULT_VALUES);

/** The fields that every form about a wine or a whiskey starts with. */
export const IdentityFields = withFieldGroup({
  defaultValues: DEFAULT_VALUES,
  props: DEFAULT_PROPS,
  render: function IdentityFieldGroup({ group, isTypeOptional, ageField }) {
    const { proofUnit } = useSettings();
    const kind = useStore(group.store, (state) => state.values.kind);
    const regionField = (
      <group.AppField name="region">
        {(field) => <field.AutocompleteField label="Region" source="region" />}
      </group.AppField>
    );
    return (
      <>
        <group.AppField
          name="kind"
          listeners={{ onChange: () => group.setFieldValue("type", undefined) }}
        >
          {(field) => <field.SegmentedField label="Kind" options={KIND_OPTIONS} isLabelHidden />}
        </group.AppField>
        <group.AppField name="producer">
          {(field) => (
            <field.AutocompleteField
              label="Producer"
              source="producer"
              placeholder={kind === "wine" ? "Winery or estate" : "Distillery or brand"}
            />
          )}
        </group.AppField>
        <group.AppField name="name">
          {(field) => (
            <field.TextField
              label="Name"
              autoCapitalize="words"
              autoCorrect={false}
              placeholder={kind === "wine" ? "Reserva, Pinot Noir…" : "Single Barrel, 12 Year…"}
            />
          )}
        </group.AppField>
        <group.AppField name="type">
          {(field) => (
            <field.ChipsField
              label="Type"
              options={toOptions(TYPES_BY_KIND[kind])}
              isOptional={isTypeOptional}
            />
          )}
        </group.AppField>
        {kind === "wine" ? (
          <FieldRow>
            <group.AppField name="vintage">
              {(field) => (
                <field.TextField label="Vintage" keyboardType="number-pad" placeholder="NV" />
              )}
            </group.AppField>
            {regionField}
          </FieldRow>
        ) : (
          <>
            <FieldRow>
              <group.AppField name="proof">
                {(field) => (
                  <field.TextField
                    label={proofUnit === "abv" ? "ABV (%)" : "Proof"}
                    keyboardType="decimal-pad"
                  />
                )}
              </group.AppField>
              {ageField}
            </FieldRow>
            {regionField}
          </>
        )}
      </>
    );
  },
});
