import { useState } from "react";
import { ActivityIndicator } from "react-native-paper";
import { IconTile } from "@/components/IconTile";
import { InlineMessageState } from "@/components/MessageState";
import { Row, RowGroup } from "@/components/RowGroup";
import { ScreenScroll } from "@/components/ScreenScroll";
import { StackScreen } from "@/components/StackScreen";
import { UnreadableDataNotice } from "@/components/UnreadableDataNotice";
import { useEntries, useWishlist } from "@/contexts/collection-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { getToday } from "@/lib/domain/calendar-date";
import { capitalizeText, formatCount } from "@/lib/domain/text";
import { exportCsv } from "@/lib/export/export-csv";
import { logHandledError } from "@/lib/log";

const TABLES = [
  { name: "bottles", icon: "bottle-wine-outline" },
  { name: "tastings", icon: "glass-tulip" },
  { name: "wishlist", icon: "bookmark-outline" },
] as const;

type TableName = (typeof TABLES)[number]["name"];

export default function ExportScreen() {
  const { documents, shareSheet } = useServices();
  const entries = useEntries();
  const wishlist = useWishlist();
  const showToast = useShowToast();
  const [exportingTable, setExportingTable] = useState<TableName>();
  const rowCounts = {
    bottles: entries.length,
    tastings: entries.reduce((count, { tastings }) => count + tastings.length, 0),
    wishlist: wishlist.length,
  };

  async function shareTable(table: TableName) {
    const csv = await exportCsv(table, { entries, wishlist });
    const file = await documents.createOutputFile(`dramvine-${table}-${getToday()}.csv`);
    await file.write(new TextEncoder().encode(csv));
    await shareSheet.shareFile(await file.close(), "text/csv");
  }

  function exportTable(table: TableName) {
    if (rowCounts[table] === 0) return showToast({ message: "Nothing to export yet" });
    setExportingTable(table);
    shareTable(table)
      .catch((error: unknown) => {
        logHandledError(error);
        showToast({ message: "Couldn't export. Check that your phone has free space." });
      })
      .finally(() => setExportingTable(undefined));
  }

  return (
    <StackScreen title="Export a spreadsheet">
      <ScreenScroll>
        <UnreadableDataNotice />
        <InlineMessageState
          illustration={<IconTile name="tray-arrow-up" isLarge />}
          title="Your data is yours"
          message="Each list becomes a CSV file for Excel, Numbers or Sheets. To keep photos too, make a backup."
        />
        <RowGroup>
          {TABLES.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              label={capitalizeText(name)}
              value={formatCount(rowCounts[name], "row")}
              disabled={exportingTable !== undefined}
              trailing={
                exportingTable === name ? (
                  <ActivityIndicator size={22} aria-label="Exporting" />
                ) : undefined
              }
              onPress={() => exportTable(name)}
            />
          ))}
        </RowGroup>
      </ScreenScroll>
    </StackScreen>
  );
}
