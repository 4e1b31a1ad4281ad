import { useCollection } from "@/contexts/collection-context";
import { useShowToast } from "@/contexts/toast-context";
import type { Bottle } from "@/lib/domain/bottle";
import type { BottleStatus } from "@/lib/domain/bottle-types";
import { countOnHand } from "@/lib/domain/status";
import { formatInteger } from "@/lib/domain/text";
import { playSaveHaptic } from "@/lib/haptics";
import { changeStatus, undoStatusChange } from "@/lib/store/bottle-actions";
import { useWriteAction } from "./use-write-action";

function formatFinishedMessage(bottle: Bottle): string {
  const remainingCount = countOnHand(bottle);
  return remainingCount > 0
    ? `1 finished, ${formatInteger(remainingCount)} sealed left`
    : "Bottle finished";
}

/** Changes a bottle's status. Finishing one shows what is left, with Undo. */
export function useStatusChange(bottleId: string): (status: BottleStatus) => void {
  const collection = useCollection();
  const showToast = useShowToast();
  const runWrite = useWriteAction();
  return (status) =>
    runWrite(async () => {
      const change = await changeStatus(collection, bottleId, status);
      playSaveHaptic();
      if (status !== "empty") return;
      showToast({
        // An older Undo would restore a quantity that a later change has replaced.
        key: `finish/${bottleId}`,
        message: formatFinishedMessage(change.after.bottle),
        action: {
          label: "Undo",
          onPress: () => runWrite(() => undoStatusChange(collection, change)),
        },
      });
    });
}
