// Fails on a translation key that is unused, that is used but undefined, or that differs between the languages.
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { parseSync, traverse } = require("@babel/core");

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
const KEY_PATTERN = /^[a-z]\w*(\.\w+)+$/i;

function flattenTranslations(node, prefix = "") {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : flattenTranslations(value, `${prefix}${name}.`),
  );
}

const readTranslations = (language) => new Map(flattenTranslations(require(`../src/i18n/${language}.json`)));
const listPlaceholders = (text) =>
  [...new Set(text.match(/(?<={{)\w+/g))]
    .filter((name) => name !== "count")
    .sort()
    .join();

function listSourceFiles() {
  const fileNames = readdirSync("src", { recursive: true }).filter((fileName) => /\.jsx?$/.test(fileName));
  return ["App.jsx", ...fileNames.map((fileName) => path.join("src", fileName))];
}

/** Returns the string literals that look like keys, those passed straight to `t` or AppError, and dynamic keys. */
function collectReferences() {
  const literals = new Set(readFileSync("app.config.js", "utf8").match(/systemPrompts\.\w+/g));
  const requiredKeys = new Set();
  const patterns = [];
  for (const filename of listSourceFiles()) {
    const ast = parseSync(readFileSync(filename, "utf8"), { configFile: false, parserOpts: { plugins: ["jsx"] } });
    traverse(ast, {
      StringLiteral({ node, parent }) {
        if (!KEY_PATTERN.test(node.value)) return;
        literals.add(node.value);
        const calleeName = parent.callee?.name ?? parent.callee?.property?.name;
        if (["t", "AppError"].includes(calleeName)) requiredKeys.add(node.value);
      },
      TemplateLiteral({ node }) {
        const parts = node.quasis.map((quasi) => quasi.value.raw);
        if (parts[0].includes(".") && KEY_PATTERN.test(parts.join("x"))) {
          patterns.push(new RegExp(`^${parts.join("\\w+").replaceAll(".", "\\.")}$`));
        }
      },
    });
  }
  return { literals, requiredKeys, patterns };
}

function findLanguageProblems(en, tr) {
  return [...new Set([...en.keys(), ...tr.keys()])].flatMap((key) => {
    if (!en.get(key) || !tr.get(key)) return `missing in one language: ${key}`;
    return listPlaceholders(en.get(key)) === listPlaceholders(tr.get(key)) ? [] : `placeholders differ: ${key}`;
  });
}

function findUsageProblems(translations) {
  const { literals, requiredKeys, patterns } = collectReferences();
  const keys = new Set([...translations.keys()].map((key) => key.replace(PLURAL_SUFFIX_PATTERN, "")));
  const isUsed = (key) => literals.has(key) || patterns.some((pattern) => pattern.test(key));
  return [
    ...[...keys].filter((key) => !isUsed(key)).map((key) => `unused: ${key}`),
    ...[...requiredKeys].filter((key) => !keys.has(key)).map((key) => `undefined: ${key}`),
  ];
}

const en = readTranslations("en");
const problems = [...findLanguageProblems(en, readTranslations("tr")), ...findUsageProblems(en)];
problems.forEach((problem) => console.error(problem));
console.log(`${en.size} translation keys, ${problems.length} problems`);
process.exitCode = problems.length > 0 ? 1 : 0;
