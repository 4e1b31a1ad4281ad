import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useAccount } from "@/contexts/account-context";
import { logHandledError } from "@/lib/log";
import { listRecoverableBottles, type RecoverableBottle } from "@/lib/photo-backup/recovery";
import type { JobContext } from "@/lib/photo-backup/run-job";

type RecoverableState =
  | { status: "loading" }
  | { status: "failed"; error: unknown }
  | { status: "loaded"; bottles: RecoverableBottle[] };

/** Asks the server each time that the screen gains focus. */
export function useRecoverableBottles(context: JobContext) {
  const account = useAccount();
  const [state, setState] = useState<RecoverableState>({ status: "loading" });

  const loadBottles = useCallback(() => {
    listRecoverableBottles(context).then(
      (bottles) => setState({ status: "loaded", bottles }),
      (error: unknown) => {
        logHandledError(error);
        account.expireIfUnauthorized(context, error);
        setState({ status: "failed", error });
      },
    );
  }, [account, context]);
  useFocusEffect(loadBottles);

  function retryLoad() {
    setState({ status: "loading" });
    loadBottles();
  }

  return { state, retryLoad };
}
