export const quoteEditorRoutes = {};
