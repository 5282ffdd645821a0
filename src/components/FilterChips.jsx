import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { sizes, spacing } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A scrolling row of choices, for more `options` (`{ value, label }`) than a SegmentedControl holds. */
export function FilterChips({ label, options, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);

  function scrollIntoView({ nativeEvent }) {
    scrollRef.current?.scrollTo({ x: Math.max(nativeEvent.layout.x - sizes.touchTarget * 2, 0), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={isSelected ? scrollIntoView : undefined}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? "onFill" : "text"} maxFontSizeMultiplier={1.4}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  chip: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: 18, backgroundColor: colors.raised },
  selected: { backgroundColor: colors.accentFill },
}));
