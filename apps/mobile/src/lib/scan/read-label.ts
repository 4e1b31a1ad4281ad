import { getToday, getYear } from "../domain/calendar-date";
import type { ScanSuggestion } from "../label/label-types";
import { parseLabel } from "../label/parse-label";
import { logHandledError } from "../log";
import type { LabelReader, NetworkMonitor } from "../services";

export const LABEL_TIMEOUT_MS = 15_000;
export const LABEL_FAILURE_MESSAGE = "Couldn't read label — fill in details";

/** A native read cannot be aborted, so a result that arrives after the timeout is discarded. */
function readWithTimeout(reader: LabelReader, imageUri: string): ReturnType<LabelReader["read"]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`reading "${imageUri}" exceeded ${LABEL_TIMEOUT_MS} ms`)),
      LABEL_TIMEOUT_MS,
    );
    void reader
      .read(imageUri)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Undefined when the reader fails, times out, or finds nothing to suggest. */
export async function readLabel(
  reader: LabelReader,
  imageUri: string,
  knownProducers: string[],
): Promise<ScanSuggestion | undefined> {
  try {
    const labelText = await readWithTimeout(reader, imageUri);
    const suggestion = parseLabel(labelText, { currentYear: getYear(getToday()), knownProducers });
    const hasField = Object.entries(suggestion).some(
      ([name, value]) => name !== "rawText" && value !== undefined,
    );
    return hasField ? suggestion : undefined;
  } catch (error) {
    logHandledError(error);
    return undefined;
  }
}

/** The Scan screen's read. The product requires a scan made offline to go straight to the form. */
export async function scanLabel(
  { labelReader, network }: { labelReader: LabelReader; network: NetworkMonitor },
  imageUri: string,
  knownProducers: string[],
): Promise<ScanSuggestion | undefined> {
  return (await network.isOnline()) ? readLabel(labelReader, imageUri, knownProducers) : undefined;
}
