import { useController } from "react-hook-form";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { CardList } from "../../components/Card";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { Header } from "../../components/Header";
import { useDiscardGuard } from "../../components/modals/useDiscardGuard";
import { PendingScreen, Screen } from "../../components/Screen";
import { getPriceItem } from "../../db/priceItems";
import { useFormat, useSettings } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { PriceItemFields } from "./PriceItemFields";
import { usePriceItemForm } from "./usePriceItemForm";

function PriceItemEditor({ item, navigation }) {
  const { t } = useFormat();
  const currency = useSettings((settings) => settings.currency);
  const { form, saveForm, isSaving } = usePriceItemForm({ item, currency, onSaved: leaveScreen });
  const { field: active } = useController({ control: form.control, name: "active" });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function leaveScreen() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={<Header title={item.id ? t("priceItem.editTitle") : t("priceItem.newTitle")} />}
      footer={
        <BottomBar>
          <Button label={t("common.save")} isBusy={isSaving} onPress={saveForm} />
        </BottomBar>
      }
    >
      <PriceItemFields form={form} item={item} currency={currency} onSubmit={saveForm} />
      {Boolean(item.id) && (
        <CardList>
          <SwitchRow
            title={t("priceItem.active")}
            subtitle={t("priceItem.activeHint")}
            value={active.value}
            onChange={active.onChange}
          />
        </CardList>
      )}
    </Screen>
  );
}

/** Route params: `priceItemId` to edit an item, or an optional `name` for a new one. */
export function PriceItemEditorScreen({ route, navigation }) {
  const { t } = useFormat();
  const { priceItemId, name = "" } = route.params ?? {};
  const query = useDatabaseQuery((db, id) => (id ? getPriceItem(db, id) : { name }), priceItemId);
  if (!query.data) return <PendingScreen title={priceItemId && t("priceItem.editTitle")} query={query} />;
  return <PriceItemEditor key={query.data.id} item={query.data} navigation={navigation} />;
}
