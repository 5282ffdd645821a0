import { View } from "react-native";
import { spacing } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { createStyleHook } from "../theme/useTheme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** An icon tile, a title and a subtitle. With `isSelected` it is a radio button; `isVertical` centres it as a tile. */
export function OptionCard({ icon, tone, title, subtitle, isSelected, isVertical, onPress, style }) {
  const styles = useStyles();
  const { isTextOnly } = useLayout();
  const radioProps = isSelected === undefined ? {} : { role: "radio", "aria-checked": isSelected };
  return (
    <Card
      aria-label={title}
      onPress={onPress}
      style={[isVertical ? styles.vertical : styles.horizontal, isSelected && styles.selected, style]}
      {...radioProps}
    >
      {/* A title alone is short enough to leave room for the icon. */}
      {(!isTextOnly || !subtitle) && <IconTile icon={icon} tone={tone} />}
      <View style={!isVertical && styles.text}>
        <Text variant={isVertical ? "label" : "row"} isCentered={isVertical}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" isCentered={isVertical}>
            {subtitle}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="checkmark-circle" size={22} color="accent" style={isVertical && styles.cornerMark} />}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  horizontal: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  vertical: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  selected: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
  text: { flex: 1 },
  cornerMark: { position: "absolute", top: spacing.sm, right: spacing.sm },
}));
