import { z } from "zod";
import { MAX_QUANTITY } from "../domain/limits";
import { KIT_BASES } from "../domain/priceItem";
import { createDecimalRule, createTextRule } from "./fieldRules";

export const MAX_KIT_ITEMS = 50;

export function createKitSchema(format) {
  const item = z
    .object({
      priceItem: z.object({ id: z.string() }),
      basis: z.enum(KIT_BASES),
      factor: createDecimalRule(format, { max: MAX_QUANTITY, isPositive: true }),
    })
    .transform(({ priceItem, basis, factor }) => ({ priceItemId: priceItem.id, basis, factor }));
  return z.object({
    name: createTextRule(format, { isRequired: true }),
    items: z.array(item).min(1, format.t("kits.itemsRequired")).max(MAX_KIT_ITEMS),
  });
}
