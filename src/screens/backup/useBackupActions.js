import { useShowModal } from "../../components/modals/ModalProvider";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";

/**
 * Returns `{ exportBackup(), exportRawData(directory), restoreBackup() }`, each with its dialogs.
 * The flows are required on first use, so that the ZIP code is not evaluated at start.
 */
export function useBackupActions() {
  const app = useApp();
  const showModal = useShowModal();
  const [exportBackup] = useAction(() => require("./exportFlow").runExportFlow(app, showModal));
  const [exportRawData] = useAction((directory) => require("./exportFlow").runRawExportFlow(app, showModal, directory));
  const [restoreBackup] = useAction(() => require("./restoreFlow").runRestoreFlow(app, showModal));
  return { exportBackup, exportRawData, restoreBackup };
}
