import { screen } from "@testing-library/react-native";
import { createAppWithJob } from "../support/jobFixtures";
import { openRoute, renderApp } from "../support/renderApp";

jest.mock("@shopify/react-native-skia", () => {
  throw new Error("Skia was evaluated");
});

test("Home and a job without photos open without evaluating Skia", async () => {
  const { app, jobId } = await createAppWithJob();
  await renderApp(app);
  await openRoute("Job", { jobId });
  expect(screen.getByText("Take a photo and write the measurements on it.")).toBeOnTheScreen();
});
