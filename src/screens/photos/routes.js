export const photoRoutes = {
  PhotoEditor: () => require("./PhotoEditorScreen").PhotoEditorScreen,
};
