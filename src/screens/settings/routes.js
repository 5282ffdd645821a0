export const settingsRoutes = {
  Settings: () => require("./SettingsScreen").SettingsScreen,
  CompanySettings: () => require("./CompanySettingsScreen").CompanySettingsScreen,
  QuoteDefaults: () => require("./QuoteDefaultsScreen").QuoteDefaultsScreen,
  TermsSettings: () => require("./TermsSettingsScreen").TermsSettingsScreen,
};
