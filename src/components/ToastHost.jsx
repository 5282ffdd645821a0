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

// Below the header, so that a toast never covers the back button.
const HEADER_HEIGHT = 60;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_TYPES} topOffset={insets.top + HEADER_HEIGHT} />;
}

const useStyles = createStyleHook((colors) => ({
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
