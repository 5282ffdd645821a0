import { StyleSheet } from "react-native";
import { FormField } from "../../components/fields/FormField";
import { SegmentedControl } from "../../components/SegmentedControl";

/** A discount or deposit field, with a switch between a percentage and an amount in `currency`. */
export function PortionField({ label, currency, portionType, onChangeType, ...props }) {
  const options = [
    { value: "pct", label: "%" },
    { value: "amount", label: currency },
  ];
  return (
    <FormField
      type="decimal"
      label={label}
      trailing={
        <SegmentedControl options={options} value={portionType} onChange={onChangeType} style={styles.switch} />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  switch: { margin: 2, padding: 2, borderRadius: 10 },
});
