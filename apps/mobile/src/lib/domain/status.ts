import type { Bottle } from "./bottle";
import type { BottleStatus } from "./bottle-types";

type Holding = Pick<Bottle, "status" | "quantity">;

/** The fields that a status change can modify. */
export type StatusFields = Holding & Pick<Bottle, "fillPercent" | "openedDate" | "finishedDates">;

/** Has every key, so that spreading the result over a bottle also clears fields. */
export function pickStatusFields({
  status,
  quantity,
  fillPercent,
  openedDate,
  finishedDates,
}: StatusFields): StatusFields {
  return { status, quantity, fillPercent, openedDate, finishedDates };
}

/** The physical bottles of a record in `status`. An open record is one open bottle, and the rest sealed. */
export function countInStatus(bottle: Holding, status: BottleStatus): number {
  if (bottle.status !== "open") return bottle.status === status ? bottle.quantity : 0;
  if (status === "sealed") return bottle.quantity - 1;
  return status === "open" ? 1 : 0;
}

export function countOnHand(bottle: Holding): number {
  return bottle.status === "empty" ? 0 : bottle.quantity;
}

/** The bottles of the recorded purchase, finished ones included. An earlier finish belongs to an earlier purchase. */
export function countPurchased(bottle: StatusFields & Pick<Bottle, "purchaseDate">): number {
  const { finishedDates = [], purchaseDate = "" } = bottle;
  const finishedCount = finishedDates.filter((date) => date >= purchaseDate).length;
  return bottle.status === "empty"
    ? Math.max(bottle.quantity, finishedCount)
    : bottle.quantity + finishedCount;
}

function getFinishedDates(
  before: StatusFields,
  after: Holding,
  today: string,
): string[] | undefined {
  const dates = before.finishedDates ?? [];
  if (before.status !== "empty" && after.status === "empty")
    return [...dates, ...Array<string>(after.quantity).fill(today)];
  // Reopening an empty bottle, or resealing it on the same day, corrects a mistake. Resealing it later is a restock.
  const isCorrection =
    before.status === "empty" &&
    after.status !== "empty" &&
    (after.status === "open" || dates.at(-1) === today);
  const remainingDates = isCorrection ? dates.slice(0, -before.quantity) : dates;
  return remainingDates.length > 0 ? remainingDates : undefined;
}

/** The fields for exactly the status and quantity in `after`, as the form stores them. */
export function setStatusFields(
  before: StatusFields,
  after: Holding & Pick<Bottle, "openedDate">,
  today: string,
): StatusFields {
  const isOpen = after.status === "open";
  return {
    status: after.status,
    quantity: after.quantity,
    fillPercent: isOpen ? before.fillPercent : undefined,
    openedDate: isOpen ? after.openedDate : undefined,
    finishedDates: getFinishedDates(before, after, today),
  };
}

/** Applies the quantity rule: "empty" finishes one bottle and leaves the others sealed. `date` is when it happened. */
export function applyStatus(
  bottle: StatusFields,
  status: BottleStatus,
  date: string,
): StatusFields {
  if (status === "empty" && countOnHand(bottle) > 1) {
    return pickStatusFields({
      status: "sealed",
      quantity: bottle.quantity - 1,
      finishedDates: [...(bottle.finishedDates ?? []), date],
    });
  }
  return setStatusFields(
    bottle,
    { status, quantity: bottle.quantity, openedDate: bottle.openedDate ?? date },
    date,
  );
}
