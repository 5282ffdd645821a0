import { Component } from "react";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import { useFormat } from "../state/appContext";

function RecoveryScreen({ onRestart }) {
  const { t } = useFormat();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t("errors.crashTitle")}
        message={t("errors.crashMessage")}
        action={{ label: t("errors.crashAction"), variant: "primary", onPress: onRestart }}
      />
    </Screen>
  );
}

/** Shows a recovery screen when `children` fail to render. Its button mounts them again, from Home. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
