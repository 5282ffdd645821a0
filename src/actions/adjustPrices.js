import Big from "big.js";
import { getPriceItems, updatePriceItems } from "../db/priceItems";
import { AppError } from "../domain/appError";
import { forEachChunk } from "../domain/chunkedWork";
import { MAX_AMOUNT } from "../domain/limits";
import { adjustPrice } from "../domain/priceAdjustment";

function adjustItem(item, changePct) {
  const unitPrice = adjustPrice(item.unitPrice, changePct);
  if (new Big(unitPrice).gt(MAX_AMOUNT)) throw new AppError("priceAdjustment.tooLarge", { name: item.name });
  return { ...item, unitPrice };
}

/** Changes the prices of the priced items `itemIds` by the signed `changePct`, in one transaction. */
export function adjustPrices({ db }, { itemIds, changePct }) {
  return db.runInTransaction((tx) =>
    forEachChunk(itemIds, async (ids) => {
      const items = await getPriceItems(tx, ids);
      await updatePriceItems(
        tx,
        items.map((item) => adjustItem(item, changePct)),
      );
    }),
  );
}
