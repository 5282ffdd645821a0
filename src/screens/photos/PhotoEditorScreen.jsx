import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Header } from "../../components/Header";
import { LoadingState } from "../../components/QueryState";
import { PendingScreen, Screen } from "../../components/Screen";
import { getJobTitle } from "../../i18n/jobText";
import { getMeasurementTitle } from "../../i18n/measurementText";
import { useFormat } from "../../state/appContext";
import { ColorSchemeContext } from "../../theme/useTheme";
import { EditorFrame } from "./editor/EditorFrame";
import { PhotoEditor } from "./editor/PhotoEditor";
import { useDeletePhoto } from "./editor/useDeletePhoto";
import { usePhotoResources } from "./editor/usePhotoResources";

// On iOS the swipe that goes back would take over a drag on the photo.
const SCREEN_OPTIONS = { gestureEnabled: false };

function UnavailablePhoto({ title, photo, error }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const deletePhoto = useDeletePhoto(photo, navigation.goBack);
  const isMissing = error.messageKey === "photoErrors.missing";
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState
        icon="image-outline"
        tone="warning"
        title={isMissing ? t("photoEditor.missingTitle") : t("photoEditor.damagedTitle")}
        message={t("photoEditor.unavailableMessage")}
        action={{ label: t("photoEditor.deletePhoto"), icon: "trash-outline", onPress: deletePhoto }}
      />
    </Screen>
  );
}

function PhotoEditorContent({ photoId, measurementId }) {
  const format = useFormat();
  const query = usePhotoResources(photoId);
  if (query.isLoading) {
    return (
      <EditorFrame>
        <ColorSchemeContext value="dark">
          <LoadingState />
        </ColorSchemeContext>
      </EditorFrame>
    );
  }
  if (!query.data) return <PendingScreen title={format.t("photoEditor.title")} query={query} />;

  const { annotatedPhoto, job, fonts, image, imageError } = query.data;
  const measurement = annotatedPhoto.measurements.find(({ id }) => id === measurementId);
  const title = measurement ? getMeasurementTitle(measurement, format) : getJobTitle(job, format);
  if (imageError) return <UnavailablePhoto title={title} photo={annotatedPhoto.photo} error={imageError} />;
  return (
    <PhotoEditor
      title={title}
      annotatedPhoto={annotatedPhoto}
      image={image}
      fonts={fonts}
      measurementId={measurementId}
    />
  );
}

export function PhotoEditorScreen({ navigation, route }) {
  const { photoId, measurementId } = route.params;
  useLayoutEffect(() => navigation.setOptions(SCREEN_OPTIONS), [navigation]);
  return <PhotoEditorContent key={photoId} photoId={photoId} measurementId={measurementId} />;
}
