import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { radii, shadows, spacing } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

function ToastCard({ icon, tone, toast }) {
  const styles = useStyles();
  if (!toast.text1) return null;
  return (
    <View role="alert" aria-hidden={!toast.isVisible} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={36} isRound />
      <View style={styles.text}>
        <Text variant="label">{toast.text1}</Text>
        {Boolean(toast.text2) && <Text variant="secondary">{toast.text2}</Text>}
      </View>
    </View>
  );
}

const TOAST_TYPES = {
  success: (toast) => <ToastCard icon="checkmark" tone="success" toast={toast} />,
  info: (toast) => <ToastCard icon="information" tone="info" toast={toast} />,
  error: (toast) => <ToastCard icon="alert" tone="danger" toast={toast} />,
};

/** Toasts appear over the header, where they hide no content, and taps pass through them to its buttons. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { top: insets.top }]}>
      <Toast config={TOAST_TYPES} topOffset={0} swipeable={false} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  layer: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  card: {
    width: "92%",
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
    boxShadow: shadows.raised,
  },
  text: { flex: 1 },
}));
