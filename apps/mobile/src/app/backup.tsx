import { ArchiveFailure } from "@/components/archive/ArchiveFailure";
import { ArchiveOverview } from "@/components/archive/ArchiveOverview";
import { ArchiveProgress } from "@/components/archive/ArchiveProgress";
import { BackupResult } from "@/components/archive/BackupResult";
import { RestorePreview } from "@/components/archive/RestorePreview";
import { RestoreResult } from "@/components/archive/RestoreResult";
import { StopTaskGuard } from "@/components/archive/StopTaskGuard";
import { useArchiveFlow } from "@/components/archive/use-archive-flow";
import { StackScreen } from "@/components/StackScreen";

export default function BackupScreen() {
  const { state, createBackup, shareBackup, chooseFile, restoreBackup, resetFlow } =
    useArchiveFlow();
  return (
    <StackScreen title="Back up or restore">
      {state.name === "idle" && (
        <ArchiveOverview onCreateBackup={createBackup} onChooseFile={chooseFile} />
      )}
      {state.name === "running" && (
        <ArchiveProgress task={state.task} percent={state.percent} onStop={resetFlow} />
      )}
      {state.name === "running" && state.task !== "validation" && (
        <StopTaskGuard task={state.task} />
      )}
      {state.name === "failed" && (
        <ArchiveFailure
          task={state.task}
          message={state.message}
          onRetry={state.retry}
          onCancel={resetFlow}
        />
      )}
      {state.name === "written" && (
        <BackupResult
          archive={state.archive}
          onShare={() => shareBackup(state.archive)}
          onDone={resetFlow}
        />
      )}
      {state.name === "validated" && (
        <RestorePreview
          manifest={state.archive.manifest}
          fileName={state.fileName}
          onRestore={() => restoreBackup(state.archive)}
          onCancel={resetFlow}
        />
      )}
      {state.name === "restored" && <RestoreResult counts={state.counts} onDone={resetFlow} />}
    </StackScreen>
  );
}
