import { AlertModal } from "../../components/modals/AlertModal";
import { useFormat } from "../../state/appContext";

/** Explains why the camera is needed. Closes with "gallery", "settings" or undefined. */
export function CameraDeniedModal({ onClose }) {
  const { t } = useFormat();
  return (
    <AlertModal
      icon="camera-outline"
      tone="warning"
      title={t("photos.cameraDeniedTitle")}
      message={t("photos.cameraDeniedMessage")}
      buttons={[
        { label: t("photos.chooseFromGallery"), value: "gallery", icon: "images-outline" },
        { label: t("common.openSettings"), value: "settings", icon: "settings-outline", variant: "secondary" },
        { label: t("common.notNow"), variant: "plain" },
      ]}
      onClose={onClose}
    />
  );
}
