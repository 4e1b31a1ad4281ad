import { DEFAULT_FILL_PERCENT, type Bottle } from "@/lib/domain/bottle";
import type { BottleType } from "@/lib/domain/bottle-types";
import artwork from "./bottle-shapes.json";

export const VIEW_BOX = { width: 60, height: 180 };
export const BASE_Y = artwork.baseY;

type BottleShape = typeof artwork.shapes.bordeaux;

const SHAPES_BY_NAME: Record<string, BottleShape> = artwork.shapes;

export function getBottleArtwork(type: BottleType) {
  const { shape: shapeName, liquidColor, capsuleColor } = artwork.types[type];
  const shape = SHAPES_BY_NAME[shapeName];
  if (!shape) throw new Error(`shape of type "${type}" must be defined, received "${shapeName}"`);
  return { shape, liquidColor, capsuleColor };
}

/** How much of the glass above the label a full open bottle fills. The rest tells it from a sealed one. */
const OPEN_FILL_RATIO = 0.85;

/** The y coordinate of the liquid's surface. An open bottle's levels are spread over the glass above the label. */
export function getLiquidTopY(
  shape: BottleShape,
  {
    status = "sealed",
    fillPercent = DEFAULT_FILL_PERCENT,
  }: Partial<Pick<Bottle, "status" | "fillPercent">>,
): number {
  if (status === "empty") return BASE_Y;
  if (status === "sealed") return shape.liquidTopY;
  return shape.label.y - (shape.label.y - shape.liquidTopY) * OPEN_FILL_RATIO * (fillPercent / 100);
}
