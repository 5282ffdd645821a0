import { screen } from "@testing-library/react-native";
import { createTestApp } from "../support/createTestApp";
import { typeFields } from "../support/keypad";
import { createTestItem } from "../support/priceItems";
import { renderApp } from "../support/renderApp";
import { fillIn, getTapCount, pressReturnKey, tap } from "../support/user";

test("the short path from Home to the share hand-off takes at most 9 taps", async () => {
  const app = await createTestApp();
  await createTestItem(app.db, { name: "Glass panel", unitPrice: "1000" });
  const { services } = await renderApp(app);
  const initialTapCount = getTapCount();

  await tap("New quote");
  expect(screen.getByLabelText("Customer name")).toHaveProp("autoFocus", true);
  await fillIn("Customer name", "Park Apartments");
  await pressReturnKey("Customer name");
  await fillIn("Phone (optional)", "0555 000 00 00");
  await tap("Add customer");
  await tap("Measure");
  await typeFields("120", "250", "3");
  await tap("Add to quote");
  await tap("Glass panel");
  await tap("Send");
  await screen.findByText("Mark as sent?");

  expect(services.sharing.shares).toHaveLength(1);
  expect(services.printing.documents[0].html).toContain("₺9,000.00");
  expect(getTapCount() - initialTapCount).toBeLessThanOrEqual(9);
});
