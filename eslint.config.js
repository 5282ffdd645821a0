const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Each directory of src/ may import itself and the directories listed for it.
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  data: [],
  i18n: ["domain", "data"],
  db: ["domain"],
  formats: ["domain", "i18n", "data"],
  documents: ["domain", "i18n", "theme"],
  drawing: ["domain", "i18n", "theme"],
  forms: ["domain"],
  services: ["domain"],
  actions: ["domain", "i18n", "data", "db", "formats", "documents", "drawing"],
  state: ["domain", "i18n", "data", "db", "actions"],
  components: ["domain", "i18n", "theme", "forms", "state"],
  screens: ["domain", "i18n", "data", "theme", "db", "drawing", "forms", "actions", "state", "components"],
  navigation: ["i18n", "theme", "state", "components", "screens"],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const zones = [
  ...layerZones,
  { target: ["./src", "./App.jsx", "./index.js"], from: ["./dev", "./test", "./e2e", "./bench"] },
  { target: "./App.jsx", from: "./src/services" },
];

module.exports = defineConfig([
  { ignores: ["dist/", "android/", "ios/", "screenshots/", "test-results/", "**/.expo/"] },
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-shadow": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["src/domain/**"],
    rules: { "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@expo/*"] }] },
  },
  {
    files: ["src/**/*.jsx", "App.jsx"],
    rules: { "react/jsx-no-literals": "error" },
  },
  {
    files: ["test/**", "bench/**", "e2e/**", "scripts/**", "plugins/**", "*.config.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
