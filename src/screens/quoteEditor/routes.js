export const quoteEditorRoutes = {
  QuoteEditor: () => require("./QuoteEditorScreen").QuoteEditorScreen,
};
