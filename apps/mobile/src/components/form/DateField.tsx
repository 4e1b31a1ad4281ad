import { useState } from "react";
import { formatDate } from "@/lib/domain/calendar-date";
import { CalendarPicker } from "../CalendarPicker";
import { FieldFrame } from "./FieldFrame";
import { PickerButton } from "./PickerButton";
import { useFieldState } from "./use-field-state";

/** An optional calendar date. */
export function DateField({ label }: { label: string }) {
  const { field, value } = useFieldState<string | undefined>();
  const [isPickerOpen, setPickerOpen] = useState(false);
  return (
    <FieldFrame>
      <PickerButton
        label={label}
        value={value && formatDate(value)}
        icon="calendar-blank-outline"
        onPress={() => setPickerOpen(true)}
        onClear={() => field.handleChange(undefined)}
      />
      {isPickerOpen && (
        <CalendarPicker
          label={label}
          date={value}
          onSelect={field.handleChange}
          onDismiss={() => setPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
