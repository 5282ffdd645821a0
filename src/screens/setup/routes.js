export const setupRoutes = {};
