export const quoteRoutes = {
  Quotes: () => require("./QuotesScreen").QuotesScreen,
  RevisionComparison: () => require("./RevisionComparisonScreen").RevisionComparisonScreen,
  Results: () => require("../results/ResultsScreen").ResultsScreen,
};
