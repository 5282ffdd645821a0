import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { Card } from "../../components/Card";
import { FormField } from "../../components/fields/FormField";
import { FormScreen } from "../../components/FormScreen";
import { PendingScreen } from "../../components/Screen";
import { createCustomer, getCustomer, updateCustomer } from "../../db/customers";
import { createCustomerSchema } from "../../forms/customerSchema";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp, useFormat } from "../../state/appContext";
import { openRecord } from "../../state/recordRoutes";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { DuplicatePhoneBanner } from "./DuplicatePhoneBanner";

const NEW_CUSTOMER = { name: "", phone: "", address: "", note: "" };

function CustomerForm({ customer: { id, name, phone, address, note } }) {
  const { db, format } = useApp();
  const { t } = format;
  const navigation = useNavigation();
  const form = useValidatedForm(createCustomerSchema(format), { name, phone, address, note });
  const typedPhone = useWatch({ control: form.control, name: "phone" });
  const { isSubmitting, isSubmitSuccessful } = form.formState;

  const modeProps = id
    ? { title: t("customer.edit"), onSave: (values) => updateCustomer(db, id, values) }
    : {
        title: t("customer.new"),
        onSave: (values) => createCustomer(db, values),
        onSaved: (customerId) => navigation.replace("Customer", { customerId }),
      };

  return (
    <FormScreen form={form} {...modeProps}>
      <Card>
        <FormField form={form} name="name" nextName="phone" label={t("customer.name")} type="name" autoFocus={!id} />
        <FormField form={form} name="phone" nextName="address" label={t("customer.phone")} type="phone" />
        {/* While it is being saved, a new customer would be reported as its own duplicate. */}
        {!isSubmitting && !isSubmitSuccessful && (
          <DuplicatePhoneBanner
            phone={typedPhone}
            excludedId={id}
            actionLabel={t("customer.openExisting")}
            onSelect={(existing) => openRecord(navigation, "Customer", { customerId: existing.id })}
          />
        )}
        <FormField form={form} name="address" label={t("customer.address")} type="multiline" />
        <FormField form={form} name="note" label={t("customer.note")} type="multiline" hint={t("customer.noteHint")} />
      </Card>
    </FormScreen>
  );
}

function ExistingCustomerForm({ customerId }) {
  const { t } = useFormat();
  const query = useDatabaseQuery(getCustomer, customerId);
  return query.data ? (
    <CustomerForm customer={query.data} />
  ) : (
    <PendingScreen title={t("customer.edit")} query={query} />
  );
}

export function CustomerEditorScreen({ route }) {
  const customerId = route.params?.customerId;
  return customerId ? <ExistingCustomerForm customerId={customerId} /> : <CustomerForm customer={NEW_CUSTOMER} />;
}
