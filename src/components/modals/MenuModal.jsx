import { CardList } from "../Card";
import { IconTile } from "../IconTile";
import { Row } from "../Row";
import { useShowModal } from "./ModalProvider";
import { Sheet } from "./Sheet";

function MenuModal({ title, subtitle, items, onClose }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <CardList>
        {items.map((item) => (
          <Row
            key={item.label}
            aria-label={item.label}
            title={item.label}
            titleColor={item.isDestructive ? "danger" : "text"}
            subtitle={item.subtitle}
            leading={<IconTile icon={item.icon} tone={item.isDestructive ? "danger" : item.tone} size={34} />}
            onPress={() => onClose(item)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}

/**
 * Returns `showMenu({ title, subtitle, items })`, which closes the menu and then calls the chosen item's `onPress`.
 * An item is `{ icon, label, subtitle, tone, isDestructive, onPress }`, and a falsy one is left out.
 */
export function useShowMenu() {
  const showModal = useShowModal();
  return async function showMenu({ items, ...titles }) {
    const chosenItem = await showModal(MenuModal, { ...titles, items: items.filter(Boolean) });
    return chosenItem?.onPress();
  };
}
