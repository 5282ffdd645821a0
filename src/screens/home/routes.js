export const homeRoutes = {
  Home: () => require("./HomeScreen").HomeScreen,
};
