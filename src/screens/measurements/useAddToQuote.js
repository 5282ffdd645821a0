import { useNavigation } from "@react-navigation/native";
import { requireMeasurement } from "../../actions/measurements";
import { useApp } from "../../state/appContext";
import { openRecord } from "../../state/recordRoutes";
import { useAction } from "../../state/useAction";
import { useMeasurementPricing } from "./useMeasurementPricing";

/**
 * Returns `addToQuote({ measurementId, quoteId? })` for a stored measurement. It shows its own errors, and resolves to
 * the quote's id, or to undefined if nothing was added. Without `quoteId` it uses the job's draft and opens it.
 */
export function useAddToQuote() {
  const { db } = useApp();
  const navigation = useNavigation();
  const priceMeasurement = useMeasurementPricing();

  const [addToQuote] = useAction(async ({ measurementId, quoteId }) => {
    const draftId = await priceMeasurement(await requireMeasurement(db, measurementId), quoteId);
    if (draftId && !quoteId) openRecord(navigation, "QuoteEditor", { quoteId: draftId });
    return draftId;
  });
  return addToQuote;
}
