export const customerRoutes = {
  Customers: () => require("./CustomersScreen").CustomersScreen,
  Customer: () => require("./CustomerScreen").CustomerScreen,
  CustomerEditor: () => require("./CustomerEditorScreen").CustomerEditorScreen,
};
