import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { createAppWithJob } from "../../support/jobFixtures";
import { layOutPhoto } from "../../support/photoEditor";
import { createTestPhoto } from "../../support/photos";
import { openRoute, renderApp } from "../../support/renderApp";
import { tap } from "../../support/user";

test("the photo editor's menu opens on a short screen", async () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
  const { app, jobId } = await createAppWithJob();
  const photoId = await createTestPhoto(app, jobId);
  await renderApp(app);
  await openRoute("PhotoEditor", { photoId });
  await layOutPhoto();

  await tap("More actions");

  expect(screen.getByText("Add a dimension line")).toBeOnTheScreen();
});
