export const jobRoutes = {
  Job: () => require("./JobScreen").JobScreen,
};
