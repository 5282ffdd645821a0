import { Pressable, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { listFormFields } from "../../forms/measurementForm";
import { useFormat, useServices } from "../../state/appContext";
import { fonts, radii, sizes } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { useEditorDispatch, useEditorState } from "./editorStore";
import { formatKeypadText } from "./fieldText";
import { MAX_EDITOR_FONT_SCALE, useEditorLayout } from "./useEditorLayout";

const KEYS = ["7", "8", "9", "backspace", "4", "5", "6", "+", "1", "2", "3", "-", ".", "0"];
const KEY_NAMES = { backspace: "backspace", "+": "plus", "-": "minus", ".": "separator" };

function Key({ label, isAction, onPress, onLongPress, children }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { isCompact } = useEditorLayout();

  function pressKey() {
    haptics.tapLight();
    onPress();
  }

  // The gap between keys is inside each key's touch target, so that every touch on the keypad hits a key.
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={pressKey}
      onLongPress={onLongPress}
      style={[styles.target, isCompact && styles.compactTarget, isAction && styles.wideTarget]}
    >
      {({ pressed }) => (
        <View style={[styles.key, isAction && styles.actionKey, pressed && styles.pressedKey]}>{children}</View>
      )}
    </Pressable>
  );
}

// On the last field the key calls `onSaveAndNext` instead of selecting the next field.
function NextKey({ onSaveAndNext }) {
  const { t } = useFormat();
  const dispatch = useEditorDispatch();
  const isLastField = useEditorState(({ form }) => listFormFields(form).at(-1).field === form.activeField);
  const label = isLastField ? t("measurementEditor.saveAndNext") : t("measurementEditor.next");
  return (
    <Key label={label} isAction onPress={isLastField ? onSaveAndNext : () => dispatch({ type: "selectNextField" })}>
      <Text variant={isLastField ? "label" : "row"} color="accent" isCentered maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Key>
  );
}

export function Keypad({ onSaveAndNext }) {
  const styles = useStyles();
  const { t, locale } = useFormat();
  const dispatch = useEditorDispatch();

  return (
    <View style={styles.keypad}>
      {KEYS.map((key) => (
        <Key
          key={key}
          label={KEY_NAMES[key] ? t(`measurementEditor.keys.${KEY_NAMES[key]}`) : key}
          onPress={() => dispatch({ type: "pressKey", key })}
          onLongPress={key === "backspace" ? () => dispatch({ type: "clearField" }) : undefined}
        >
          {key === "backspace" ? (
            <Icon name="backspace-outline" size={24} />
          ) : (
            <Text maxFontSizeMultiplier={MAX_EDITOR_FONT_SCALE} style={styles.digit}>
              {formatKeypadText(key, locale)}
            </Text>
          )}
        </Key>
      ))}
      <NextKey onSaveAndNext={onSaveAndNext} />
    </View>
  );
}

const KEY_INSET = 3;

const useStyles = createStyleHook((colors) => ({
  keypad: { flexDirection: "row", flexWrap: "wrap", margin: -KEY_INSET },
  // Slightly under a quarter, since rounding would otherwise wrap the fourth key on some screens.
  target: { flexBasis: "24.9%", flexGrow: 1, height: 52, padding: KEY_INSET },
  compactTarget: { height: sizes.touchTarget },
  wideTarget: { flexBasis: "49.8%", flexGrow: 2 },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    backgroundColor: colors.key,
  },
  actionKey: { backgroundColor: colors.tones.accent.fill },
  pressedKey: { backgroundColor: colors.fieldBorder },
  digit: { fontFamily: fonts.semibold, fontSize: 21, lineHeight: 26 },
}));
