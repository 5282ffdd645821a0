// The forms that are opened from inside another editor. Each screen's own test file covers its main form.
import { screen } from "@testing-library/react-native";
import { openDraft } from "../support/quoteEditor";
import { openRoute } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { chooseMenuItem, fillIn, tap } from "../support/user";

async function openTemplateForm() {
  await openRoute("MeasurementEditor");
  await tap("Templates");
  await tap("Save this shape as a template");
}

test.each([
  ["section", () => chooseMenuItem("Add a section"), "Section name", "Kitchen", "Save"],
  ["agreed total", () => chooseMenuItem("Agreed total"), "Total agreed, VAT included", "9000", "Set the discount"],
  ["template", openTemplateForm, "Template name", "Bay window", "Save"],
])("the %s form keeps its contents on a full disk", async (formName, openForm, fieldLabel, text, buttonName) => {
  const { appDriver } = await openDraft();
  await openForm();
  await fillIn(fieldLabel, text);
  await fillStorage(appDriver);
  await tap(buttonName);
  expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(text);
});
