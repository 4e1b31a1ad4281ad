import { router } from "expo-router";
import { useState } from "react";
import { useCollection } from "@/contexts/collection-context";
import { useShowToast } from "@/contexts/toast-context";
import { useSaveState } from "@/hooks/use-save-state";
import { formatCount, joinDefined } from "@/lib/domain/text";
import type { ImportChoices, ImportPlan } from "@/lib/import/import-types";
import { applyImport } from "@/lib/store/import-actions";
import { getSaveErrorMessage } from "@/lib/store/save-error-message";
import { AppButton } from "../AppButton";
import { UnsavedChangesGuard } from "../form/UnsavedChangesGuard";
import { IconTile } from "../IconTile";
import { MessageState } from "../MessageState";
import { Notice } from "../Notice";
import { ProgressState } from "../ProgressState";
import { ScreenFooter } from "../ScreenFooter";
import { countPlannedRecords } from "./ImportCounts";
import { ImportPlanList } from "./ImportPlanList";
import { useImportPlan } from "./use-import-plan";
import type { PickedSheet } from "./use-sheet-picker";

/** Empty when the plan adds nothing. */
function describeRecords(plan: ImportPlan): string {
  const { bottles, tastings, wishlist } = countPlannedRecords(plan);
  return joinDefined(
    [
      bottles > 0 && formatCount(bottles, "bottle"),
      tastings > 0 && formatCount(tastings, "tasting"),
      wishlist > 0 && formatCount(wishlist, "wishlist item"),
    ],
    ", ",
  );
}

function getImportErrorMessage(error: unknown): string {
  return `${getSaveErrorMessage(error)} What is left to import is shown above.`;
}

export function ImportPreview({ sheet, source, onCancel }: PickedSheet & { onCancel: () => void }) {
  const collection = useCollection();
  const showToast = useShowToast();
  const [choices, setChoices] = useState<ImportChoices>({});
  const { plan, isPlanning, percent } = useImportPlan(sheet, choices);
  const { status, runSave } = useSaveState(getImportErrorMessage);
  const [savePercent, setSavePercent] = useState(0);

  function importRecords(currentPlan: ImportPlan) {
    runSave(
      () =>
        applyImport(collection, currentPlan, source, (fraction) =>
          setSavePercent(Math.floor(fraction * 100)),
        ).catch((error: unknown) => {
          // A new plan leaves out the rows that were stored before the failure.
          setChoices({ ...choices });
          throw error;
        }),
      () => {
        showToast({ message: `Imported ${describeRecords(currentPlan)}` });
        router.dismissTo(
          currentPlan.bottles.length + currentPlan.addedTastings.length > 0 ? "/" : "/wishlist",
        );
      },
    );
  }

  if (status.name === "saving" || status.name === "saved") {
    return (
      <>
        <ProgressState
          icon="tray-arrow-down"
          title="Importing"
          message="Keep Dramvine open until this is done."
          percent={savePercent}
        />
        <UnsavedChangesGuard hasUnsavedChanges={false} isSaving={status.name === "saving"} />
      </>
    );
  }
  if (!plan && isPlanning)
    return (
      <ProgressState
        icon="table-column"
        title="Checking the rows"
        message="Nothing is added yet."
        percent={percent}
      />
    );
  if (!plan) {
    return (
      <MessageState
        illustration={<IconTile name="file-alert-outline" isLarge />}
        title="Couldn't read this file"
        message="Nothing was imported. Save it as CSV again and retry."
      >
        <AppButton label="Choose another file" onPress={onCancel} />
      </MessageState>
    );
  }
  const isEmpty = describeRecords(plan) === "";
  const unresolvedCount = plan.unresolvedRows.length;
  return (
    <>
      <ImportPlanList
        plan={plan}
        fileName={source.fileName}
        choices={choices}
        onChange={setChoices}
      />
      <ScreenFooter
        notice={
          status.name === "failed" ? (
            <Notice message={status.message} />
          ) : (
            unresolvedCount > 0 && (
              <Notice
                tone="info"
                message={`Without your answers, ${formatCount(unresolvedCount, "row")} will be left out.`}
              />
            )
          )
        }
      >
        <AppButton mode="tonal" label="Cancel" onPress={onCancel} />
        <AppButton
          label={isEmpty ? "Nothing to import" : "Import"}
          isDisabled={isEmpty || isPlanning}
          isLoading={isPlanning}
          onPress={() => importRecords(plan)}
        />
      </ScreenFooter>
    </>
  );
}
