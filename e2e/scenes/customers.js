import { createMenuSteps } from "../support/steps";

const getCustomerRoute = (key) => (ids) => ["Customer", { customerId: ids.customers[key] }];
const getJobRoute = (key) => (ids) => ["Job", { jobId: ids.jobs[key] }];

async function addCustomerWithJob({ app, load }) {
  const customerId = await load("db/customers").createCustomer(app.db, { name: "Ayşe Işık", phone: "0555 000 00 00" });
  const jobId = await load("db/jobs").createJob(app.db, { customerId, reference: "34 ABC 123" });
  await load("db/measurements").createMeasurement(app.db, { jobId, shape: "length", dimensions: { a: "420" } });
  return { customerId, jobId };
}

async function openCustomerPicker({ t, press }) {
  await press(t("quotes.new"));
}

async function openJobPicker({ t, press }) {
  await press(t("addToQuote.action"));
}

const customerListScenes = [
  { name: "list" },
  { name: "listEmpty", data: "setup" },
  { name: "listLoading", faults: { readFault: "stall", readMatch: "FROM customers" } },
  { name: "listError", faults: { readFault: "fail", readMatch: "FROM customers" } },
  { name: "listNoResults", steps: ({ t, fill }) => fill(t("customers.search"), "xyz") },
  { name: "listArchived", steps: ({ t, press }) => press(t("customers.archived")) },
];

const editorScenes = [
  { name: "editorInvalid", steps: ({ t, press }) => press(t("common.save")) },
  {
    name: "editorDuplicate",
    prepare: addCustomerWithJob,
    async steps({ t, fill }) {
      await fill(t("customer.name"), "Mehmet Işık");
      await fill(t("customer.phone"), "0555 000 00 00");
    },
  },
  {
    name: "editorStorageFull",
    faults: { isStorageFull: true },
    async steps({ t, fill, press }) {
      await fill(t("customer.name"), "Mehmet Işık");
      await press(t("common.save"));
    },
  },
  {
    name: "editorDiscard",
    async steps({ t, fill, press }) {
      await fill(t("customer.name"), "Mehmet Işık");
      await press(t("common.back"));
    },
  },
];

export const scenes = [
  ...customerListScenes.map((scene) => ({ route: "Customers", ...scene })),
  ...editorScenes.map((scene) => ({ route: "CustomerEditor", ...scene })),

  { name: "card", route: getCustomerRoute("main") },
  { name: "cardLongName", route: getCustomerRoute("longName"), hasLargeTextCheck: true },
  { name: "cardArchived", route: getCustomerRoute("archived") },
  {
    name: "cardEmpty",
    prepare: async ({ app, load }) => ({
      customerId: await load("db/customers").createCustomer(app.db, { name: "Hill School" }),
    }),
    route: ({ customerId }) => ["Customer", { customerId }],
  },
  {
    name: "cardError",
    route: getCustomerRoute("main"),
    faults: { readFault: "fail", readMatch: "quotes" },
    height: 1000,
  },
  { name: "cardMissing", route: () => ["Customer", { customerId: "deleted" }] },
  { name: "cardMenu", route: getCustomerRoute("main"), steps: ({ t, press }) => press(t("common.more")) },
  { name: "deleteRefused", route: getCustomerRoute("main"), steps: createMenuSteps("customer.delete") },
  {
    name: "deleteDialog",
    prepare: addCustomerWithJob,
    route: ({ customerId }) => ["Customer", { customerId }],
    steps: createMenuSteps("customer.delete"),
  },

  { name: "job", route: getJobRoute("balcony"), height: 1300, hasLargeTextCheck: true },
  { name: "jobEmpty", route: getJobRoute("empty"), height: 1000 },
  { name: "jobError", route: getJobRoute("balcony"), faults: { readFault: "fail", readMatch: "FROM jobs" } },
  { name: "jobNew", route: getCustomerRoute("main"), steps: ({ t, press }) => press(t("job.new")) },
  { name: "jobEditor", route: getJobRoute("balcony"), steps: createMenuSteps("job.edit") },
  { name: "jobDeleteRefused", route: getJobRoute("balcony"), steps: createMenuSteps("job.delete") },
  {
    name: "jobDeleteDialog",
    prepare: addCustomerWithJob,
    route: ({ jobId }) => ["Job", { jobId }],
    steps: createMenuSteps("job.delete"),
  },

  { name: "picker", steps: openCustomerPicker },
  { name: "pickerEmpty", data: "setup", steps: openCustomerPicker },
  {
    name: "pickerNew",
    hasLargeTextCheck: true,
    prepare: addCustomerWithJob,
    async steps(controls) {
      const { t, fill } = controls;
      await openCustomerPicker(controls);
      await fill(t("customers.pickerName"), "Mehmet Işık");
      await fill(t("customers.pickerPhone"), "0555 000 00 00");
    },
  },
  {
    name: "jobPicker",
    route: (ids) => ["MeasurementEditor", { measurementId: ids.measurements.workshop }],
    steps: openJobPicker,
  },
];
