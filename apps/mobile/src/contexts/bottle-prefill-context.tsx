import { router } from "expo-router";
import { createContext, useRef, useState, type ReactNode } from "react";
import type { Bottle, BottleInput } from "@/lib/domain/bottle";
import type { DraftPhoto } from "@/lib/domain/photo";
import type { ScanSuggestion } from "@/lib/label/label-types";
import { useRequiredContext } from "./use-required-context";

export interface BottlePrefill {
  source: Bottle["source"];
  bottle?: Partial<BottleInput>;
  /** The id that a recovered bottle had before. */
  bottleId?: string;
  /** Temporary files, which the form deletes when it closes. */
  photos?: DraftPhoto[];
  suggestion?: ScanSuggestion;
  /** The item to remove from the wishlist once the bottle is saved. */
  wishlistItemId?: string;
}

interface PrefillHandoff {
  openBottleForm: (prefill: BottlePrefill, navigation?: "navigate" | "replace") => void;
  getPrefill: (prefillId: string | undefined) => BottlePrefill | undefined;
}

const BottlePrefillContext = createContext<PrefillHandoff | undefined>(undefined);

/** Hands a prefill to the Bottle Form in memory. In route parameters, any link could name a file to copy or delete. */
export function BottlePrefillProvider({ children }: { children: ReactNode }) {
  const latestRef = useRef<{ id: number; prefill?: BottlePrefill }>({ id: 0 });
  const [handoff] = useState<PrefillHandoff>(() => ({
    openBottleForm(prefill, navigation = "navigate") {
      latestRef.current = { id: latestRef.current.id + 1, prefill };
      router[navigation](`/bottles/new?prefillId=${latestRef.current.id}`);
    },
    getPrefill: (prefillId) =>
      prefillId === String(latestRef.current.id) ? latestRef.current.prefill : undefined,
  }));
  return <BottlePrefillContext value={handoff}>{children}</BottlePrefillContext>;
}

export function useBottlePrefill(): PrefillHandoff {
  return useRequiredContext(BottlePrefillContext, "BottlePrefillContext");
}
