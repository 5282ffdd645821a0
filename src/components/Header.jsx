import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useFormat } from "../state/appContext";
import { spacing } from "../theme/tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** A back button, a title over a subtitle, and `children` at the end. */
export function Header({ title, subtitle, children }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  // A title over a subtitle has one line, which on the smallest phones must still hold a quote number.
  const maxFontScale = subtitle && width < 360 ? 1.15 : 1.3;
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Text variant="heading" role="heading" numberOfLines={subtitle ? 1 : 2} maxFontSizeMultiplier={maxFontScale}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
