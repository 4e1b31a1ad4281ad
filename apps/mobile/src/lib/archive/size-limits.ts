/** Below the 4 GiB and 65,535 entries of a ZIP without ZIP64, with room for headers and records. */
const MAX_TOTAL_BYTES = 4_000_000_000;
const MAX_ENTRY_COUNT = 60_300;
/** An entry is held in memory whole. */
export const MAX_ENTRY_BYTES = 20_000_000;
/** A restore holds every record in memory, as the collection does. */
const MAX_JSON_BYTES = 100_000_000;

/** Totals the expanded sizes. The writer and the reader share it, so that what is written can be read. */
export class SizeCounter {
  private entryCount = 0;
  private totalByteCount = 0;
  private jsonByteCount = 0;

  /** Returns a description of the limit that the entry exceeds, if any. */
  addEntry(name: string, byteCount: number): string | undefined {
    this.entryCount += 1;
    this.totalByteCount += byteCount;
    if (name.endsWith(".json")) this.jsonByteCount += byteCount;
    const exceededLimit = [
      { label: `byteCount of "${name}"`, value: byteCount, maximum: MAX_ENTRY_BYTES },
      { label: "entryCount", value: this.entryCount, maximum: MAX_ENTRY_COUNT },
      { label: "totalByteCount", value: this.totalByteCount, maximum: MAX_TOTAL_BYTES },
      { label: "jsonByteCount", value: this.jsonByteCount, maximum: MAX_JSON_BYTES },
    ].find(({ value, maximum }) => value > maximum);
    if (!exceededLimit) return undefined;
    const { label, value, maximum } = exceededLimit;
    return `${label} must be at most ${maximum}, received ${value}`;
  }
}
