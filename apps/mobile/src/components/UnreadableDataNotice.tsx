import { useCollection, useCollectionState } from "@/contexts/collection-context";
import { useShowToast } from "@/contexts/toast-context";
import { useWriteAction } from "@/hooks/use-write-action";
import { describeUnreadableData } from "@/lib/store/describe-unreadable-data";
import { Notice } from "./Notice";

/** Says which stored data could not be read. Renders nothing when all of it loaded. */
export function UnreadableDataNotice() {
  const collection = useCollection();
  const showToast = useShowToast();
  const runWrite = useWriteAction();
  const unreadableKeys = useCollectionState((state) => state.unreadableKeys);
  if (unreadableKeys.size === 0) return null;

  async function retryLoad() {
    await collection.load();
    const isRecovered = collection.getState().unreadableKeys.size === 0;
    showToast({
      message: isRecovered
        ? "Everything is back"
        : "Still can't read it. Restarting your phone may help.",
    });
  }

  return (
    <Notice
      message={describeUnreadableData(unreadableKeys)}
      action={{ label: "Retry", onPress: () => runWrite(retryLoad) }}
    />
  );
}
