import { ScrollView, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { sizes, spacing } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { MAX_EDITOR_FONT_SCALE } from "./useEditorLayout";
import { useEditorOptions } from "./useEditorOptions";

export function OptionChips() {
  const styles = useStyles();
  const options = useEditorOptions();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map(({ icon, label, shortLabel = label, isSet, onPress }) => (
        <Touchable key={shortLabel} aria-label={label} onPress={() => onPress()} style={styles.target}>
          <View style={[styles.chip, isSet && styles.setChip]}>
            <Icon name={icon} size={15} color={isSet ? "onFill" : "accent"} />
            <Text variant="chip" color={isSet ? "onFill" : "accent"} maxFontSizeMultiplier={MAX_EDITOR_FONT_SCALE}>
              {shortLabel}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -6 },
  content: { gap: 6, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    minHeight: 32,
    borderRadius: 16,
    backgroundColor: colors.raised,
  },
  setChip: { backgroundColor: colors.accentFill },
}));
