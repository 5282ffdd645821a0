import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ProgressBar } from "../../components/ProgressBar";
import { Text } from "../../components/Text";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { useColors } from "../../theme/useTheme";

/** `percent` is that of the photos, or null. The print engine reports no progress, so it gets a spinner. */
export function DocumentProgress({ percent }) {
  const { t } = useFormat();
  const colors = useColors();
  if (percent === null || percent === 100) {
    return <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} style={styles.container} />;
  }
  return (
    <View style={styles.container}>
      <ProgressBar label={t("sharing.addingPhotos")} progress={percent / 100} />
      <Text variant="secondary" isCentered>
        {t("sharing.addingPhotos")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "center", width: "100%", maxWidth: 260, minHeight: 34, gap: spacing.sm },
});
