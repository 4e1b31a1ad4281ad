import type { BottleType } from "@/lib/domain/bottle-types";
import {
  getDescriptors,
  hasDescriptor,
  toggleDescriptor,
  type TastingAspect,
} from "@/lib/domain/descriptors";
import { capitalizeText } from "@/lib/domain/text";
import { Chip, ChipScroller } from "../Chip";
import { FieldFrame } from "../form/FieldFrame";
import { FieldInput } from "../form/TextField";
import { useFieldState } from "../form/use-field-state";

const QUESTIONS: Record<TastingAspect, string> = {
  nose: "How does it smell?",
  palate: "How does it taste?",
  finish: "What lingers?",
};

/** Free text, with one-tap words that suit the bottle's type. */
export function AspectField({
  aspect,
  bottleType,
}: {
  aspect: TastingAspect;
  bottleType: BottleType;
}) {
  const { field, value } = useFieldState<string>();
  const label = capitalizeText(aspect);
  return (
    <FieldFrame>
      <FieldInput
        label={value === "" ? `${label} · ${QUESTIONS[aspect]}` : label}
        aria-label={label}
        multiline
      />
      <ChipScroller>
        {getDescriptors(bottleType, aspect).map((descriptor) => (
          <Chip
            key={descriptor}
            role="checkbox"
            label={capitalizeText(descriptor)}
            accessibilityLabel={`${capitalizeText(descriptor)} ${aspect}`}
            isSelected={hasDescriptor(value, descriptor)}
            onPress={() => field.handleChange(toggleDescriptor(value, descriptor))}
          />
        ))}
      </ChipScroller>
    </FieldFrame>
  );
}
