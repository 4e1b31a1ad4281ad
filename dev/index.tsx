import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Suspense, use } from "react";
import { AppRoot } from "@/AppRoot";
import { createDevServices } from "./create-dev-services";
import { readDevOptions } from "./read-dev-options";

const servicesPromise = createDevServices(readDevOptions());

function DevApp() {
  return <AppRoot services={use(servicesPromise)} />;
}

registerRootComponent(function App() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
});
