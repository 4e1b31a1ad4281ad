import type { LabelText } from "@/lib/label/label-types";
import type { LabelReader } from "@/lib/services";

/** Centered lines from top to bottom, each with the height of its letters. */
function stackLines(heightsByText: Record<string, number>): LabelText {
  let y = 0;
  const lines = Object.entries(heightsByText).map(([text, height]) => {
    const width = text.length * height * 0.6;
    const boundingBox = { x: 600 - width / 2, y, width, height };
    y += height + 60;
    return { text, boundingBox };
  });
  return { rawText: Object.keys(heightsByText).join("\n"), lines };
}

const LABEL_TEXTS = {
  default: { rawText: "CASA RIBERA 2019 750 ml 50% vol" },
  wine: stackLines({
    "CASA RIBERA": 120,
    "Reserva 2019": 60,
    RIOJA: 44,
    "Vino tinto": 30,
    "75 cl 14% vol": 24,
  }),
  whiskey: stackLines({
    "PORT ARDAN": 120,
    "ISLAY SINGLE MALT SCOTCH WHISKY": 36,
    "AGED 10 YEARS": 48,
    "70 cl 46% vol": 24,
  }),
  blank: { rawText: "", lines: [] },
} satisfies Record<string, LabelText>;

export const LABEL_OUTCOMES = [
  "default",
  "wine",
  "whiskey",
  "blank",
  "timeout",
  "failure",
] as const;

export class FakeLabelReader implements LabelReader {
  constructor(
    public outcome: (typeof LABEL_OUTCOMES)[number] = "default",
    public latencyMs = 0,
  ) {}

  async read(): Promise<LabelText> {
    const { outcome } = this;
    if (outcome === "timeout") return new Promise(() => undefined);
    await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (outcome === "failure") throw new Error('outcome is "failure"');
    return LABEL_TEXTS[outcome];
  }
}
