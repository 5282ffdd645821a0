import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { getAnnotationText } from "../../i18n/annotationText";
import { useFormat } from "../../state/appContext";
import { radii, spacing } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { useThumbnail } from "./useThumbnail";

/** The whole annotated photo as a button, named by its `index` in the job and its values. `style` gives its size. */
export function PhotoThumbnail({ annotatedPhoto, index, onPress, style, children, ...props }) {
  const styles = useStyles();
  const format = useFormat();
  const uri = useThumbnail(annotatedPhoto);
  const [failedUri, setFailedUri] = useState(null);
  const { annotations, measurements } = annotatedPhoto;
  const hasFailed = failedUri === uri;
  const details = hasFailed
    ? [format.t("photos.unavailable")]
    : annotations.map((annotation) => getAnnotationText(annotation, measurements, format).value);

  return (
    <Touchable
      aria-label={[format.t("photos.numbered", { number: index + 1 }), ...details].join(", ")}
      onPress={() => onPress()}
      style={[styles.tile, style]}
      {...props}
    >
      {hasFailed ? (
        <View style={styles.unavailable}>
          <Icon name="alert-circle-outline" size={28} color="textSecondary" />
          <Text variant="secondary" isCentered maxFontSizeMultiplier={1.3}>
            {format.t("photos.unavailable")}
          </Text>
        </View>
      ) : (
        <Image
          source={{ uri }}
          resizeMode="contain"
          fadeDuration={0}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { overflow: "hidden", borderRadius: radii.button, backgroundColor: colors.track },
  unavailable: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs, padding: spacing.sm },
}));
