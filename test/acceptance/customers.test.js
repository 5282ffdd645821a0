import { screen } from "@testing-library/react-native";
import { createCustomer, getCustomer, setCustomerArchived } from "../../src/db/customers";
import { createTestApp } from "../support/createTestApp";
import { createMeasuredJob } from "../support/jobFixtures";
import { createDraftFixture } from "../support/quoteFixtures";
import { getCurrentRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { chooseMenuItem, doubleTap, fillIn, tap } from "../support/user";

const NAME = "Ayşe Işık";

async function openCustomers({ phone = "0555 000 00 00", arrange } = {}) {
  const app = await createTestApp();
  const customerId = await createCustomer(app.db, { name: NAME, phone });
  await arrange?.(app, customerId);
  const renderedApp = await renderApp(app);
  await tap("Customers");
  return { ...renderedApp, customerId };
}

async function openCustomer(options) {
  const app = await openCustomers(options);
  await tap(NAME);
  return app;
}

describe("the list", () => {
  test("invites the user to add the first customer", async () => {
    await renderApp();
    await tap("Customers");
    expect(screen.getByText("No customers yet")).toBeOnTheScreen();
  });

  test("is searched without regard to Turkish letters", async () => {
    await openCustomers({ arrange: ({ db }) => createCustomer(db, { name: "Hill School" }) });
    await fillIn("Name, phone or job", "isik");
    expect(screen.getByText(NAME)).toBeOnTheScreen();
    expect(screen.queryByText("Hill School")).toBeNull();
  });

  test("says when a search finds nothing", async () => {
    await openCustomers();
    await fillIn("Name, phone or job", "xyz");
    expect(screen.getByText("Nothing matches “xyz”.")).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  async function startNewCustomer() {
    const app = await openCustomers();
    await tap("Add customer");
    await fillIn("Name", "Hill School");
    return app;
  }

  test("opens the new customer's card", async () => {
    await startNewCustomer();
    await fillIn("Address", "12 Park Road");
    await tap("Save");
    expect(screen.getByText("12 Park Road")).toBeOnTheScreen();
  });

  test("adds the new customer to the list", async () => {
    await startNewCustomer();
    await tap("Save");
    await tap("Back");
    expect(screen.getByRole("button", { name: "Hill School" })).toBeOnTheScreen();
  });

  test("needs a name", async () => {
    await startNewCustomer();
    await fillIn("Name", "  ");
    await tap("Save");
    expect(screen.getByText("Fill this in.")).toBeOnTheScreen();
  });

  test("warns that a number exists", async () => {
    await startNewCustomer();
    await fillIn("Phone", "+90 555 000 0000");
    expect(screen.getByText("Ayşe Işık already has this number.")).toBeOnTheScreen();
  });

  test("saves a number that exists", async () => {
    const { db } = await startNewCustomer();
    await fillIn("Phone", "+90 555 000 0000");
    await tap("Save");
    expect(await db.getAll("SELECT id FROM customers")).toHaveLength(2);
  });

  test("creates one customer on a double tap", async () => {
    const { db } = await startNewCustomer();
    await doubleTap("Save");
    expect(await db.getAll("SELECT id FROM customers WHERE name = 'Hill School'")).toHaveLength(1);
  });

  test("keeps the form on a full disk", async () => {
    const { appDriver } = await startNewCustomer();
    await fillStorage(appDriver);
    await tap("Save");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Hill School");
  });

  test("asks before typed text is discarded", async () => {
    await startNewCustomer();
    await tap("Back");
    await tap("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Hill School");
  });

  test("returns to the card with the change", async () => {
    await openCustomer();
    await tap("Edit customer");
    await fillIn("Note", "Ring twice");
    await tap("Save");
    expect(screen.getByText("Ring twice")).toBeOnTheScreen();
  });
});

describe("the card", () => {
  test("shows the customer's jobs and quotes with their statuses", async () => {
    async function arrange(app, customerId) {
      await createMeasuredJob(app, customerId);
      await createDraftFixture(app, { customerId });
    }
    await openCustomer({ arrange });
    for (const text of ["Balcony", "Q-2026-0001", "Draft"]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("calls the customer", async () => {
    const { services } = await openCustomer();
    await tap("Call");
    expect(services.device.calledPhones).toEqual(["0555 000 00 00"]);
  });

  test("opens the WhatsApp chat of the international number", async () => {
    const { services } = await openCustomer();
    await tap("WhatsApp");
    expect(services.sharing.chats).toEqual([{ text: "", phone: "905550000000" }]);
  });

  test("says when WhatsApp is not installed", async () => {
    await openCustomer({ arrange: ({ services }) => services.sharing.setWhatsAppInstalled(false) });
    await tap("WhatsApp");
    expect(screen.getByText("WhatsApp is not on this phone")).toBeOnTheScreen();
  });

  test("says when the number cannot be read", async () => {
    await openCustomer({ phone: "123" });
    await tap("WhatsApp");
    expect(screen.getByText("Check the number, or your country in Settings")).toBeOnTheScreen();
  });

  test("starts one quote on a double tap", async () => {
    const { db, customerId } = await openCustomer();
    await doubleTap("New quote");
    expect(await db.getAll("SELECT customerId FROM quotes")).toEqual([{ customerId }]);
  });
});

describe("deleting and archiving", () => {
  test("acceptance check 11: deleting a customer with a quote is refused, and archiving is offered", async () => {
    const { db, customerId } = await openCustomer({
      arrange: (app, id) => createDraftFixture(app, { customerId: id }),
    });
    await chooseMenuItem("Delete customer");
    expect(screen.getByText("This customer cannot be deleted")).toBeOnTheScreen();
    await tap("Archive instead");
    expect(await getCustomer(db, customerId)).toMatchObject({ name: NAME, archived: true });
  });

  test("the confirmation lists the records that are deleted with the customer", async () => {
    await openCustomer({ arrange: createMeasuredJob });
    await chooseMenuItem("Delete customer");
    expect(
      screen.getByText("This also deletes 1 job, 2 measurements and 1 photo, and cannot be undone."),
    ).toBeOnTheScreen();
  });

  test("a confirmed deletion returns to the list without the customer", async () => {
    await openCustomer({ arrange: createMeasuredJob });
    await chooseMenuItem("Delete customer");
    await tap("Delete customer");
    expect(getCurrentRoute().name).toBe("Customers");
    expect(await screen.findByText("No customers yet")).toBeOnTheScreen();
  });

  test("a cancelled deletion keeps the customer", async () => {
    const { db, customerId } = await openCustomer();
    await chooseMenuItem("Delete customer");
    await tap("Cancel");
    expect(await getCustomer(db, customerId)).not.toBeNull();
  });

  test("an archived customer leaves the list", async () => {
    await openCustomer();
    await chooseMenuItem("Archive customer");
    await tap("Back");
    expect(screen.queryByText(NAME)).toBeNull();
  });

  test("an archived customer can be shown and restored", async () => {
    const { db, customerId } = await openCustomers({ arrange: (app, id) => setCustomerArchived(app.db, id, true) });
    await tap("Archived");
    await tap(NAME);
    await tap("Restore customer");
    expect((await getCustomer(db, customerId)).archived).toBe(false);
  });
});
