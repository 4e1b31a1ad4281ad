import { ImportIntroduction } from "@/components/import/ImportIntroduction";
import { ImportPreview } from "@/components/import/ImportPreview";
import { useSheetPicker } from "@/components/import/use-sheet-picker";
import { LoadingState } from "@/components/LoadingState";
import { StackScreen } from "@/components/StackScreen";

export default function ImportScreen() {
  const { state, pickSheet, clearSheet } = useSheetPicker();
  return (
    <StackScreen title="Import a spreadsheet">
      {state.status === "ready" && <ImportPreview {...state.picked} onCancel={clearSheet} />}
      {state.status === "reading" && <LoadingState message="Reading the file" />}
      {(state.status === "idle" || state.status === "refused") && (
        <ImportIntroduction
          refusal={state.status === "refused" ? state.message : undefined}
          onChooseFile={pickSheet}
        />
      )}
    </StackScreen>
  );
}
