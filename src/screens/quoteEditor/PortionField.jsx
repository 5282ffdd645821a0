import { StyleSheet } from "react-native";
import { FormField } from "../../components/fields/FormField";
import { SegmentedControl } from "../../components/SegmentedControl";

/** A discount or deposit field, with a switch between a percentage and an amount in `currency`. */
export function PortionField({ form, name, label, currency, portionType, onChangeType, ...props }) {
  const options = [
    { value: "pct", label: "%" },
    { value: "amount", label: currency },
  ];

  function changeType(type) {
    onChangeType(type);
    // The error may name the range of the previous type.
    form.clearErrors(name);
  }

  return (
    <FormField
      form={form}
      name={name}
      type="decimal"
      label={label}
      trailing={
        <SegmentedControl isFitted options={options} value={portionType} onChange={changeType} style={styles.switch} />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  switch: { margin: 2, padding: 2, borderRadius: 10 },
});
