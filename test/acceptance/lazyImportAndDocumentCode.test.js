import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp";

function mockFailEvaluation(moduleName) {
  throw new Error(`${moduleName} was evaluated`);
}

jest.mock("../../src/formats/priceListFile", () => mockFailEvaluation("priceListFile"));
jest.mock("iconv-lite", () => mockFailEvaluation("iconv-lite"));
jest.mock("papaparse", () => mockFailEvaluation("papaparse"));
jest.mock("../../src/documents/markup", () => mockFailEvaluation("markup"));

test("Home opens without evaluating the import or the document code", async () => {
  await renderApp();
  expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
});
