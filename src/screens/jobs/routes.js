export const jobRoutes = {};
