import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import useLatestCallback from "use-latest-callback";
import { useApp, useSettings } from "./appContext";
import { showErrorToast, showToast } from "./toasts";

/** At start, imports and opens a photo that was taken while Android had killed the app. */
export function usePendingPhoto() {
  const app = useApp();
  const navigation = useNavigation();
  const hasPendingTarget = useSettings((settings) => settings.pendingPhotoJobId !== null);

  const recoverPhoto = useLatestCallback(async () => {
    if (!hasPendingTarget) return;
    try {
      // Required here, so that an ordinary start evaluates no photo code.
      const params = await require("../actions/photos").recoverPendingPhoto(app);
      if (!params) return;
      showToast(app.format.t("photos.recovered"));
      navigation.navigate("PhotoEditor", params);
    } catch (error) {
      showErrorToast(error, app.format.t);
    }
  });

  useEffect(() => {
    recoverPhoto();
  }, [recoverPhoto]);
}
