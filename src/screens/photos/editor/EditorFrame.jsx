import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { useFormat } from "../../../state/appContext";
import { photoColors } from "../../../theme/photoColors";
import { spacing } from "../../../theme/tokens";

export function HeaderButton(props) {
  return <IconButton color="onFill" isPlain style={styles.headerButton} {...props} />;
}

/** The editor's black screen in both themes: a close button, `title` and `actions` above `children`. */
export function EditorFrame({ title, actions, children }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, padding]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <HeaderButton icon="close" label={t("common.close")} onPress={navigation.goBack} />
        <View style={styles.title}>
          {Boolean(title) && (
            <Text variant="heading" role="heading" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, backgroundColor: photoColors.backdrop },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  headerButton: { backgroundColor: photoColors.control },
});
