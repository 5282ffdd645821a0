import { StyleSheet, View } from "react-native";
import { getInitials } from "../domain/initials";
import { useFormat } from "../state/appContext";
import { useColors } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A tinted square, or a disc if `isRound`, around an `icon` or `children`. */
export function IconTile({ icon, tone = "accent", size = 40, isRound, children }) {
  const { tones } = useColors();
  const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : size * 0.32 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: tones[tone].fill }]}>
      {children ?? <Icon name={icon} size={size * 0.52} tone={tone} />}
    </View>
  );
}

export function Avatar({ name, size }) {
  const { language } = useFormat();
  const initials = getInitials(name, language);
  return (
    <IconTile tone="info" size={size} icon="person-outline">
      {initials ? (
        <Text variant={size > 48 ? "heading" : "label"} tone="info" allowFontScaling={false}>
          {initials}
        </Text>
      ) : null}
    </IconTile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
