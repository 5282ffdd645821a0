import { View } from "react-native";
import { createStyleHook } from "../theme/useTheme";

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { alignSelf: "stretch", height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: colors.track },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.accent },
}));
