import { router } from "expo-router";
import { OptionSheet, type SheetOption } from "../OptionSheet";

const OPTIONS: SheetOption[] = [
  {
    icon: "camera-outline",
    label: "Scan label",
    description: "We fill in what we can read",
    onPress: () => router.navigate("/scan"),
  },
  {
    icon: "pencil-outline",
    label: "Enter manually",
    description: "Only the producer and type are needed",
    onPress: () => router.navigate("/bottles/new"),
  },
];

export function AddBottleSheet({ onDismiss }: { onDismiss: () => void }) {
  return <OptionSheet title="Add a bottle" options={OPTIONS} onDismiss={onDismiss} />;
}
