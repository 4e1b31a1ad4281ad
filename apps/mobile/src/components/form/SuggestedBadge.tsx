import { View } from "react-native";
import { Badge } from "../Badge";

export function SuggestedBadge({ fieldLabel }: { fieldLabel: string }) {
  return (
    <View accessible role="img" aria-label={`${fieldLabel} is suggested`}>
      <Badge tone="whiskey" icon="creation" label="Suggested" />
    </View>
  );
}
