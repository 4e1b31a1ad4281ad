import { normalizeText } from "../domain/text";

const KEY_SEPARATOR = " ";

/** Two 32-bit multiplicative hashes, so that 50,000 rows do not collide in practice. */
function hashText(text: string): string {
  let first = 0x811c9dc5;
  let second = 0x9e3779b9;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ code, 0x85ebca6b);
    second ^= second >>> 15;
  }
  return (first >>> 0).toString(36).padStart(7, "0") + (second >>> 0).toString(36);
}

/** Keys are stored. After a change to this function or its arguments, a file imports twice. */
export function createKey(parts: (string | number | undefined)[]): string {
  return hashText(normalizeText(parts.join("|")));
}

/** The same for both date orders, so that a key does not depend on the user's answer. */
export function getDateKeyPart(date: string | undefined): string | undefined {
  return date?.split("-").sort().join("-");
}

/** Returns a function that makes repeated keys distinct: "k", "k.2", "k.3". */
export function createOccurrenceCounter(): (key: string) => string {
  const countsByKey = new Map<string, number>();
  return function numberKey(key) {
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return count === 1 ? key : `${key}.${count}`;
  };
}

/** The `importRowKey` of a record that several rows were merged into. */
export function joinRowKeys(keys: readonly string[]): string {
  return keys.join(KEY_SEPARATOR);
}

/** The keys of the rows that `record` stands for. Our own export uses the id as the key. */
export function listRowKeys(record: { id: string; importRowKey?: string }): string[] {
  return [record.id, ...(record.importRowKey?.split(KEY_SEPARATOR) ?? [])];
}
