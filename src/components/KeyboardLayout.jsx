import { createContext, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, spacing } from "../theme/tokens";

// Room below the caret for the rest of the field and its error message.
const FOCUSED_FIELD_CLEARANCE = 56;

/** The padding of scrolling content, which ends clear of a floating footer. */
export const CONTENT_PADDING = { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 40 };

// The height that KeyboardLayout keeps free for the home indicator below content without a footer.
const BottomInsetContext = createContext(0);

/** The styles of a scroll view that runs under the home indicator, and whose content ends clear of it. */
function getScrollStyles(bottomInset) {
  return {
    style: { marginBottom: -bottomInset },
    contentContainerStyle: { ...CONTENT_PADDING, paddingBottom: CONTENT_PADDING.paddingBottom + bottomInset },
  };
}

/** Returns the `style` and `contentContainerStyle` of a list that is the last child of a KeyboardLayout. */
export function useScrollStyles() {
  return getScrollStyles(useContext(BottomInsetContext));
}

/** Content above a `footer` that stays above the keyboard. If `isScrollable`, the focused field is kept above both. */
export function KeyboardLayout({ isScrollable, footer, isFooterFloating, scrollRef, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, spacing.md);
  const bottomInset = footer ? 0 : insets.bottom;
  const { style, contentContainerStyle } = getScrollStyles(bottomInset);

  return (
    <>
      <View style={[styles.fill, footer ? isFooterFloating && styles.underFooter : { marginBottom: bottomInset }]}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            style={style}
            contentContainerStyle={[contentContainerStyle, styles.content]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
        )}
      </View>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomPadding - spacing.sm }} style={{ paddingBottom: bottomPadding }}>
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  underFooter: { marginBottom: -radii.sheet },
  content: { flexGrow: 1, gap: spacing.md },
});
