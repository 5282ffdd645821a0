import { Icon } from "./Icon";
import { Row } from "./Row";

/** A Row that is a radio button, with a check mark while `isSelected`. */
export function OptionRow({ title, leading, isSelected, onPress, ...props }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      title={title}
      titleColor={isSelected ? "accent" : "text"}
      leading={leading}
      accessory={isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
      onPress={onPress}
      {...props}
    />
  );
}
