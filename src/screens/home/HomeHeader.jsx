import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { useFormat, useSettings } from "../../state/appContext";
import { spacing } from "../../theme/tokens";

export function HomeHeader() {
  const { t } = useFormat();
  const navigation = useNavigation();
  const companyName = useSettings((settings) => settings.companyName);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {companyName !== "" && (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {companyName}
          </Text>
        )}
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {t("quotes.title")}
        </Text>
      </View>
      <IconButton
        icon="stats-chart-outline"
        label={t("results.title")}
        onPress={() => navigation.navigate("Results")}
      />
      <IconButton
        icon="search-outline"
        label={t("home.search")}
        onPress={() => navigation.navigate("Quotes", { shouldFocusSearch: true })}
      />
      <IconButton icon="settings-outline" label={t("settings.title")} onPress={() => navigation.navigate("Settings")} />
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
  titles: { flex: 1 },
});
