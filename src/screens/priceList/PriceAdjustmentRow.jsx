import { Icon } from "../../components/Icon";
import { adjustPrice } from "../../domain/priceAdjustment";
import { PriceChange } from "./PriceChange";
import { PriceItemRow } from "./PriceItemRow";

/** A checkbox for a priced item. When it is selected and `changePct` is valid, it previews the new price. */
export function PriceAdjustmentRow({ item, changePct, isSelected, onToggle }) {
  const { unitPrice, currency } = item;
  const previewProps = isSelected &&
    changePct && {
      trailing: <PriceChange oldPrice={unitPrice} newPrice={adjustPrice(unitPrice, changePct)} currency={currency} />,
    };
  return (
    <PriceItemRow
      role="checkbox"
      aria-checked={isSelected}
      item={item}
      currency={currency}
      leading={
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={isSelected ? "accent" : "textSecondary"}
        />
      }
      onPress={onToggle}
      {...previewProps}
    />
  );
}
