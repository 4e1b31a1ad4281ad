import { useEffect, useState } from "react";
import { useCollection } from "@/contexts/collection-context";
import { getToday } from "@/lib/domain/calendar-date";
import type { ImportChoices, ImportPlan } from "@/lib/import/import-types";
import { planImport } from "@/lib/import/plan-import";
import type { Sheet } from "@/lib/import/read-sheet";
import { logHandledError } from "@/lib/log";
import { selectEntries } from "@/lib/store/selectors";

/** Plans the import again for each new `choices` object. The previous plan stays visible meanwhile. */
export function useImportPlan(sheet: Sheet, choices: ImportChoices) {
  const collection = useCollection();
  const [result, setResult] = useState<{ plan: ImportPlan | undefined; choices: ImportChoices }>();
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const state = collection.getState();
    const context = {
      today: getToday(),
      defaultCurrency: state.settings.defaultCurrency,
      entries: selectEntries(state),
      wishlist: state.wishlist,
    };
    void planImport(
      sheet,
      choices,
      context,
      (fraction) => isCurrent && setPercent(Math.floor(fraction * 100)),
    )
      .catch((error: unknown) => void logHandledError(error))
      .then((plan) => isCurrent && setResult({ plan, choices }));
    return () => {
      isCurrent = false;
    };
  }, [collection, sheet, choices]);

  return { plan: result?.plan, isPlanning: result?.choices !== choices, percent };
}
