import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { AppDialog } from "@/components/AppDialog";
import { AppText } from "@/components/AppText";
import { IDENTITY_FIELD_MAP, IdentityFields } from "@/components/bottle-form/IdentityFields";
import { FormScreen } from "@/components/form/FormScreen";
import { useValidatedForm } from "@/components/form/use-validated-form";
import { TASTING_FIELD_MAP, TastingFields } from "@/components/tasting/TastingFields";
import { useCollection, useSettings } from "@/contexts/collection-context";
import { useSaveState } from "@/hooks/use-save-state";
import type { Bottle } from "@/lib/domain/bottle";
import { getTypeOrDefault } from "@/lib/domain/bottle-types";
import { getToday } from "@/lib/domain/calendar-date";
import { findDuplicate } from "@/lib/domain/duplicates";
import { formatTitle } from "@/lib/domain/format-bottle";
import { toIdentityFormValues } from "@/lib/forms/identity-form";
import { parsePourForm, toTastingFormValues, type Pour } from "@/lib/forms/tasting-form";
import { goBack } from "@/lib/navigation";
import { selectEntries } from "@/lib/store/selectors";
import { addPour, addTasting } from "@/lib/store/tasting-actions";

export default function PourScreen() {
  const collection = useCollection();
  const { proofUnit, defaultCurrency: currency } = useSettings();
  const saveState = useSaveState();
  const [duplicate, setDuplicate] = useState<{ pour: Pour; existing: Bottle }>();

  function savePour({ bottle, tasting }: Pour, existingBottleId?: string) {
    setDuplicate(undefined);
    saveState.runSave<unknown>(
      () =>
        existingBottleId
          ? addTasting(collection, existingBottleId, tasting)
          : addPour(collection, bottle, tasting),
      goBack,
    );
  }

  const form = useValidatedForm({
    initialValues: {
      ...toIdentityFormValues({}, proofUnit),
      ...toTastingFormValues({}, getToday()),
    },
    parseValues: (values) => parsePourForm(values, { today: getToday(), proofUnit, currency }),
    onSubmit: (pour) => {
      // A sealed bottle cannot take a tasting, and this glass did not come from it.
      const unsealedEntries = selectEntries(collection.getState()).filter(
        ({ bottle }) => bottle.status !== "sealed",
      );
      const existing = findDuplicate(unsealedEntries, pour.bottle)?.bottle;
      if (existing) setDuplicate({ pour, existing });
      else savePour(pour);
    },
  });
  const bottleType = useStore(form.store, (state) => getTypeOrDefault(state.values));

  return (
    <FormScreen title="Log a pour" saveLabel="Save tasting" form={form} saveState={saveState}>
      <AppText color="onSurfaceVariant">
        {"For a glass you don't own. It's kept as an empty bottle with no price."}
      </AppText>
      <IdentityFields form={form} fields={IDENTITY_FIELD_MAP} />
      <TastingFields
        form={form}
        fields={TASTING_FIELD_MAP}
        bottleType={bottleType}
        heading={
          <AppText role="heading" variant="titleLarge">
            Your tasting
          </AppText>
        }
      />
      {duplicate && (
        <AppDialog
          title="You've had this before"
          message={`${formatTitle(duplicate.existing)} is already on your shelf.`}
          actions={[
            {
              label: "Add to its tasting log",
              onPress: () => savePour(duplicate.pour, duplicate.existing.id),
            },
            {
              label: "Add as another bottle",
              mode: "tonal",
              onPress: () => savePour(duplicate.pour),
            },
          ]}
          onDismiss={() => setDuplicate(undefined)}
        />
      )}
    </FormScreen>
  );
}
