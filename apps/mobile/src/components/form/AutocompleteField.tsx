import { useState } from "react";
import { useCollection } from "@/contexts/collection-context";
import {
  findCompletions,
  listFieldValues,
  type AutocompleteFieldName,
  type FieldValue,
} from "@/lib/domain/autocomplete";
import { selectEntries } from "@/lib/store/selectors";
import { Chip, ChipScroller } from "../Chip";
import { FieldFrame } from "./FieldFrame";
import { FieldInput, type TextFieldProps } from "./TextField";
import { useFieldState } from "./use-field-state";

interface AutocompleteFieldProps extends Pick<TextFieldProps, "label" | "placeholder"> {
  source: AutocompleteFieldName;
}

/** A text field that offers the values already used in the collection. */
export function AutocompleteField({ source, ...props }: AutocompleteFieldProps) {
  const collection = useCollection();
  const { field, value } = useFieldState<string>();
  const [knownValues, setKnownValues] = useState<FieldValue[]>([]);
  const completions = findCompletions(knownValues, value);

  function chooseCompletion(completion: string) {
    field.handleChange(completion);
    setKnownValues([]);
  }

  // The completions stay after the field loses focus, so that the form does not move under a tap.
  return (
    <FieldFrame>
      <FieldInput
        {...props}
        autoCapitalize="words"
        autoCorrect={false}
        onFocus={() =>
          setKnownValues(listFieldValues(selectEntries(collection.getState()), source))
        }
      />
      {completions.length > 0 && (
        <ChipScroller>
          {completions.map((completion) => (
            <Chip
              key={completion}
              icon="history"
              label={completion}
              accessibilityLabel={`Use ${completion}`}
              onPress={() => chooseCompletion(completion)}
            />
          ))}
        </ChipScroller>
      )}
    </FieldFrame>
  );
}
