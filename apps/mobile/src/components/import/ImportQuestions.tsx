import { BOTTLE_TYPES, TYPES_BY_KIND, type BottleType } from "@/lib/domain/bottle-types";
import { formatCount } from "@/lib/domain/text";
import type { DateOrder, ImportChoices, ImportPlan } from "@/lib/import/import-types";
import { toOptions } from "../bottle/bottle-options";
import { ChoiceRow } from "../ChoiceRow";
import { RowGroup } from "../RowGroup";

export interface ChoiceEditorProps {
  plan: ImportPlan;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

const DATE_ORDER_OPTIONS = [
  { value: "day-first", label: "Day first", description: "03/04 is 3 April" },
  { value: "month-first", label: "Month first", description: "03/04 is March 4" },
] as const;

export function ImportQuestions({ plan, choices, onChange }: ChoiceEditorProps) {
  if (plan.typeQuestions.length === 0 && !plan.ambiguousDateExample) return null;
  return (
    <RowGroup title="Your answers">
      {plan.ambiguousDateExample && (
        <ChoiceRow<DateOrder | undefined>
          label="Date order"
          description={`Such as ${plan.ambiguousDateExample}`}
          placeholder="Choose"
          options={DATE_ORDER_OPTIONS}
          value={choices.dateOrder}
          onChange={(dateOrder) => onChange({ ...choices, dateOrder })}
        />
      )}
      {plan.typeQuestions.map(({ key, label, kind, rowCount, exampleTitles }) => (
        <ChoiceRow<BottleType | "skip" | undefined>
          key={key}
          label={label}
          description={`${formatCount(rowCount, "row")}, such as ${exampleTitles[0]}`}
          placeholder="Choose"
          options={[
            ...toOptions<BottleType>(kind ? TYPES_BY_KIND[kind] : BOTTLE_TYPES),
            { value: "skip", label: "Leave out" },
          ]}
          value={choices.typesByQuestionKey?.[key]}
          onChange={(answer) =>
            answer &&
            onChange({
              ...choices,
              typesByQuestionKey: { ...choices.typesByQuestionKey, [key]: answer },
            })
          }
        />
      ))}
    </RowGroup>
  );
}
