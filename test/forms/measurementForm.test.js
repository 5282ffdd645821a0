import {
  createMeasurementForm,
  getVisibleErrors,
  hasUnsavedChanges,
  listFormFields,
  loadMeasurementForm,
  readMeasurementForm,
} from "../../src/forms/measurementForm";
import { createNextForm, reduceMeasurementForm } from "../../src/forms/measurementFormReducer";

const NEXT = { type: "selectNextField" };
const ADD_OPENING = { type: "addOpening" };
const WINDOW = { id: "t1", name: "Window", shape: "rectangle", unit: "m2", hasHeight: false };
const BALCONY = { id: "t2", name: "Balcony", shape: "U", unit: "m2", hasHeight: true };
const applyTemplate = (template) => ({ type: "applyTemplate", template });

/** Applies `steps` to an empty form of `shape`. A string is typed key by key. */
function fillForm(shape, ...steps) {
  const actions = steps.flatMap((step) =>
    typeof step === "string" ? [...step].map((key) => ({ type: "pressKey", key })) : step,
  );
  return actions.reduce(reduceMeasurementForm, createMeasurementForm({ shape }));
}

const getMeasurement = (form) => readMeasurementForm(form).measurement;
const getErrors = (form) => getVisibleErrors(form, readMeasurementForm(form).errors);
const getFields = (form) => listFormFields(form).map(({ field }) => field);

describe("typing", () => {
  test("the first digit replaces the contents of a selected field", () => {
    expect(getMeasurement(fillForm("length", "120", NEXT, "3")).pieceCount).toBe(3);
  });

  test("an operator continues the contents of a selected field", () => {
    expect(getMeasurement(fillForm("length", "120", NEXT, NEXT, "+85")).dimensions).toEqual({ a: "205" });
  });

  test("changing the shape keeps what was typed and selects the first empty dimension", () => {
    const form = fillForm("rectangle", "300", NEXT, "200", { type: "selectShape", shape: "L" }, "60");
    expect(getMeasurement(form).dimensions).toEqual({ a: "300", b: "200", d: "60" });
  });

  test("a dimension that the shape does not use is not stored", () => {
    const form = fillForm("rectangle", "300", NEXT, "200", { type: "selectShape", shape: "circle" });
    expect(getMeasurement(form).dimensions).toEqual({ a: "300" });
  });
});

describe("height and openings", () => {
  test("a height replaces the depth of a U", () => {
    expect(getFields(fillForm("U", { type: "toggleHeight" }))).toEqual(["a", "b", "c", "h", "pieceCount"]);
  });

  test("a height makes a length an area", () => {
    expect(getMeasurement(fillForm("length", { type: "toggleHeight" })).unit).toBe("m2");
  });

  test("removing an opening keeps the ones after it", () => {
    const removeFirst = { type: "removeOpening", openingIndex: 0 };
    const form = fillForm("rectangle", ADD_OPENING, "90", NEXT, "210", ADD_OPENING, "50", NEXT, "40", removeFirst);
    expect(getMeasurement(form).openings).toEqual([{ width: "50", height: "40", count: 1 }]);
  });

  test("a shape without an area stores no openings", () => {
    const form = fillForm("rectangle", ADD_OPENING, "90", { type: "selectShape", shape: "length" });
    expect(getMeasurement(form).openings).toEqual([]);
  });
});

describe("templates", () => {
  test("a template replaces the label of the previous template", () => {
    expect(fillForm("L", applyTemplate(WINDOW), applyTemplate(BALCONY)).label).toBe("Balcony");
  });

  test("a template keeps a typed label", () => {
    const form = fillForm("L", { type: "setDetails", label: "Kitchen", note: "" }, applyTemplate(WINDOW));
    expect(form.label).toBe("Kitchen");
  });

  test("a template replaces the label that Save and next suggested", () => {
    const nextForm = createNextForm(fillForm("L", applyTemplate(WINDOW)));
    expect(reduceMeasurementForm(nextForm, applyTemplate(BALCONY)).label).toBe("Balcony");
  });

  test("the next form keeps the template's shape and height, without the dimensions", () => {
    expect(getMeasurement(createNextForm(fillForm("L", applyTemplate(BALCONY), "120")))).toMatchObject({
      shape: "U",
      label: "Balcony 2",
      dimensions: {},
    });
  });
});

describe("visible errors", () => {
  test("an empty field is not an error before a submit", () => {
    expect(getErrors(fillForm("rectangle", "120"))).toEqual({});
  });

  test("a submit selects the first empty field", () => {
    const form = fillForm("rectangle", "120", { type: "showErrors", errors: { b: "required" } });
    expect([form.activeField, getErrors(form)]).toEqual(["b", { b: "required" }]);
  });

  test("a zero is not an error while it is being typed", () => {
    expect(getErrors(fillForm("length", "0."))).toEqual({});
  });

  test("a zero is an error once the field is left", () => {
    expect(getErrors(fillForm("length", "0", NEXT))).toEqual({ a: "dimensionRange" });
  });
});

describe("unsaved changes", () => {
  const emptyForm = fillForm("rectangle");

  test("choosing a template alone is not a change", () => {
    expect(hasUnsavedChanges(fillForm("rectangle", applyTemplate(BALCONY)), emptyForm)).toBe(false);
  });

  test("a typed dimension is a change", () => {
    expect(hasUnsavedChanges(fillForm("rectangle", "1"), emptyForm)).toBe(true);
  });

  test("a typed label is a change", () => {
    const form = fillForm("rectangle", { type: "setDetails", label: "Front", note: "" });
    expect(hasUnsavedChanges(form, emptyForm)).toBe(true);
  });

  test("a label typed after choosing a template is a change", () => {
    const form = fillForm("rectangle", applyTemplate(WINDOW), { type: "setDetails", label: "Kitchen", note: "" });
    expect(hasUnsavedChanges(form, emptyForm)).toBe(true);
  });

  test("an opening typed before the dimensions is a change", () => {
    expect(hasUnsavedChanges(fillForm("rectangle", ADD_OPENING, "90"), emptyForm)).toBe(true);
  });

  test("a stored measurement reads back unchanged", () => {
    const measurement = getMeasurement(
      fillForm(
        "L",
        applyTemplate(BALCONY),
        "1.5",
        NEXT,
        "420",
        NEXT,
        "120",
        NEXT,
        "160",
        ADD_OPENING,
        "90",
        NEXT,
        "50",
      ),
    );
    expect(getMeasurement(loadMeasurementForm(measurement))).toEqual(measurement);
  });
});
