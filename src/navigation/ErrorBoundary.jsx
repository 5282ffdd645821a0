import { Component } from "react";
import { BottomBar } from "../components/BottomBar";
import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import { useFormat } from "../state/appContext";

function RecoveryScreen({ onRestart }) {
  const { t } = useFormat();
  const footer = (
    <BottomBar>
      <Button label={t("errors.crashAction")} icon="refresh" onPress={onRestart} />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t("errors.crashTitle")}
        message={t("errors.crashMessage")}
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
