import { deletePhoto } from "../../../actions/photos";
import { useConfirmDeletion } from "../../../components/modals/useConfirm";
import { useApp } from "../../../state/appContext";
import { showToast } from "../../../state/toasts";
import { useAction } from "../../../state/useAction";

/** Returns a function that asks, deletes `photo` and then calls `onDeleted`. */
export function useDeletePhoto(photo, onDeleted) {
  const app = useApp();
  const { t } = app.format;
  const confirmDeletion = useConfirmDeletion();

  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t("photoEditor.deleteTitle"),
      message: t("photoEditor.deleteMessage"),
      confirmLabel: t("photoEditor.deletePhoto"),
    });
    if (!isConfirmed) return;
    await deletePhoto(app, photo);
    showToast(t("photoEditor.deleted"));
    onDeleted();
  });
  return confirmAndDelete;
}
