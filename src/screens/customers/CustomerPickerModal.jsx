import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/fields/SearchField";
import { TextField } from "../../components/fields/TextField";
import { Sheet } from "../../components/modals/Sheet";
import { PagedList } from "../../components/PagedList";
import { listCustomers } from "../../db/customers";
import { MAX_NAME_LENGTH } from "../../domain/limits";
import { useFormat } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { usePagedQuery } from "../../state/usePagedQuery";
import { spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { CustomerRow } from "./CustomerRow";
import { DuplicatePhoneBanner } from "./DuplicatePhoneBanner";

/**
 * One field searches the customers and names a new one. Awaits `onSelect({ customerId } | { newCustomer })` and closes
 * with its result, or stays open if it throws or resolves to false.
 */
export function CustomerPickerModal({ title, onSelect, onClose }) {
  const { t } = useFormat();
  const { isStacked } = useLayout();
  const [searchText, setSearchText] = useState("");
  const [phone, setPhone] = useState("");
  const phoneInput = useRef(null);
  const name = searchText.trim();
  const query = usePagedQuery(listCustomers, { query: name });

  const [submitSelection, isSelecting] = useAction(async (selection) => {
    const result = await onSelect(selection);
    if (result !== false) onClose(result);
  });
  const selectExistingCustomer = (customer) => submitSelection({ customerId: customer.id });
  const selectNewCustomer = () => submitSelection({ newCustomer: { name, phone: phone.trim() } });

  const nameField = (
    <SearchField
      label={t("customers.pickerName")}
      type="name"
      autoFocus
      returnKeyType="next"
      submitBehavior="submit"
      onSearch={setSearchText}
      onSubmitEditing={() => phoneInput.current?.focus()}
    />
  );

  const newCustomerFields = name !== "" && (
    <>
      {!isSelecting && (
        <DuplicatePhoneBanner phone={phone} actionLabel={t("customer.useExisting")} onSelect={selectExistingCustomer} />
      )}
      <View style={[styles.newCustomer, !isStacked && styles.sideBySide]}>
        <TextField
          ref={phoneInput}
          label={t("customers.pickerPhone")}
          type="phone"
          value={phone}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={setPhone}
          onSubmitEditing={selectNewCustomer}
          style={!isStacked && styles.phone}
        />
        <Button label={t("customers.add")} onPress={selectNewCustomer} />
      </View>
    </>
  );

  return (
    <Sheet
      title={title ?? t("customers.pickerTitle")}
      subtitle={t("customers.pickerHint")}
      isTall
      isScrollable={false}
      hasUnsavedChanges={name !== "" && phone !== ""}
      toolbar={nameField}
      footer={newCustomerFields}
      onClose={onClose}
    >
      <PagedList
        query={query}
        renderRow={(customer) => <CustomerRow customer={customer} onPress={() => selectExistingCustomer(customer)} />}
        emptyState={
          <EmptyState
            icon="person-add-outline"
            isCompact
            message={name ? t("customers.pickerNew", { name }) : t("customers.pickerEmpty")}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  newCustomer: { gap: spacing.sm },
  sideBySide: { flexDirection: "row", alignItems: "flex-end" },
  phone: { flex: 1 },
});
