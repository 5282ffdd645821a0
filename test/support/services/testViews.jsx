import { Platform, View } from "react-native";

// Tests read `html` from the document's props, and pick a date with fireEvent(picker, "change", date).
export const testViews = {
  DocumentView: (props) => <View accessible testID="documentView" {...props} />,
  DatePicker: (props) => <View testID="datePicker" {...props} />,
  isDatePickerInline: Platform.OS === "ios",
};
