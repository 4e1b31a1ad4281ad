import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { ServicesContext } from "@/contexts/services-context";
import { logHandledError } from "@/lib/log";
import type { Services } from "@/lib/services";

const routeContext = require.context("./app", true, /\.tsx$/);

// The root layout hides the splash screen once the fonts are loaded.
preventAutoHideAsync().catch(logHandledError);

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
