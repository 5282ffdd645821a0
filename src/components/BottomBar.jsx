import { View } from "react-native";
import { radii, shadows, spacing } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";

/** The floating bar for a screen's main action. Pass it as the `footer` of Screen. */
export function BottomBar({ style, children }) {
  return <View style={[useStyles().bar, style]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    padding: 9,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
    boxShadow: shadows.raised,
  },
}));
