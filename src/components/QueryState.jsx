import { ActivityIndicator, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useFormat } from "../state/appContext";
import { useColors } from "../theme/useTheme";
import { EmptyState } from "./EmptyState";

// Most reads finish within a frame, and a spinner that showed at once would only flicker.
const DELAYED_FADE = FadeIn.delay(200);

export function LoadingState() {
  const { t } = useFormat();
  const colors = useColors();
  return (
    <Animated.View entering={DELAYED_FADE} style={styles.loading}>
      <ActivityIndicator size="large" aria-label={t("common.loading")} color={colors.accent} />
    </Animated.View>
  );
}

/** What to show for a `query` that has no data: loading, its error with a retry, or a record that no longer exists. */
export function QueryState({ query, isCompact }) {
  const { t } = useFormat();
  if (query.isLoading) return <LoadingState />;
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t("errors.loadTitle")}
        message={t("errors.unexpectedHint")}
        action={{ label: t("common.retry"), onPress: query.reload }}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon="trash-outline"
      tone="neutral"
      title={t("errors.missingTitle")}
      message={t("errors.missingMessage")}
      isCompact={isCompact}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, minHeight: 120, alignItems: "center", justifyContent: "center" },
});
