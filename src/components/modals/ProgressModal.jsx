import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { Button } from "../Button";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";
import { AlertModal } from "./AlertModal";
import { useBackButton } from "./useBackButton";

// A task that finishes sooner would only make the dialog flicker. The modal's layer blocks taps from the start.
const VISIBILITY_DELAY_MS = 250;

// Only the Cancel button aborts the task, so that an accidental tap on the scrim does not.
function ignoreDismissal() {}

function PercentProgress({ label, percent }) {
  const { formatPercent } = useFormat();
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} progress={(percent ?? 0) / 100} />
      <Text variant="secondary" isFigure isCentered>
        {formatPercent(percent ?? 0)}
      </Text>
    </View>
  );
}

function ProgressModal({ ProgressView = PercentProgress, progressStore, completion, onCancel, onClose, ...content }) {
  const { t } = useFormat();
  const percent = useStore(progressStore, (state) => state.percent);
  const [isVisible, setIsVisible] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);

  // Until the dialog shows, the back button would leave the screen with the task still running.
  useBackButton(ignoreDismissal);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), VISIBILITY_DELAY_MS);
    completion.then(() => onClose());
    return () => clearTimeout(timer);
  }, [completion, onClose]);

  function cancelTask() {
    setIsCancelling(true);
    onCancel();
  }

  if (!isVisible) return null;
  return (
    <AlertModal {...content} onClose={ignoreDismissal}>
      <ProgressView label={content.title} percent={percent} />
      <Button
        label={isCancelling ? t("progress.cancelling") : t("common.cancel")}
        variant="plain"
        isDisabled={isCancelling}
        onPress={cancelTask}
      />
    </AlertModal>
  );
}

/**
 * Runs `task({ signal, onProgress(percent) })` behind a dialog with a Cancel button, and settles as the task does.
 * A cancelled task resolves to null once it has stopped, so that it cannot overlap the next one.
 *
 * @param content `{ icon, title, message, ProgressView }`; ProgressView gets `percent`, null before the first report
 */
export async function runWithProgress(showModal, content, task) {
  const controller = new AbortController();
  const progressStore = createStore(() => ({ percent: null }));
  const result = task({ signal: controller.signal, onProgress: (percent) => progressStore.setState({ percent }) });
  const completion = result.catch(() => {});
  await showModal(ProgressModal, { ...content, progressStore, completion, onCancel: () => controller.abort() });
  return controller.signal.aborted ? null : result;
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
