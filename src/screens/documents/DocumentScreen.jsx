import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { AppError } from "../../domain/appError";
import { useFormat, useServices } from "../../state/appContext";
import { radii, shadows, spacing } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { DocumentProgress } from "./DocumentProgress";

function PendingDocument({ query }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  if (query.isLoading && query.percent !== null) {
    return (
      <EmptyState icon="document-text-outline" title={t("sharing.preparing")}>
        <DocumentProgress percent={query.percent} />
      </EmptyState>
    );
  }
  if (query.error instanceof AppError) {
    return (
      <EmptyState
        icon="document-text-outline"
        tone="warning"
        title={t("sharing.blockedTitle")}
        message={t(query.error.messageKey, query.error.params)}
        action={{ label: t("sharing.goBack"), onPress: navigation.goBack }}
      />
    );
  }
  return <QueryState query={query} />;
}

/** Shows the document of `query`, from useDocumentQuery, above its share buttons. `children` are notices above it. */
export function DocumentScreen({ header, query, onSendToWhatsApp, onShareElsewhere, children }) {
  const styles = useStyles();
  const { t } = useFormat();
  const { DocumentView } = useServices().views;

  if (!query.data) {
    return (
      <Screen header={header}>
        <PendingDocument query={query} />
      </Screen>
    );
  }
  const footer = (
    <BottomBar style={styles.bar}>
      <Button icon="logo-whatsapp" label={t("sharing.toWhatsApp")} onPress={onSendToWhatsApp} />
      <Button icon="share-outline" label={t("sharing.elsewhere")} variant="plain" isSmall onPress={onShareElsewhere} />
    </BottomBar>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <View style={styles.content}>
        {children}
        <View style={styles.page}>
          <DocumentView html={query.data.html} accessibilityLabel={query.data.title} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { gap: spacing.xs, paddingBottom: spacing.xs },
  // Screen extends its content under the bar, where the end of a page could not be scrolled into view.
  content: { flex: 1, gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs, marginBottom: radii.sheet },
  page: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.chip,
    backgroundColor: colors.onFill,
    boxShadow: shadows.card,
  },
}));
