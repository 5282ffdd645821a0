import { shadows, sizes } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A round button whose `label` is read by screen readers. `isPlain` removes its disc. */
export function IconButton({ icon, label, color = "text", isPlain, isDisabled, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.disc, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: { backgroundColor: colors.raised, boxShadow: shadows.card },
  disabled: { opacity: 0.4 },
}));
