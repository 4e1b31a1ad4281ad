import { Platform } from "react-native";
import { hasDevOption, parseDevOptions, type DevOptions } from "./dev-options";

const SESSION_STORAGE_KEY = "dramvine-dev-options";

/** The router drops the query on navigation, so the tab keeps the last query that had an option. */
function readBrowserQuery(): string {
  if (hasDevOption(location.search)) sessionStorage.setItem(SESSION_STORAGE_KEY, location.search);
  return sessionStorage.getItem(SESSION_STORAGE_KEY) ?? "";
}

export function readDevOptions(): DevOptions {
  return parseDevOptions(
    Platform.OS === "web" ? readBrowserQuery() : (process.env.EXPO_PUBLIC_DEV_OPTIONS ?? ""),
  );
}
