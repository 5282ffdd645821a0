export const priceListRoutes = {
  PriceList: () => require("./PriceListScreen").PriceListScreen,
  PriceItemEditor: () => require("./PriceItemEditorScreen").PriceItemEditorScreen,
  PriceAdjustment: () => require("./PriceAdjustmentScreen").PriceAdjustmentScreen,
  PriceImport: () => require("./import/PriceImportScreen").PriceImportScreen,
  Kits: () => require("./kits/KitsScreen").KitsScreen,
  KitEditor: () => require("./kits/KitEditorScreen").KitEditorScreen,
};
