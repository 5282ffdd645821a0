import { screen } from "@testing-library/react-native";
import { addQuoteSample } from "../../dev/sampleData/addQuoteSample";
import { QUOTE_SAMPLES } from "../../dev/sampleData/quoteSamples";
import { createTestApp } from "../support/createTestApp";
import { createAppWithJob } from "../support/jobFixtures";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { tap } from "../support/user";

async function openSheet(app, jobId) {
  await renderApp(app);
  await openRoute("WorkshopSheet", { jobId });
}

async function openSampleSheet() {
  const app = await createTestApp();
  const { jobId } = await addQuoteSample(app, QUOTE_SAMPLES.onePage);
  await openSheet(app, jobId);
  return app.services;
}

test("the workshop sheet goes to WhatsApp without the customer as recipient", async () => {
  const { sharing } = await openSampleSheet();
  await tap("Share to WhatsApp");
  expect(sharing.shares).toMatchObject([
    {
      fileName: "Workshop sheet Park Apartments, flat 4 Balcony.pdf",
      text: "Workshop sheet: Park Apartments, flat 4, Balcony",
      phone: null,
    },
  ]);
});

test("the workshop sheet can be shared elsewhere", async () => {
  const { sharing } = await openSampleSheet();
  await tap("Share elsewhere");
  expect(sharing.shares).toMatchObject([{ target: "shareSheet", title: "Workshop sheet" }]);
});

test("an empty job's workshop sheet leads to a new measurement", async () => {
  const { app, jobId } = await createAppWithJob();
  await openSheet(app, jobId);
  expect(screen.getByText("Nothing for the workshop yet")).toBeOnTheScreen();
  await tap("New measurement");
  expect(getCurrentRoute()).toMatchObject({ name: "MeasurementEditor", params: { jobId } });
});
