import { useFieldArray } from "react-hook-form";
import { Banner } from "../../../components/Banner";
import { BottomBar } from "../../../components/BottomBar";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FormField } from "../../../components/fields/FormField";
import { Header } from "../../../components/Header";
import { IconButton } from "../../../components/IconButton";
import { useShowModal } from "../../../components/modals/ModalProvider";
import { useConfirmDeletion } from "../../../components/modals/useConfirm";
import { useDiscardGuard } from "../../../components/modals/useDiscardGuard";
import { PendingScreen, Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { createKit, deleteKit, getKit, updateKit } from "../../../db/kits";
import { createKitSchema, MAX_KIT_ITEMS } from "../../../forms/kitSchema";
import { useValidatedForm } from "../../../forms/useValidatedForm";
import { useApp, useFormat, useSettings } from "../../../state/appContext";
import { useAction } from "../../../state/useAction";
import { useDatabaseQuery } from "../../../state/useDatabaseQuery";
import { PriceItemPickerModal } from "../PriceItemPickerModal";
import { KitItemCard } from "./KitItemCard";

const NEW_KIT = { name: "", items: [] };
const DEFAULT_BASES = { m2: "area", m: "run", kg: "run", piece: "pieces", set: "pieces" };

function KitEditor({ kit, navigation }) {
  const { db, format } = useApp();
  const { t } = format;
  const showModal = useShowModal();
  const confirmDeletion = useConfirmDeletion();
  const currency = useSettings((settings) => settings.currency);
  const form = useValidatedForm(createKitSchema(format), {
    name: kit.name,
    items: kit.items.map((item) => ({ ...item, factor: format.formatInput(item.factor) })),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "items" });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const itemErrors = form.formState.errors.items;
  const itemsMessage = itemErrors?.root?.message ?? itemErrors?.message;

  function leaveScreen() {
    allowLeaving();
    navigation.goBack();
  }

  const [saveForm, isSaving] = useAction(
    form.handleSubmit(async (values) => {
      await (kit.id ? updateKit(db, kit.id, values) : createKit(db, values));
      leaveScreen();
    }),
  );

  const [requestDeletion] = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t("kits.deleteTitle", { name: kit.name }),
      message: t("kits.deleteMessage"),
    });
    if (!isConfirmed) return;
    await deleteKit(db, kit.id);
    leaveScreen();
  });

  // After a removal the next card moves under the finger, so a double tap would remove that one too.
  const [removeItem] = useAction(remove);

  async function addItem() {
    const selection = await showModal(PriceItemPickerModal, { currency });
    if (!selection) return;
    const { priceItem } = selection;
    append({ priceItem, basis: DEFAULT_BASES[priceItem.unit] ?? "fixed", factor: "1" }, { shouldFocus: false });
  }

  return (
    <Screen
      header={
        <Header title={kit.id ? t("kits.editTitle") : t("kits.newTitle")}>
          {Boolean(kit.id) && <IconButton icon="trash-outline" label={t("kits.delete")} onPress={requestDeletion} />}
        </Header>
      }
      footer={
        <BottomBar>
          <Button label={t("common.save")} isBusy={isSaving} onPress={saveForm} />
        </BottomBar>
      }
    >
      <Card>
        <FormField form={form} name="name" label={t("kits.name")} autoFocus={!kit.id} />
      </Card>
      <Section title={t("kits.items")} description={fields.length === 0 && t("kits.itemsHint")}>
        {fields.map(({ id, priceItem }, index) => (
          <KitItemCard
            key={id}
            form={form}
            index={index}
            priceItem={priceItem}
            currency={currency}
            onRemove={() => removeItem(index)}
          />
        ))}
        {Boolean(itemsMessage) && <Banner tone="danger" message={itemsMessage} />}
        {fields.length < MAX_KIT_ITEMS ? (
          <Button label={t("priceList.addItem")} icon="add" variant="secondary" onPress={addItem} />
        ) : (
          <Banner message={t("kits.full", { max: MAX_KIT_ITEMS })} />
        )}
      </Section>
    </Screen>
  );
}

export function KitEditorScreen({ route, navigation }) {
  const { t } = useFormat();
  const kitId = route.params?.kitId;
  const query = useDatabaseQuery((db, id) => (id ? getKit(db, id) : NEW_KIT), kitId);
  if (!query.data) return <PendingScreen title={kitId && t("kits.editTitle")} query={query} />;
  return <KitEditor key={query.data.id} kit={query.data} navigation={navigation} />;
}
