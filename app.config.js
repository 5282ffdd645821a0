const en = require("./src/i18n/en.json");
const tr = require("./src/i18n/tr.json");
const { version } = require("./package.json");

// `npm run dev`, `npm run android` and `npm run ios` set this. Only a development build may reach the network, and it
// has its own id so that it can be installed beside the release without touching its data.
const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = isDevelopment ? "app.tapeline.quotes.dev" : "app.tapeline.quotes";

const ACCENT_COLOR = "#5856D6";

const NETWORK_PERMISSIONS = ["android.permission.INTERNET", "android.permission.ACCESS_NETWORK_STATE"];

// Added by Expo's template, or merged from libraries: expo-notifications brings in Firebase and ShortcutBadger.
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WAKE_LOCK",
  "android.permission.READ_APP_BADGE",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function getUsageDescriptions({ systemPrompts }) {
  return {
    NSCameraUsageDescription: systemPrompts.camera,
    NSPhotoLibraryUsageDescription: systemPrompts.photos,
    // The share sheet's "Save Image" needs this.
    NSPhotoLibraryAddUsageDescription: systemPrompts.savePhotos,
  };
}

module.exports = {
  name: isDevelopment ? "Tapeline Dev" : "Tapeline",
  slug: "tapeline",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: ACCENT_COLOR,
  icon: "./assets/icon.png",
  locales: { en: { ios: getUsageDescriptions(en) }, tr: { ios: getUsageDescriptions(tr) } },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...getUsageDescriptions(en),
      LSApplicationQueriesSchemes: ["whatsapp"],
      ...(!isDevelopment && { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } }),
    },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: ACCENT_COLOR,
      foregroundImage: "./assets/adaptiveIcon.png",
      monochromeImage: "./assets/adaptiveIcon.png",
    },
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopment ? [] : NETWORK_PERMISSIONS)],
  },
  plugins: [
    // The mods of the first plugin run last, so these two see what the libraries' plugins have added.
    "./plugins/withAndroidPrivacy",
    ["./plugins/withIosPrivacy", { isDevelopment }],
    ["expo-build-properties", { android: { manifestQueries: { package: ["com.whatsapp", "com.whatsapp.w4b"] } } }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: ["en", "tr"] }],
    ["expo-notifications", { icon: "./assets/notificationIcon.png", color: ACCENT_COLOR }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 180,
        backgroundColor: "#F2F2F7",
        dark: { image: "./assets/splashDark.png", backgroundColor: "#0E0E13" },
      },
    ],
  ],
};
