import { Switch, View } from "react-native";
import { useColors } from "../../theme/useTheme";
import { Row } from "../Row";

/** A row that toggles as a whole, so that the touch target is larger than the switch. */
export function SwitchRow({ title, subtitle, leading, value, onChange }) {
  const colors = useColors();
  return (
    <Row
      role="switch"
      aria-checked={value}
      aria-label={title}
      title={title}
      subtitle={subtitle}
      leading={leading}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={{ pointerEvents: "none" }}>
          <Switch
            value={value}
            trackColor={{ false: colors.fieldBorder, true: colors.accentFill }}
            thumbColor={colors.onFill}
            activeThumbColor={colors.onFill}
          />
        </View>
      }
    />
  );
}
