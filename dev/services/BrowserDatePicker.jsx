import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { isSameDay } from "date-fns/isSameDay";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { useState } from "react";
import { Pressable, StyleSheet, Text, useColorScheme, View } from "react-native";

const ACCENT_COLOR = "#5856D6";
const DAY_OFFSETS = Array.from({ length: 42 }, (_, index) => index);

/** Stands in for the inline calendar of iOS. */
export function BrowserDatePicker({ value, minimumDate, locale, onChange }) {
  const [month, setMonth] = useState(startOfMonth(value));
  const textColor = useColorScheme() === "dark" ? "#FFFFFF" : "#1C1C1E";
  const days = DAY_OFFSETS.map((offset) => addDays(startOfWeek(month, { weekStartsOn: 1 }), offset));
  const formatDate = (date, options) => date.toLocaleDateString(locale, options);
  const formatMonth = (date) => formatDate(date, { month: "long", year: "numeric" });

  function renderMonthButton(monthOffset, symbol) {
    const targetMonth = addMonths(month, monthOffset);
    return (
      <Pressable
        role="button"
        aria-label={formatMonth(targetMonth)}
        style={styles.monthButton}
        onPress={() => setMonth(targetMonth)}
      >
        <Text style={[styles.title, { color: textColor }]}>{symbol}</Text>
      </Pressable>
    );
  }

  function renderDay(day) {
    if (day.getMonth() !== month.getMonth()) return <View key={day.getTime()} style={styles.cell} />;
    const isSelected = isSameDay(day, value);
    const isDisabled = Boolean(minimumDate) && day < startOfDay(minimumDate);
    return (
      <Pressable
        key={day.getTime()}
        role="button"
        aria-label={formatDate(day, { dateStyle: "long" })}
        disabled={isDisabled}
        style={[styles.cell, isSelected && styles.selectedCell, isDisabled && styles.faded]}
        onPress={() => onChange(day)}
      >
        <Text style={[styles.day, { color: isSelected ? "#FFFFFF" : textColor }]}>{day.getDate()}</Text>
      </Pressable>
    );
  }

  return (
    <View testID="datePicker">
      <View style={styles.header}>
        {renderMonthButton(-1, "‹")}
        <Text style={[styles.title, { color: textColor }]}>{formatMonth(month)}</Text>
        {renderMonthButton(1, "›")}
      </View>
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <View key={day.getDay()} style={styles.cell}>
            <Text style={{ color: textColor }}>{formatDate(day, { weekday: "short" })}</Text>
          </View>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  title: { fontSize: 18, fontWeight: "600" },
  monthButton: { width: 44, height: 44, alignItems: "center", justifyContent: "center" },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "14.28%", height: 44, alignItems: "center", justifyContent: "center", borderRadius: 22 },
  selectedCell: { backgroundColor: ACCENT_COLOR },
  faded: { opacity: 0.3 },
  day: { fontSize: 17 },
});
