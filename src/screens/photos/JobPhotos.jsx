import { useNavigation } from "@react-navigation/native";
import { FlatList, StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { QueryState } from "../../components/QueryState";
import { Section } from "../../components/Section";
import { listAnnotatedPhotos } from "../../db/annotatedPhotos";
import { clamp } from "../../domain/annotationGeometry";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { spacing } from "../../theme/tokens";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { useAddPhoto } from "./useAddPhoto";

const THUMBNAIL_HEIGHT = 180;

function getThumbnailSize({ width, height }) {
  return { width: THUMBNAIL_HEIGHT * clamp(width / height, 9 / 16, 3 / 2), height: THUMBNAIL_HEIGHT };
}

// The list is virtualized, so only the thumbnails near the screen are drawn.
function PhotoStrip({ annotatedPhotos }) {
  const navigation = useNavigation();
  return (
    <FlatList
      horizontal
      data={annotatedPhotos}
      keyExtractor={({ photo }) => photo.id}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      renderItem={({ item, index }) => (
        <PhotoThumbnail
          annotatedPhoto={item}
          index={index}
          onPress={() => navigation.navigate("PhotoEditor", { photoId: item.photo.id })}
          style={getThumbnailSize(item.photo)}
        />
      )}
    />
  );
}

/** The photos section of the Job screen. */
export function JobPhotos({ jobId }) {
  const { t } = useFormat();
  const addPhoto = useAddPhoto();
  const query = useDatabaseQuery(listAnnotatedPhotos, jobId);
  const addAction = { label: t("photos.add"), onPress: () => addPhoto({ jobId }) };
  const hasPhotos = query.data?.length > 0;

  return (
    <Section title={t("photos.title")} action={hasPhotos ? addAction : undefined}>
      {!query.data && <QueryState query={query} isCompact />}
      {hasPhotos && <PhotoStrip annotatedPhotos={query.data} />}
      {query.data?.length === 0 && (
        <Card>
          <EmptyState icon="camera-outline" tone="purple" message={t("photos.empty")} action={addAction} isCompact />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
