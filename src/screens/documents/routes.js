export const documentRoutes = {
  QuotePreview: () => require("./QuotePreviewScreen").QuotePreviewScreen,
  WorkshopSheet: () => require("./WorkshopSheetScreen").WorkshopSheetScreen,
};
