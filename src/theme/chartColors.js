/** The fills of the results chart. Each has a contrast of at least 3:1 on a card in both themes. */
export const chartColors = { approved: "#1F9D57", lost: "#E0554B", pending: "#7E7CEB" };
