import Big from "big.js";
import { getPriceItem, updatePriceItem } from "../../src/db/priceItems";
import { listSeededRows } from "../../src/db/seedRows";

// Invented prices in lira for some of the glass trade's items. The others stay unpriced, as on a real phone.
const PRICES = {
  toughenedGlass8: { unitPrice: "1000", wastePct: "10" },
  toughenedGlass10: { unitPrice: "1350", wastePct: "10" },
  tintedGlass8: { unitPrice: "1200", wastePct: "10" },
  laminatedGlass: { unitPrice: "1900", wastePct: "8" },
  doubleGlazedUnit: { unitPrice: "2400", wastePct: "5", minimumQuantity: "0.5" },
  aluminiumRail: { unitPrice: "450", wastePct: "5" },
  sideProfile: { unitPrice: "275" },
  baseChannel: { unitPrice: "950" },
  aluminiumHandrail: { unitPrice: "600" },
  brushSeal: { unitPrice: "25" },
  rollerSet: { unitPrice: "325" },
  panelLock: { unitPrice: "400" },
  pleatedBlind: { unitPrice: "750" },
  glazingFitting: { unitPrice: "300" },
  balustradeFitting: { unitPrice: "350" },
  glazingService: { unitPrice: "500" },
};

/** Prices the seeded items, and returns every one of them by its seedKey. */
export async function addSamplePrices(db, { priceFactor, settings: { currency } }) {
  const items = {};
  for (const { id, seedKey } of await listSeededRows(db, "priceItems")) {
    const fields = PRICES[seedKey];
    if (fields) {
      const unitPrice = new Big(fields.unitPrice).times(priceFactor).toFixed();
      await updatePriceItem(db, id, { ...fields, unitPrice, currency });
    }
    items[seedKey] = await getPriceItem(db, id);
  }
  return items;
}
