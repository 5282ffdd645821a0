import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "../theme/tokens";
import { createStyleHook, useColors } from "../theme/useTheme";
import { Header } from "./Header";
import { KeyboardLayout } from "./KeyboardLayout";
import { QueryState } from "./QueryState";

/**
 * Owns the background, safe area, keyboard and scrolling. Scrolling content is padded, with a gap between children.
 * Pass `isScrollable={false}` when a child, such as a list, scrolls by itself.
 */
export function Screen({ header, footer, isScrollable = true, scrollRef, children }) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <LinearGradient colors={[colors.wash, colors.background]} style={styles.wash} />
      <View style={styles.column}>
        {header}
        <KeyboardLayout isScrollable={isScrollable} footer={footer} isFooterFloating scrollRef={scrollRef}>
          {children}
        </KeyboardLayout>
      </View>
    </View>
  );
}

/** The screen to return while `query` has no data. */
export function PendingScreen({ title = "", query }) {
  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query} />
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  wash: { position: "absolute", top: 0, left: 0, right: 0, height: 240 },
  column: { flex: 1, width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
}));
