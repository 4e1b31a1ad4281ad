import { useCollection } from "@/contexts/collection-context";
import { useShowToast } from "@/contexts/toast-context";
import type { Bottle } from "@/lib/domain/bottle";
import type { BottleStatus } from "@/lib/domain/bottle-types";
import { countOnHand } from "@/lib/domain/status";
import { formatInteger } from "@/lib/domain/text";
import { playSaveHaptic } from "@/lib/haptics";
import { changeStatus, undoStatusChange } from "@/lib/store/bottle-actions";
import type { EntryChange } from "@/lib/store/entry-writes";
import { useWriteAction } from "./use-write-action";

function formatFinishedMessage(bottle: Bottle): string {
  const remainingCount = countOnHand(bottle);
  return remainingCount > 0
    ? `1 finished, ${formatInteger(remainingCount)} sealed left`
    : "Bottle finished";
}

/** Says what is left after a bottle was finished, with Undo. */
export function useFinishedToast(): (change: EntryChange) => void {
  const collection = useCollection();
  const showToast = useShowToast();
  const runWrite = useWriteAction();
  return (change) =>
    showToast({
      // Replaces this bottle's earlier toast, whose Undo would restore an outdated quantity.
      key: `finish/${change.after.bottle.id}`,
      message: formatFinishedMessage(change.after.bottle),
      action: {
        label: "Undo",
        onPress: () => runWrite(() => undoStatusChange(collection, change)),
      },
    });
}

export function useStatusChange(bottleId: string): (status: BottleStatus) => void {
  const collection = useCollection();
  const showFinishedToast = useFinishedToast();
  const runWrite = useWriteAction();
  return (status) =>
    runWrite(async () => {
      const change = await changeStatus(collection, bottleId, status);
      playSaveHaptic();
      if (status === "empty") showFinishedToast(change);
    });
}
