import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect } from "react";
import { Platform, StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";

export const isDatePickerInline = Platform.OS === "ios";

function InlineDatePicker({ value, minimumDate, locale, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      minimumDate={minimumDate}
      locale={locale}
      style={styles.calendar}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

// The library's component would reopen the dialog whenever a callback's identity changes.
function DialogDatePicker({ value, minimumDate, onChange, onDismiss }) {
  const openDialog = useLatestCallback(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate,
      onValueChange: (event, date) => onChange(date),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, [openDialog]);

  return null;
}

// The calendar has a fixed native width, which can exceed that of its parent.
const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });

/** An inline calendar on iOS. On Android it opens the system dialog when it mounts, and renders nothing. */
export const DatePicker = isDatePickerInline ? InlineDatePicker : DialogDatePicker;
