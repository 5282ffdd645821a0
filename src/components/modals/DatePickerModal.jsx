import { useState } from "react";
import { parseCalendarDate, toCalendarDate } from "../../domain/calendarDate";
import { useApp } from "../../state/appContext";
import { Button } from "../Button";
import { Card } from "../Card";
import { Sheet } from "./Sheet";

/** Closes with the chosen calendar date. `value` and `minimumDate` are calendar dates too. */
export function DatePickerModal({ title, value, minimumDate, onClose }) {
  const { services, format } = useApp();
  const { DatePicker, isDatePickerInline } = services.views;
  const [date, setDate] = useState(value < minimumDate ? minimumDate : value);
  const selectDate = isDatePickerInline ? setDate : onClose;

  const picker = (
    <DatePicker
      value={parseCalendarDate(date)}
      minimumDate={parseCalendarDate(minimumDate)}
      locale={format.locale}
      onChange={(pickedDate) => selectDate(toCalendarDate(pickedDate))}
      onDismiss={() => onClose()}
    />
  );
  if (!isDatePickerInline) return picker;
  return (
    <Sheet
      title={title}
      subtitle={format.formatDate(date)}
      footer={<Button label={format.t("common.done")} onPress={() => onClose(date)} />}
      onClose={onClose}
    >
      <Card>{picker}</Card>
    </Sheet>
  );
}
