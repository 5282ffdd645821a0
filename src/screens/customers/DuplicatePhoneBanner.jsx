import { findCustomerByPhone } from "../../actions/customers";
import { Banner } from "../../components/Banner";
import { useFormat } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";

/** Warns when a customer other than `excludedId` has `phone`. It does not block saving: a family can share a number. */
export function DuplicatePhoneBanner({ phone, excludedId, actionLabel, onSelect }) {
  const { t } = useFormat();
  const { data: customer } = useDatabaseQuery(findCustomerByPhone, phone, excludedId);
  if (!customer) return null;

  const { name, archived } = customer;
  return (
    <Banner
      tone="warning"
      message={archived ? t("customer.duplicatePhoneArchived", { name }) : t("customer.duplicatePhone", { name })}
      actions={[{ label: actionLabel, onPress: () => onSelect(customer) }]}
    />
  );
}
