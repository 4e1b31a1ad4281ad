import { useState } from "react";
import { formatInteger } from "@/lib/domain/text";
import { IMPORT_FIELD_LABELS } from "@/lib/import/import-fields";
import type { SheetColumn } from "@/lib/import/import-types";
import { ChoiceRow } from "../ChoiceRow";
import { Icon } from "../Icon";
import { Row, RowGroup } from "../RowGroup";
import type { ChoiceEditorProps } from "./ImportQuestions";

const MAX_EXAMPLE_LENGTH = 40;

const FIELD_OPTIONS = [
  { value: undefined, label: "Not imported" },
  ...Object.entries(IMPORT_FIELD_LABELS).map(([value, label]) => ({ value, label })),
];

export function ImportColumns({ plan, choices, onChange }: ChoiceEditorProps) {
  const [isExpanded, setExpanded] = useState(false);
  const usedCount = plan.columns.filter((column) => column.field).length;

  function assignField(columnIndex: number, field: SheetColumn["field"]) {
    onChange({
      ...choices,
      fieldsByColumnIndex: { ...choices.fieldsByColumnIndex, [columnIndex]: field },
    });
  }

  return (
    <RowGroup>
      <Row
        icon="table-column"
        label="Columns"
        value={`${formatInteger(usedCount)} of ${formatInteger(plan.columns.length)} used`}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded &&
        plan.columns.map(({ header, exampleValue, field }, columnIndex) => (
          <ChoiceRow
            key={columnIndex}
            label={header || `Column ${columnIndex + 1}`}
            description={exampleValue.slice(0, MAX_EXAMPLE_LENGTH) || undefined}
            placeholder="Used"
            options={FIELD_OPTIONS}
            value={field}
            onChange={(chosenField) => assignField(columnIndex, chosenField)}
          />
        ))}
    </RowGroup>
  );
}
