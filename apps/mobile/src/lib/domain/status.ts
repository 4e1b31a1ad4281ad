import type { Bottle } from "./bottle";
import type { BottleStatus } from "./bottle-types";

/** The fields that a status change can modify. */
export type StatusFields = Pick<Bottle, "status" | "quantity">;

export function pickStatusFields({ status, quantity }: StatusFields): StatusFields {
  return { status, quantity };
}

/** The physical bottles of a record in `status`. An open record is one open bottle, and the rest sealed. */
export function countInStatus(bottle: StatusFields, status: BottleStatus): number {
  if (bottle.status !== "open") return bottle.status === status ? bottle.quantity : 0;
  if (status === "sealed") return bottle.quantity - 1;
  return status === "open" ? 1 : 0;
}

export function countOnHand(bottle: StatusFields): number {
  return bottle.status === "empty" ? 0 : bottle.quantity;
}

/** Applies the quantity rule: "empty" finishes one bottle and leaves the others sealed. */
export function applyStatus(bottle: StatusFields, status: BottleStatus): StatusFields {
  if (status === "empty" && countOnHand(bottle) > 1) {
    return { status: "sealed", quantity: bottle.quantity - 1 };
  }
  return { status, quantity: bottle.quantity };
}
