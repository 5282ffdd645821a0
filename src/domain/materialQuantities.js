import Big from "big.js";
import { getPctFactor, roundQuantity } from "./decimal";
import { isSection } from "./quoteTotals";
import { isTimeUnit } from "./units";

/** A free-text line has no `itemKind`, so it counts as material unless its unit is one of time. */
function isMaterialLine(line) {
  if (isSection(line) || line.isOptional) return false;
  return line.itemKind ? line.itemKind === "material" : !isTimeUnit(line.unit);
}

/**
 * Adds up the material lines that share a description and unit, in order of first appearance.
 * Returns `[{ description, unit, quantity, wasteQuantity, totalQuantity }]`, where the first two add up to the third.
 *
 * @param lines quote lines, each with the `itemKind` of its price item, or null
 */
export function sumMaterialQuantities(lines) {
  const materials = new Map();
  for (const { description, unit, quantity, wastePct } of lines.filter(isMaterialLine)) {
    const key = `${unit}:${description}`;
    const sums = materials.get(key) ?? { quantity: new Big(0), totalQuantity: new Big(0) };
    materials.set(key, {
      description,
      unit,
      quantity: sums.quantity.plus(quantity),
      totalQuantity: sums.totalQuantity.plus(getPctFactor(wastePct).times(quantity)),
    });
  }
  return [...materials.values()].map((material) => {
    const quantity = roundQuantity(material.quantity);
    const totalQuantity = roundQuantity(material.totalQuantity);
    return { ...material, quantity, wasteQuantity: totalQuantity.minus(quantity), totalQuantity };
  });
}
