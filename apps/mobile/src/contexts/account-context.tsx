import { createContext, useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { logHandledError } from "@/lib/log";
import { Account, type AccountState } from "@/lib/photo-backup/account";
import { systemClock } from "@/lib/photo-backup/clock";
import { useCollection, useCollectionState } from "./collection-context";
import { useServices } from "./services-context";
import { useRequiredContext } from "./use-required-context";

const AccountContext = createContext<Account | undefined>(undefined);

export function AccountProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const collection = useCollection();
  const isLoaded = useCollectionState((state) => state.isLoaded);
  const [account] = useState(() => new Account({ ...services, collection, clock: systemClock }));

  useEffect(() => {
    if (!isLoaded) return;
    account.restoreSession().catch(logHandledError);
    // Timers and network events do not fire while the app is suspended.
    const subscription = AppState.addEventListener("change", (appState) => {
      const state = account.store.getState();
      if (appState === "active" && state.status === "signed-in") state.queue.resume();
    });
    return () => {
      subscription.remove();
      account.close();
    };
  }, [account, isLoaded]);

  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountContext");
}

export function useAccountState(): AccountState {
  return useStore(useAccount().store);
}
