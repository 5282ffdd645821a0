import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";
import { Button } from "../../components/Button";
import { AlertModal } from "../../components/modals/AlertModal";
import { ProgressBar } from "../../components/ProgressBar";
import { Text } from "../../components/Text";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";

// A stray tap outside the dialog must not end minutes of work, so only the Cancel button stops it.
function ignoreDismissal() {}

function ProgressModal({ icon, title, progressStore, completion, onCancel, onClose }) {
  const { t, formatPercent } = useFormat();
  const percent = useStore(progressStore, (state) => state.percent);
  const [isCancelling, setIsCancelling] = useState(false);

  useEffect(() => {
    completion.then(() => onClose());
  }, [completion, onClose]);

  function cancelTask() {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <AlertModal icon={icon} title={title} message={t("backup.progressHint")} onClose={ignoreDismissal}>
      <View style={styles.progress}>
        <ProgressBar label={title} progress={percent / 100} />
        <Text variant="secondary" isFigure isCentered>
          {isCancelling ? t("backup.cancelling") : formatPercent(percent)}
        </Text>
      </View>
      <Button label={t("common.cancel")} variant="plain" isDisabled={isCancelling} onPress={cancelTask} />
    </AlertModal>
  );
}

/**
 * Runs `task({ signal, onProgress })` behind a dialog with `content`, `{ icon, title }`, and a Cancel button.
 * Resolves to the task's result, or to null if it was cancelled.
 */
export async function runWithProgress(showModal, content, task) {
  const controller = new AbortController();
  const progressStore = createStore(() => ({ percent: 0 }));
  const result = task({ signal: controller.signal, onProgress: (percent) => progressStore.setState({ percent }) });
  const completion = result.catch(() => {});
  await showModal(ProgressModal, { ...content, progressStore, completion, onCancel: () => controller.abort() });
  return controller.signal.aborted ? null : result;
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
