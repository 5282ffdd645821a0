import { adjustPrices } from "../../src/actions/adjustPrices";
import { createTestApp } from "../support/createTestApp";
import { createTestItem, getPricesByName } from "../support/priceItems";

test("only the selected prices change", async () => {
  const app = await createTestApp();
  const glassId = await createTestItem(app.db, { name: "Glass", unitPrice: "1000" });
  await createTestItem(app.db, { name: "Rail", unitPrice: "400" });

  await adjustPrices(app, { itemIds: [glassId], changePct: "15" });

  expect(await getPricesByName(app.db)).toEqual({ Glass: "1150", Rail: "400" });
});

test("no price changes when one would pass the largest amount", async () => {
  const app = await createTestApp();
  const itemIds = [
    await createTestItem(app.db, { name: "Glass", unitPrice: "1000" }),
    await createTestItem(app.db, { name: "Tower", unitPrice: "1000000000000" }),
  ];

  await expect(adjustPrices(app, { itemIds, changePct: "1" })).rejects.toMatchObject({ params: { name: "Tower" } });

  expect(await getPricesByName(app.db)).toEqual({ Glass: "1000", Tower: "1000000000000" });
});
