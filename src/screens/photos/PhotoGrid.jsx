import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { useScrollStyles } from "../../components/KeyboardLayout";
import { photoColors } from "../../theme/photoColors";
import { radii, spacing } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { PhotoThumbnail } from "./PhotoThumbnail";

function SelectionMark({ isSelected }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, isSelected && styles.selectedFrame]}>
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && <Icon name="checkmark" size={18} color="onFill" />}
      </View>
    </View>
  );
}

/** Two columns of `annotatedPhotos`. With `selectedIds`, each photo is a checkbox. */
export function PhotoGrid({ annotatedPhotos, selectedIds, onPress }) {
  const styles = useStyles();
  const { style, contentContainerStyle } = useScrollStyles();

  function renderPhoto({ item, index }) {
    const isSelected = selectedIds?.includes(item.photo.id);
    return (
      <View style={styles.cell}>
        <PhotoThumbnail
          annotatedPhoto={item}
          index={index}
          role={selectedIds ? "checkbox" : "button"}
          aria-checked={isSelected}
          onPress={() => onPress(item.photo.id)}
          style={styles.square}
        >
          {selectedIds && <SelectionMark isSelected={isSelected} />}
        </PhotoThumbnail>
      </View>
    );
  }

  return (
    <FlashList
      data={annotatedPhotos}
      extraData={selectedIds}
      numColumns={2}
      keyExtractor={({ photo }) => photo.id}
      renderItem={renderPhoto}
      style={style}
      contentContainerStyle={{ ...contentContainerStyle, ...styles.content }}
    />
  );
}

const CELL_PADDING = spacing.md / 2;

const useStyles = createStyleHook((colors) => ({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  square: { aspectRatio: 1 },
  frame: { alignItems: "flex-end", padding: 6, borderRadius: radii.button, borderWidth: 3, borderColor: "transparent" },
  selectedFrame: { borderColor: colors.accentFill },
  mark: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    borderWidth: 2,
    borderColor: photoColors.foreground,
    backgroundColor: colors.scrim,
  },
  selectedMark: { backgroundColor: colors.accentFill },
}));
