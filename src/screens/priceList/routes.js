export const priceListRoutes = {};
