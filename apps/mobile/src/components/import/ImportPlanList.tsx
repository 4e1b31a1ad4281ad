import { StyleSheet, View } from "react-native";
import { formatCount, joinDefined } from "@/lib/domain/text";
import type { ImportPlan, RowReport } from "@/lib/import/import-types";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { CardList } from "../CardList";
import { Notice } from "../Notice";
import { SectionLabel } from "../SectionLabel";
import { ImportColumns } from "./ImportColumns";
import { ImportCounts } from "./ImportCounts";
import { ImportQuestions, type ChoiceEditorProps } from "./ImportQuestions";
import { ImportSamples } from "./ImportSamples";

/** A section heading, or what happened to one row of the file. */
type ReportRow = string | RowReport;

function listReportRows({ unresolvedRows, adjustedRows, skippedRows }: ImportPlan): ReportRow[] {
  const sections = {
    "waiting for your answer": unresolvedRows,
    adjusted: adjustedRows,
    skipped: skippedRows,
  };
  return Object.entries(sections).flatMap(([outcome, reports]) => {
    const rowCount = new Set(reports.map((report) => report.rowNumber)).size;
    return rowCount === 0 ? [] : [`${formatCount(rowCount, "row")} ${outcome}`, ...reports];
  });
}

function renderReportRow({ item }: { item: ReportRow }) {
  if (typeof item === "string") return <SectionLabel style={styles.heading}>{item}</SectionLabel>;
  return (
    <Card style={styles.report}>
      <AppText variant="labelMedium" numberOfLines={2}>
        {joinDefined([`Row ${item.rowNumber}`, item.title])}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {item.reason}
      </AppText>
    </Card>
  );
}

export function ImportPlanList({
  fileName,
  ...editorProps
}: ChoiceEditorProps & { fileName: string }) {
  const { plan } = editorProps;
  return (
    <CardList
      data={listReportRows(plan)}
      renderItem={renderReportRow}
      ListHeaderComponent={
        <View style={styles.header}>
          <ImportCounts plan={plan} fileName={fileName} />
          {plan.notices.map((message) => (
            <Notice key={message} tone="info" message={message} />
          ))}
          <ImportQuestions {...editorProps} />
          <ImportSamples plan={plan} />
          <ImportColumns {...editorProps} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
  report: { gap: 2, paddingVertical: 10, marginBottom: spacing.sm },
});
