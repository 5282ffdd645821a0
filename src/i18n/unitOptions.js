import { UNITS } from "../domain/units";

/** Returns `[{ value, label }]` for a SelectField. */
export function getUnitOptions({ formatUnit }) {
  return UNITS.map((unit) => ({ value: unit, label: formatUnit(unit) }));
}
