import { useState } from "react";
import { TextInput } from "react-native";
import { useFormat } from "../../state/appContext";
import { fonts, MAX_FONT_SCALE, spacing } from "../../theme/tokens";
import { createStyleHook, useColors } from "../../theme/useTheme";
import { Text } from "../Text";
import { FieldFrame } from "./FieldFrame";

// Contact fields are for other people's details, so the phone owner's autofill is off.
const INPUT_TYPES = {
  text: { autoCapitalize: "sentences" },
  name: { autoCapitalize: "words", autoCorrect: false },
  code: { autoCapitalize: "characters", autoCorrect: false },
  multiline: { autoCapitalize: "sentences", multiline: true },
  decimal: { inputMode: "decimal", selectTextOnFocus: true },
  integer: { inputMode: "numeric", selectTextOnFocus: true },
  phone: { inputMode: "tel" },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  search: { autoCapitalize: "none", autoCorrect: false, returnKeyType: "search" },
};

/** `type` is a key of INPUT_TYPES and selects the keyboard. `suffix` is a unit. Other props go to TextInput. */
export function TextField({
  label,
  type = "text",
  error,
  hint,
  suffix,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useFormat();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} style={style}>
      {leading}
      <TextInput
        aria-label={label}
        accessibilityHint={error || hint}
        // iOS number pads have no return key. React Native adds a button for it, in English unless it has this label.
        inputAccessoryViewButtonLabel={props.returnKeyType === "next" ? t("common.next") : t("common.done")}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, type === "multiline" && styles.multiline]}
        {...INPUT_TYPES[type]}
        {...props}
      />
      {Boolean(suffix) && (
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 47,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 76, maxHeight: 200, paddingTop: spacing.md, textAlignVertical: "top" },
  suffix: { paddingRight: spacing.md },
}));
