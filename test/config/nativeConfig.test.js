import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

function runNode(args, env) {
  const environment = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    ...env,
  };
  return JSON.parse(execFileSync(process.execPath, args, { env: environment, maxBuffer: 2 ** 26 }));
}

function generateConfig(env) {
  const config = runNode([require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"], env);
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, ...ios };
}

/** Returns the permissions in the manifests of the libraries that are linked on Android. */
function listLibraryPermissions() {
  const runAutolinking = (command) =>
    runNode([require.resolve("expo/bin/autolinking"), command, "--platform", "android", "--json"]);
  const expoDirectories = runAutolinking("resolve").modules.flatMap(({ projects }) =>
    projects.map((item) => item.sourceDir),
  );
  const otherDirectories = Object.values(runAutolinking("react-native-config").dependencies).map(
    ({ platforms }) => platforms.android?.sourceDir,
  );
  return [...expoDirectories, ...otherDirectories]
    .map((directory) => `${directory}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, "utf8").matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

function listGrantedPermissions(manifest, libraryPermissions = []) {
  const declarations = manifest["uses-permission"].map(({ $ }) => $);
  const removed = declarations.filter((item) => item["tools:node"] === "remove").map((item) => item["android:name"]);
  const all = new Set([...declarations.map((item) => item["android:name"]), ...libraryPermissions]);
  return [...all].filter((name) => !removed.includes(name)).sort();
}

describe("the default configuration", () => {
  let release;
  beforeAll(() => {
    release = generateConfig();
  });

  test("Android has only the permissions in use, those of linked libraries included", () => {
    expect(listGrantedPermissions(release.manifest, listLibraryPermissions())).toEqual([
      "android.permission.CAMERA",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("the storage permission, which the camera needs there, ends at Android 9", () => {
    const { $ } = release.manifest["uses-permission"].find((item) => item.$["android:name"].includes("WRITE_EXTERNAL"));
    expect($["android:maxSdkVersion"]).toBe("28");
  });

  test("Android has no cloud backup and no device transfer", () => {
    expect(release.manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test("Android can detect both WhatsApp apps", () => {
    const packageNames = release.manifest.queries[0].package.map(({ $ }) => $["android:name"]);
    expect(packageNames).toEqual(["com.whatsapp", "com.whatsapp.w4b"]);
  });

  test("iOS can detect WhatsApp", () => {
    expect(release.infoPlist.LSApplicationQueriesSchemes).toEqual(["whatsapp"]);
  });

  test("iOS has no entitlement, push included", () => {
    expect(release.entitlements).toEqual({});
  });

  test("iOS asks only for the camera and photos", () => {
    expect(Object.keys(release.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([
      "NSCameraUsageDescription",
      "NSPhotoLibraryUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
    ]);
  });

  test("the camera prompt is translated into Turkish", () => {
    expect(release.config.locales.tr.ios.NSCameraUsageDescription).toContain("kamerayı kullanır");
  });
});

test("a development build opts in to the network", () => {
  const { manifest } = generateConfig({ APP_VARIANT: "development" });
  expect(listGrantedPermissions(manifest)).toContain("android.permission.INTERNET");
});
