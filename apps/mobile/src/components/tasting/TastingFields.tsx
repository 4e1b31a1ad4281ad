import { createFieldMap } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { BottleType } from "@/lib/domain/bottle-types";
import { TASTING_ASPECTS } from "@/lib/domain/descriptors";
import { toTastingFormValues } from "@/lib/forms/tasting-form";
import { spacing } from "@/lib/theme/metrics";
import { withFieldGroup } from "../form/use-validated-form";
import { AspectField } from "./AspectField";
import { RatingField } from "./RatingField";
import { TastingDateField } from "./TastingDateField";

const DEFAULT_VALUES = toTastingFormValues({}, "");
const DEFAULT_PROPS: { bottleType: BottleType; heading: ReactNode } = {
  bottleType: "other",
  heading: null,
};

export const TASTING_FIELD_MAP = createFieldMap(DEFAULT_VALUES);

export const TastingFields = withFieldGroup({
  defaultValues: DEFAULT_VALUES,
  props: DEFAULT_PROPS,
  render: function TastingFieldGroup({ group, bottleType, heading }) {
    return (
      <>
        <View style={styles.headingRow}>
          <View style={styles.heading}>{heading}</View>
          <group.AppField name="date">{() => <TastingDateField />}</group.AppField>
        </View>
        <group.AppField name="rating">{() => <RatingField />}</group.AppField>
        {TASTING_ASPECTS.map((aspect) => (
          <group.AppField key={aspect} name={aspect}>
            {() => <AspectField aspect={aspect} bottleType={bottleType} />}
          </group.AppField>
        ))}
        <group.AppField name="notes">
          {(field) => (
            <field.TextField label="Notes" placeholder="Who, where, with what?" multiline />
          )}
        </group.AppField>
      </>
    );
  },
});

const styles = StyleSheet.create({
  headingRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  heading: { flex: 1 },
});
