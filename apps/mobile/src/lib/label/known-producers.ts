import { memoizeByReference } from "../domain/memoize";
import { findClosestKey, getAllowedEditCount } from "./misreadings";
import { getPhraseKey } from "./phrase-index";

/** The user's own producers are likely enough to allow an edit in a shorter name. */
const MIN_CORRECTABLE_LENGTH = 6;
const ESTATE_PREFIX = /^(?:chateau|domaine|bodegas?|weingut|tenuta|quinta|the)/;

const getProducersByKey = memoizeByReference(
  (producers: readonly string[]) => new Map(producers.map((name) => [getPhraseKey(name), name])),
);

export function getKnownProducer(text: string, producers: readonly string[]): string | undefined {
  const key = getPhraseKey(text);
  return key === "" ? undefined : getProducersByKey(producers).get(key);
}

/** The user's spelling of the producer that `text` is a reading or a misreading of. */
export function correctProducer(text: string, producers: readonly string[]): string | undefined {
  const key = getPhraseKey(text);
  // "Château Latour" and "Château Lafleur" must not count as close for sharing a prefix.
  const distinctiveKey = key.replace(ESTATE_PREFIX, "");
  if (distinctiveKey.length < MIN_CORRECTABLE_LENGTH) return getKnownProducer(text, producers);
  const producersByKey = getProducersByKey(producers);
  const editCount = Math.max(1, getAllowedEditCount(distinctiveKey));
  const closestKey = findClosestKey(key, [...producersByKey.keys()], editCount);
  return closestKey === undefined ? undefined : producersByKey.get(closestKey);
}
