import { recognizeText, type TextLine } from "expo-mlkit-ocr";
import type { LabelLine } from "../label/label-types";
import type { LabelReader } from "../services";

/** On Android `boundingBox` is `{}` when ML Kit has none, although its type says otherwise. */
function toLabelLine({ text, boundingBox }: TextLine): LabelLine {
  return Number.isFinite(boundingBox.height) ? { text, boundingBox } : { text };
}

/** Apple Vision on iOS and ML Kit on Android. Both run on the phone. */
export const deviceLabelReader: LabelReader = {
  async read(imageUri) {
    const { text, blocks } = await recognizeText(imageUri);
    return { rawText: text, lines: blocks.flatMap((block) => block.lines).map(toLabelLine) };
  },
};
