const MIN_LENGTH_FOR_ONE_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 12;

function isWithinEditCount(left: string, right: string, editCount: number): boolean {
  if (Math.abs(left.length - right.length) > editCount) return false;
  if (left === right) return true;
  if (editCount === 0) return false;
  let index = 0;
  while (left[index] === right[index]) index += 1;
  const leftRest = left.slice(index + 1);
  const rightRest = right.slice(index + 1);
  return (
    isWithinEditCount(leftRest, rightRest, editCount - 1) ||
    isWithinEditCount(leftRest, right.slice(index), editCount - 1) ||
    isWithinEditCount(left.slice(index), rightRest, editCount - 1)
  );
}

/** Short keys allow no edit, because distinct short names often differ by one letter. */
export function getAllowedEditCount(key: string): number {
  if (key.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  return key.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

/** The first of `keys` with the fewest edits from `readKey`, up to `maxEditCount`. */
export function findClosestKey(
  readKey: string,
  keys: readonly string[],
  maxEditCount = getAllowedEditCount(readKey),
): string | undefined {
  for (let editCount = 0; editCount <= maxEditCount; editCount += 1) {
    const closestKey = keys.find((key) => isWithinEditCount(readKey, key, editCount));
    if (closestKey !== undefined) return closestKey;
  }
  return undefined;
}

/** Lowercase text without accents, in which "9O.4 PR00F" reads "90.4 proof". */
export function correctDigits(normalizedText: string): string {
  return normalizedText
    .replace(/pr[o0]{2}f/g, "proof")
    .replace(/v[o0][l1i]\b/g, "vol")
    .replace(/\ba[i1]c\b/g, "alc")
    .replace(/(\d)(o{1,2})(?=\d|%|\b|[mc]l)/g, (_, digit: string, letters: string) =>
      digit.padEnd(letters.length + 1, "0"),
    )
    .replace(/\b[il][o0](?= ?years)/g, "10")
    .replace(/\b[il](?=\d{3}\b|\d ?years)/g, "1");
}
