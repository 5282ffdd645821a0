import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useConfirmDiscard } from "../../components/modals/useConfirm";
import { useAction } from "../../state/useAction";
import { useQuoteState } from "./quoteContext";
import { listTypedPriceLineIds, useSaveTypedPrices } from "./useTypedPrices";

/** Saves a price that is still being typed when the user leaves, and asks first if it cannot be saved. */
export function TypedPriceGuard() {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [saveTypedPrices] = useAction(useSaveTypedPrices());
  const hasTypedPrices = useQuoteState((state) => listTypedPriceLineIds(state).length > 0);

  usePreventRemove(hasTypedPrices, async ({ data }) => {
    if ((await saveTypedPrices()) || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return null;
}
