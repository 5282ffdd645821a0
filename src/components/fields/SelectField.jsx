import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { useFormat } from "../../state/appContext";
import { useColors } from "../../theme/useTheme";
import { Button } from "../Button";
import { useShowModal } from "../modals/ModalProvider";
import { Sheet } from "../modals/Sheet";
import { ButtonField } from "./ButtonField";

function OptionPicker({ label, options, value, onChange, style }) {
  const colors = useColors();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: colors.text }}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

function WheelModal({ label, options, value, onClose }) {
  const { t } = useFormat();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet
      title={label}
      footer={<Button label={t("common.done")} onPress={() => onClose(selectedValue)} />}
      onClose={onClose}
    >
      <OptionPicker label={label} options={options} value={selectedValue} onChange={setSelectedValue} />
    </Sheet>
  );
}

/** The platform's picker for a short list of `options` (`{ value, label }`). Values are strings, `value` among them. */
export function SelectField({ label, options, value, error, hint, onChange }) {
  const showModal = useShowModal();
  const fieldProps = { label, error, hint, valueText: options.find((option) => option.value === value)?.label };

  async function showWheel() {
    const selectedValue = await showModal(WheelModal, { label, options, value });
    if (selectedValue !== undefined && selectedValue !== value) onChange(selectedValue);
  }

  if (Platform.OS === "ios") return <ButtonField {...fieldProps} onPress={showWheel} />;
  // Android's picker is a control that opens its own dialog. It lies transparent over a field in the app's style.
  return (
    <ButtonField {...fieldProps} aria-hidden tabIndex={-1}>
      <OptionPicker label={label} options={options} value={value} onChange={onChange} style={styles.overlay} />
    </ButtonField>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { position: "absolute", top: 0, left: 0, width: "100%", height: "100%", opacity: 0.011 },
});
