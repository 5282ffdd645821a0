import { useState } from "react";
import { Button, BUTTON_GROW, ButtonRow } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/fields/SearchField";
import { useShowModal } from "../../components/modals/ModalProvider";
import { Sheet } from "../../components/modals/Sheet";
import { NoResults, PagedList } from "../../components/PagedList";
import { SectionHeader } from "../../components/Section";
import { listKits } from "../../db/kits";
import { listPickerItems } from "../../db/priceItemLists";
import { buildSearchKey, filterBySearch } from "../../domain/searchText";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { usePagedQuery } from "../../state/usePagedQuery";
import { KitStrip } from "./KitStrip";
import { NewPriceItemModal } from "./NewPriceItemModal";
import { PriceItemRow } from "./PriceItemRow";

/**
 * Closes with `{ priceItem }`, `{ kit }`, or `{ freeText }`, which is the search text and may be empty.
 * Items in `preferredUnits` are listed first, and prices are shown in `currency`.
 */
export function PriceItemPickerModal({ currency, preferredUnits = [], shouldOfferKits, shouldOfferFreeText, onClose }) {
  const { t } = useFormat();
  const showModal = useShowModal();
  const [searchText, setSearchText] = useState("");
  const itemQuery = usePagedQuery(listPickerItems, { currency, preferredUnits, query: searchText });
  const kitQuery = useDatabaseQuery((db) => (shouldOfferKits ? listKits(db) : []));
  const kits = filterBySearch(kitQuery.data ?? [], searchText, (kit) => buildSearchKey(kit.name));

  async function createItem() {
    const initialFields = { name: searchText.trim(), ...(preferredUnits.length > 0 && { unit: preferredUnits[0] }) };
    const priceItem = await showModal(NewPriceItemModal, { initialFields, currency });
    if (priceItem) onClose({ priceItem });
  }

  const footer = (
    <ButtonRow>
      {shouldOfferFreeText && (
        <Button
          label={t("itemPicker.freeText")}
          icon="create-outline"
          variant="secondary"
          style={BUTTON_GROW}
          onPress={() => onClose({ freeText: searchText.trim() })}
        />
      )}
      <Button label={t("priceItem.newTitle")} icon="add" variant="secondary" style={BUTTON_GROW} onPress={createItem} />
    </ButtonRow>
  );
  const emptyState = searchText.trim() ? (
    <NoResults searchText={searchText} />
  ) : (
    <EmptyState icon="pricetags-outline" title={t("priceList.emptyTitle")} message={t("priceList.emptyMessage")} />
  );

  return (
    <Sheet
      title={t("itemPicker.title")}
      isTall
      isScrollable={false}
      toolbar={<SearchField label={t("priceList.search")} onSearch={setSearchText} />}
      footer={footer}
      onClose={onClose}
    >
      <PagedList
        query={itemQuery}
        header={kits.length > 0 && <KitStrip kits={kits} onSelect={(kit) => onClose({ kit })} />}
        getGroupKey={(item) => item.group}
        renderGroupHeader={(item) => <SectionHeader title={t(`itemPicker.groups.${item.group}`)} />}
        renderRow={(item) => (
          <PriceItemRow item={item} currency={currency} onPress={() => onClose({ priceItem: item })} />
        )}
        emptyState={kits.length === 0 ? emptyState : null}
      />
    </Sheet>
  );
}
