import { capitalizeText } from "../domain/text";
import { SETTINGS_KEY, WISHLIST_KEY } from "./collection";
import { INDEX_KEY, type UnreadableReason } from "./guarded-storage";

const DESCRIPTIONS_BY_KEY: Record<string, string> = {
  [SETTINGS_KEY]: "your settings",
  [WISHLIST_KEY]: "your wishlist",
  [INDEX_KEY]: "the list of your saved data",
};

/** What could not be read and what that means, in the user's words. */
export function describeUnreadableData(
  unreadableKeys: ReadonlyMap<string, UnreadableReason>,
): string {
  const descriptions = [...unreadableKeys.keys()].map(
    (key) => DESCRIPTIONS_BY_KEY[key] ?? "some of your bottles",
  );
  const subject = capitalizeText([...new Set(descriptions)].join(" and "));
  const hasNewerFormat = [...unreadableKeys.values()].includes("newer-format");
  const advice = hasNewerFormat ? " Update Dramvine to open data saved by a newer version." : "";
  return `${subject} couldn't be read. Nothing has been deleted or changed.${advice}`;
}
