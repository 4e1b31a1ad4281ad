import { useState } from "react";
import { useToday } from "@/hooks/use-today";
import { formatRelativeDate } from "@/lib/domain/calendar-date";
import { CalendarPicker } from "../CalendarPicker";
import { Chip } from "../Chip";
import { FieldFrame } from "../form/FieldFrame";
import { useFieldState } from "../form/use-field-state";

export function TastingDateField() {
  const { field, value: date } = useFieldState<string>();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const dateText = formatRelativeDate(date, useToday());
  return (
    <FieldFrame>
      <Chip
        icon="calendar-blank-outline"
        label={dateText}
        accessibilityLabel={`Tasting date: ${dateText}`}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <CalendarPicker
          label="Tasting date"
          date={date}
          onSelect={field.handleChange}
          onDismiss={() => setPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
