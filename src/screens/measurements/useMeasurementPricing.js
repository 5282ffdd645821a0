import { addMeasurementToQuote } from "../../actions/measurements";
import { useShowModal } from "../../components/modals/ModalProvider";
import { requireDraft } from "../../db/quotes";
import { AppError } from "../../domain/appError";
import {
  applyTypedQuantities,
  isTypedQuantityRequired,
  listLineRules,
  listMatchingUnits,
} from "../../domain/measurementLines";
import { useApp, useSettings } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { JobPickerModal } from "../jobs/JobPickerModal";
import { PriceItemPickerModal } from "../priceList/PriceItemPickerModal";
import { TypedQuantityModal } from "./TypedQuantityModal";

function reportInactiveItems(kit, { t }) {
  const names = kit.items.filter(({ priceItem }) => !priceItem.active).map(({ priceItem }) => priceItem.name);
  if (names.length > 0) showToast(t("addToQuote.inactiveItems"), { type: "info", message: names.join(", ") });
}

/**
 * Returns `priceMeasurement(measurement, quoteId?)`, which asks for a job if it needs one, an item or a kit, and any
 * quantity that the shape lacks. It then saves the measurement with its lines and resolves to the quote's id.
 * If the user cancels, it stores nothing and resolves to undefined.
 */
export function useMeasurementPricing() {
  const app = useApp();
  const showModal = useShowModal();
  const defaultCurrency = useSettings((settings) => settings.currency);

  async function addSelection(measurement, selection, quoteId) {
    async function addLines(rules) {
      if (rules.length === 0) throw new AppError("addToQuote.noLines");
      const draftId = await addMeasurementToQuote(app, { measurement, rules, quoteId });
      if (selection.kit) reportInactiveItems(selection.kit, app.format);
      return draftId;
    }

    const rules = listLineRules(measurement, selection);
    const typedRules = rules.filter((rule) => isTypedQuantityRequired(measurement, rule));
    if (typedRules.length === 0) return addLines(rules);
    return showModal(TypedQuantityModal, {
      measurement,
      rules: typedRules,
      isKit: Boolean(selection.kit),
      onSubmit: (quantities) => addLines(applyTypedQuantities(rules, typedRules, quantities)),
    });
  }

  return async function priceMeasurement(measurement, quoteId) {
    const draft = quoteId ? await requireDraft(app.db, quoteId) : null;
    const jobId = measurement.jobId ?? (draft ? draft.jobId : await showModal(JobPickerModal));
    if (!draft && !jobId) return undefined;

    const selection = await showModal(PriceItemPickerModal, {
      currency: draft?.currency ?? defaultCurrency,
      preferredUnits: listMatchingUnits(measurement),
      shouldOfferKits: true,
    });
    return selection && addSelection({ ...measurement, jobId }, selection, quoteId);
  };
}
