import { router } from "expo-router";
import { useRecoverableBottles } from "@/hooks/use-recoverable-bottles";
import { formatCount } from "@/lib/domain/text";
import type { JobContext } from "@/lib/photo-backup/run-job";
import { Row, RowGroup } from "../RowGroup";

/** Shown when the account holds photos of bottles that this phone does not have. */
export function RecoveryRow({ context }: { context: JobContext }) {
  const { state } = useRecoverableBottles(context);
  if (state.status !== "loaded" || state.bottles.length === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="cloud-download-outline"
        label="Recover from your photos"
        description={`${formatCount(state.bottles.length, "bottle")} not on this phone`}
        onPress={() => router.navigate("/account/recover")}
      />
    </RowGroup>
  );
}
