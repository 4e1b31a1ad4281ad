import { useCollection } from "@/contexts/collection-context";
import { useShowToast } from "@/contexts/toast-context";
import { useWriteAction } from "@/hooks/use-write-action";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import { formatTitle } from "@/lib/domain/format-bottle";
import { formatCount, joinDefined } from "@/lib/domain/text";
import { playDeleteHaptic } from "@/lib/haptics";
import { goBack } from "@/lib/navigation";
import { deleteBottle } from "@/lib/store/bottle-actions";
import { AppDialog } from "../AppDialog";

function describeDeletion({ bottle, tastings, photos }: BottleEntry): string {
  const subject = joinDefined(
    [
      bottle.quantity > 1 && `All ${formatCount(bottle.quantity, "bottle")} of`,
      formatTitle(bottle),
    ],
    " ",
  );
  const attachments = joinDefined(
    [
      tastings.length > 0 && formatCount(tastings.length, "tasting"),
      photos.length > 0 && formatCount(photos.length, "photo"),
    ],
    " and ",
  );
  return `${subject} will be deleted${attachments && `, along with ${attachments}`}. This can't be undone.`;
}

export function DeleteBottleDialog({
  entry,
  onDismiss,
}: {
  entry: BottleEntry;
  onDismiss: () => void;
}) {
  const collection = useCollection();
  const showToast = useShowToast();
  const runWrite = useWriteAction();

  async function deleteAndLeave() {
    onDismiss();
    await deleteBottle(collection, entry.bottle.id);
    playDeleteHaptic();
    showToast({ message: "Bottle deleted", key: `finish/${entry.bottle.id}` });
    goBack();
  }

  return (
    <AppDialog
      title="Delete this bottle?"
      message={describeDeletion(entry)}
      actions={[{ label: "Delete", mode: "destructive", onPress: () => runWrite(deleteAndLeave) }]}
      onDismiss={onDismiss}
    />
  );
}
