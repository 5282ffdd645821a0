import { screen, within } from "@testing-library/react-native";
import { createAppWithJob } from "../support/jobFixtures";
import { getPhoneLayout, setWindowSize } from "../support/phoneLayout";
import { createTestPhoto } from "../support/photos";
import { openDraft } from "../support/quoteEditor";
import { FITTING_LINE } from "../support/quoteFixtures";
import { openRoute, renderApp } from "../support/renderApp";
import { tap } from "../support/user";

beforeEach(() => setWindowSize({ width: 390, height: 844 }));

test("the discount field keeps most of its width beside its switch", async () => {
  await openDraft();
  await tap(/^Discount/);
  expect(getPhoneLayout(screen.getByLabelText("Discount")).width).toBeGreaterThan(200);
});

test("the measurement's unit switch stands beside its quantity", async () => {
  await renderApp();
  await openRoute("MeasurementEditor");
  await tap("L");
  expect(getPhoneLayout(screen.getByLabelText("Measured by")).left).toBeGreaterThan(150);
});

test("the photo editor's toolbar leaves the photo most of a short screen", async () => {
  setWindowSize({ width: 320, height: 568 });
  const { app, jobId } = await createAppWithJob();
  const photoId = await createTestPhoto(app, jobId);
  await renderApp(app);
  await openRoute("PhotoEditor", { photoId });
  expect(getPhoneLayout(await screen.findByTestId("photoArea")).height).toBeGreaterThan(360);
});

test("a long total moves below its label instead of breaking", async () => {
  setWindowSize({ width: 320, height: 568 });
  await openDraft({ lines: [{ ...FITTING_LINE, quantity: "1000", unitPrice: "12345678" }] });
  const total = within(screen.getByLabelText("Total: ₺12,345,678,000.00")).getByText("₺12,345,678,000.00");
  expect(getPhoneLayout(total).height).toBe(30);
});
