// The screens for a database that does not open are scenes of backup.js.
export const scenes = [
  {
    // The splash screen covers the first opening, so this state shows only when the database opens again.
    name: "reopening",
    data: "setup",
    prepare: ({ app }) => app.db.exec("DELETE FROM settings"),
    async steps({ t, press, setFaults }) {
      await setFaults({ readFault: "stall" });
      await press(t("common.retry"));
    },
  },
  {
    name: "crashRecovery",
    prepare: ({ app, ids }) => app.db.run("UPDATE quotes SET subtotal = 'invalid' WHERE id = ?", [ids.quotes.draft]),
    route: (ids) => ["QuoteEditor", { quoteId: ids.quotes.draft }],
    steps: ({ t, findText }) => findText(t("errors.crashTitle")).waitFor(),
    expectedError: /Invalid number/,
    hasLargeTextCheck: true,
  },
];
