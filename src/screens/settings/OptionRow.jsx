import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";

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
