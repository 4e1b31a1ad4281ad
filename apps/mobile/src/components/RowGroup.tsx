import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { spacing } from "@/lib/theme/metrics";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { SectionLabel } from "./SectionLabel";
import { Touchable, type TouchableProps } from "./Touchable";
import { useStackedLayout } from "./use-stacked-layout";

/** A card of rows with dividers between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface RowProps extends Pick<TouchableProps, "role" | "aria-checked" | "disabled"> {
  icon?: IconName;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function Row({
  icon,
  label,
  description,
  value,
  isDestructive,
  trailing,
  ...props
}: RowProps) {
  const isStacked = useStackedLayout();
  return (
    <Touchable
      role="button"
      aria-label={value ? `${label}: ${value}` : label}
      accessibilityHint={description}
      {...props}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={isDestructive ? "error" : "onSurfaceVariant"} />}
      <View style={styles.text}>
        <AppText variant="bodyLarge" color={isDestructive ? "error" : "onSurface"}>
          {label}
        </AppText>
        {isStacked && value && (
          <AppText variant="bodyLarge" color="onSurfaceVariant">
            {value}
          </AppText>
        )}
        {description && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {!isStacked && value && (
        <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (!isDestructive && <Icon name="chevron-right" />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { gap: 0, paddingVertical: 0 },
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: "50%", marginRight: -spacing.sm, textAlign: "right" },
});
