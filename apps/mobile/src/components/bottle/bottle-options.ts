import { BOTTLE_STATUSES, type BottleKind } from "@/lib/domain/bottle-types";
import { capitalizeText } from "@/lib/domain/text";
import type { Option } from "../SegmentedControl";

export function toOptions<Value extends string>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: capitalizeText(value) }));
}

export const KIND_OPTIONS: Option<BottleKind>[] = [
  { value: "wine", label: "Wine", icon: "glass-wine" },
  { value: "whiskey", label: "Whiskey", icon: "barrel-outline" },
];

export const STATUS_OPTIONS = toOptions(BOTTLE_STATUSES);
