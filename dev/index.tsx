import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Suspense, use } from "react";
import { Platform } from "react-native";
import { AppRoot } from "@/AppRoot";
import { createDevServices } from "./create-dev-services";
import { emulateFontScale } from "./fakes/browser-font-scale";
import { readDevOptions } from "./read-dev-options";

const options = readDevOptions();
if (Platform.OS === "web" && options.fontScale !== 1) emulateFontScale(options.fontScale);
const servicesPromise = createDevServices(options);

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
