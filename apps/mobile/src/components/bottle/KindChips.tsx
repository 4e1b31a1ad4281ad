import type { BottleKind } from "@/lib/domain/bottle-types";
import { Chip } from "../Chip";
import { KIND_OPTIONS } from "./bottle-options";

interface KindChipsProps {
  kind: BottleKind | undefined;
  onChange: (kind: BottleKind | undefined) => void;
}

export function KindChips({ kind, onChange }: KindChipsProps) {
  return [{ value: undefined, label: "All" }, ...KIND_OPTIONS].map(({ value, label }) => (
    <Chip
      key={label}
      role="radio"
      label={label}
      isSelected={value === kind}
      onPress={() => onChange(value === kind ? undefined : value)}
    />
  ));
}
