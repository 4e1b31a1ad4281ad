const SAVE_AS_CSV = "Save it as CSV (UTF-8), then choose that file.";
const CHOOSE_EXPORT = "Choose a CSV or TSV file exported from your cellar app or spreadsheet.";
const EXCEL_WORKBOOK = `This is an Excel workbook. ${SAVE_AS_CSV}`;
const INSPECTED_BYTE_COUNT = 4096;

const IMAGE_SIGNATURE =
  /^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp(?:hei|mif|avif)|II\*\0|MM\0\*)/;

function toByteString(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** `entryText` is the start and the end of the archive, where its entry names are. */
function describeArchive(entryText: string): string {
  if (/xl\/(?:workbook|worksheets)/.test(entryText)) return EXCEL_WORKBOOK;
  if (/opendocument\.spreadsheet|Index\/\w+\.iwa/.test(entryText)) {
    return `This is a Numbers or OpenDocument spreadsheet. ${SAVE_AS_CSV}`;
  }
  if (entryText.includes("word/document")) return `This is a Word document. ${CHOOSE_EXPORT}`;
  if (/dramvine|manifest\.json/i.test(entryText)) {
    return "This is a Dramvine backup. To bring it back, choose to restore a backup in Settings.";
  }
  return "This is a ZIP archive. Unzip it, then choose a CSV file from inside it.";
}

/** The refusal message for a binary file with a known signature. */
export function describeBinaryFile(bytes: Uint8Array): string | undefined {
  const head = toByteString(bytes.subarray(0, INSPECTED_BYTE_COUNT));
  if (/^PK(?:\x03\x04|\x05\x06)/.test(head)) {
    return describeArchive(head + toByteString(bytes.subarray(-INSPECTED_BYTE_COUNT)));
  }
  if (head.startsWith("\xd0\xcf\x11\xe0")) return EXCEL_WORKBOOK;
  if (head.startsWith("%PDF-")) return `This is a PDF, not a spreadsheet. ${CHOOSE_EXPORT}`;
  if (IMAGE_SIGNATURE.test(head)) return `This is an image, not a spreadsheet. ${CHOOSE_EXPORT}`;
  return undefined;
}

/** The refusal message for decoded text that is not delimited text. */
export function describeNonTabularText(text: string): string | undefined {
  const head = text.trimStart().slice(0, INSPECTED_BYTE_COUNT);
  if (head === "") return `This file is empty. ${CHOOSE_EXPORT}`;
  if (/^<\?xml[^]*<Workbook/.test(head)) return EXCEL_WORKBOOK;
  if (/^<(?:!|\?xml|html|head|body|table|meta|div)/i.test(head)) {
    return "This is a web page, not a spreadsheet. Sign in to the site, export again as CSV, and choose that file.";
  }
  if (/^(?:\{\s*"|\[\s*\{|\{\\rtf)|[\0-\x08]/.test(head)) {
    return `This file isn’t a spreadsheet. ${CHOOSE_EXPORT}`;
  }
  return undefined;
}
