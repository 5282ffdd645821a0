const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const WRITE_STORAGE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9_API_LEVEL = "28";

const DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const EXCLUSIONS = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n");
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// Since Android 12, allowBackup="false" no longer stops a transfer to another device. These rules do.
function withoutDataExtraction(config) {
  const configWithRules = withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, "data_extraction_rules.xml"), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}

// expo-image-picker refuses to open the camera on Android 9 and older without this permission. Nothing else uses it.
function withStoragePermissionLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = manifest["uses-permission"].filter(
      ({ $ }) => $["android:name"] !== WRITE_STORAGE_PERMISSION,
    );
    const attributes = {
      "android:name": WRITE_STORAGE_PERMISSION,
      "android:maxSdkVersion": ANDROID_9_API_LEVEL,
      "tools:replace": "android:maxSdkVersion",
    };
    manifest["uses-permission"] = [...otherPermissions, { $: attributes }];
    return modConfig;
  });
}

module.exports = (config) => withStoragePermissionLimit(withoutDataExtraction(config));
