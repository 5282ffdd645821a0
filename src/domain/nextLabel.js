import { MAX_NAME_LENGTH } from "./limits";

/**
 * Returns the label of the next consecutive measurement: "Window" gives "Window 2", and "Window 2"
 * gives "Window 3".
 */
export function getNextLabel(label) {
  if (label === "") return "";
  const [, prefix, digits] = label.match(/^(.*\D|)(\d{1,3})$/) ?? [];
  const nextLabel = digits ? `${prefix}${Number(digits) + 1}` : `${label} 2`;
  return nextLabel.length > MAX_NAME_LENGTH ? label : nextLabel;
}
