import { startTransition, useState } from "react";
import { StyleSheet } from "react-native";
import { MAX_NAME_LENGTH } from "../../domain/limits";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { TextField } from "./TextField";

/** Owns its text and calls `onSearch` in a transition, so that a keystroke never waits for the results to render. */
export function SearchField({ label, onSearch, ...props }) {
  const { t } = useFormat();
  const [text, setText] = useState("");

  function changeText(nextText) {
    setText(nextText);
    startTransition(() => onSearch(nextText));
  }

  return (
    <TextField
      type="search"
      aria-label={label}
      placeholder={label}
      value={text}
      maxLength={MAX_NAME_LENGTH}
      maxFontSizeMultiplier={1.4}
      onChangeText={changeText}
      leading={<Icon name="search-outline" color="textSecondary" style={styles.icon} />}
      trailing={
        text !== "" && (
          <IconButton
            icon="close-circle"
            label={t("common.clearSearch")}
            color="textSecondary"
            isPlain
            onPress={() => changeText("")}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
});
