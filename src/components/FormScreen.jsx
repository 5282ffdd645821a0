import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../state/appContext";
import { useAction } from "../state/useAction";
import { BottomBar } from "./BottomBar";
import { Button } from "./Button";
import { Header } from "./Header";
import { useDiscardGuard } from "./modals/useDiscardGuard";
import { Screen } from "./Screen";

/**
 * A screen with a Save button for `form`, which asks before unsaved changes are discarded.
 * Once `onSave(values)` resolves to anything but false, it calls `onSaved(result)`, or by default goes back.
 */
export function FormScreen({ title, form, onSave, onSaved, children }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const [saveForm, isSaving] = useAction(
    form.handleSubmit(async (values) => {
      const result = await onSave(values);
      if (result === false) return;
      allowLeaving();
      if (onSaved) onSaved(result);
      else navigation.goBack();
    }),
  );

  const footer = (
    <BottomBar>
      <Button label={t("common.save")} isBusy={isSaving} onPress={saveForm} />
    </BottomBar>
  );
  return (
    <Screen header={<Header title={title} />} footer={footer}>
      {children}
    </Screen>
  );
}
