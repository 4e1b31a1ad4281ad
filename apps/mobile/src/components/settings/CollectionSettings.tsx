import { router } from "expo-router";
import { useSettings } from "@/contexts/collection-context";
import { useToday } from "@/hooks/use-today";
import { formatRelativeDate } from "@/lib/domain/calendar-date";
import { UndoImportRow } from "../import/UndoImportRow";
import { Row, RowGroup } from "../RowGroup";

export function CollectionSettings() {
  const { lastImport, lastBackupDate } = useSettings();
  const today = useToday();
  return (
    <RowGroup title="Your collection">
      <Row
        icon="tray-arrow-down"
        label="Import a spreadsheet"
        onPress={() => router.navigate("/import")}
      />
      {lastImport && <UndoImportRow key={lastImport.id} lastImport={lastImport} />}
      <Row
        icon="tray-arrow-up"
        label="Export a spreadsheet"
        onPress={() => router.navigate("/export")}
      />
      <Row
        icon="archive-outline"
        label="Back up or restore"
        value={lastBackupDate ? formatRelativeDate(lastBackupDate, today) : "Never"}
        onPress={() => router.navigate("/backup")}
      />
    </RowGroup>
  );
}
