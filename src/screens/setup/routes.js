export const setupRoutes = {
  Setup: () => require("./SetupScreen").SetupScreen,
};
