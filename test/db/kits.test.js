import { createKit, deleteKit, getKit, listKits, updateKit } from "../../src/db/kits";
import { getPriceItem } from "../../src/db/priceItems";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";

let db;
let glassItem;
let frameItem;

beforeEach(async () => {
  ({ db } = await createTestApp());
  glassItem = { priceItemId: await createTestItem(db, { name: "Glass" }), basis: "area", factor: "1" };
  frameItem = { priceItemId: await createTestItem(db, { name: "Frame", unit: "kg" }), basis: "edge", factor: "4.71" };
});

test("a kit returns its items in order, each with its price item", async () => {
  const id = await createKit(db, { name: "Window", items: [glassItem, frameItem] });
  expect((await getKit(db, id)).items).toMatchObject([
    { priceItem: { name: "Glass", active: true }, basis: "area", factor: "1" },
    { priceItem: { name: "Frame", unit: "kg" }, basis: "edge", factor: "4.71" },
  ]);
});

test("kits are listed by name with their own items", async () => {
  await createKit(db, { name: "Window", items: [glassItem] });
  await createKit(db, { name: "Çerçeve", items: [frameItem] });
  expect(await listKits(db)).toMatchObject([
    { name: "Çerçeve", items: [{ basis: "edge" }] },
    { name: "Window", items: [{ basis: "area" }] },
  ]);
});

test("an update replaces the name and the items", async () => {
  const id = await createKit(db, { name: "Window", items: [glassItem] });
  await updateKit(db, id, { name: "Door", items: [frameItem] });
  expect(await getKit(db, id)).toMatchObject({ name: "Door", items: [{ basis: "edge" }] });
});

test("a failed update leaves the kit unchanged", async () => {
  const id = await createKit(db, { name: "Window", items: [glassItem] });
  await expect(updateKit(db, id, { name: "Door", items: [{ ...frameItem, priceItemId: "missing" }] })).rejects.toThrow(
    "FOREIGN KEY",
  );
  expect(await getKit(db, id)).toMatchObject({ name: "Window", items: [{ basis: "area" }] });
});

test("deleting a kit keeps its price items", async () => {
  await deleteKit(db, await createKit(db, { name: "Window", items: [glassItem] }));
  expect(await getPriceItem(db, glassItem.priceItemId)).not.toBeNull();
});
