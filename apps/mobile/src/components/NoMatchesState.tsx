import { AppButton } from "./AppButton";
import { IconTile } from "./IconTile";
import { InlineMessageState } from "./MessageState";

interface NoMatchesStateProps {
  message: string;
  clearLabel: string;
  onClear: () => void;
}

export function NoMatchesState({ message, clearLabel, onClear }: NoMatchesStateProps) {
  return (
    <InlineMessageState
      illustration={<IconTile name="magnify" isLarge />}
      title="No matches"
      message={message}
    >
      <AppButton mode="tonal" label={clearLabel} onPress={onClear} />
    </InlineMessageState>
  );
}
