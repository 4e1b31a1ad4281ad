import { DatePickerModal, en, registerTranslation } from "react-native-paper-dates";
import { parseCalendarDate, toCalendarDate } from "@/lib/domain/calendar-date";

registerTranslation("en", en);

const FIRST_SELECTABLE_YEAR = 1900;

interface CalendarPickerProps {
  label: string;
  date: string | undefined;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** Chooses today or an earlier calendar date. Visible while it is mounted. */
export function CalendarPicker({ label, date, onSelect, onDismiss }: CalendarPickerProps) {
  const now = new Date();
  return (
    <DatePickerModal
      visible
      mode="single"
      locale="en"
      label={label}
      saveLabel="Done"
      date={date === undefined ? undefined : parseCalendarDate(date)}
      validRange={{ endDate: now }}
      startYear={FIRST_SELECTABLE_YEAR}
      endYear={now.getFullYear()}
      onDismiss={onDismiss}
      onConfirm={(selection) => {
        onDismiss();
        if (selection.date) onSelect(toCalendarDate(selection.date));
      }}
    />
  );
}
