import { useCollection } from "@/contexts/collection-context";
import { useWriteAction } from "./use-write-action";
import type { Settings } from "@/lib/domain/settings";

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const collection = useCollection();
  const runWrite = useWriteAction();
  return (changes) => runWrite(() => collection.updateSettings(changes), JSON.stringify(changes));
}
