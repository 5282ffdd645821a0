// Writes src/data/currencies.json and countries.json from Node's Intl.DisplayNames, which Hermes lacks.
// Usage: node scripts/generateRegionData.js && npx prettier --write src/data
const fs = require("node:fs");
const path = require("node:path");
const { getCountries } = require("libphonenumber-js");

const LANGUAGES = ["en", "tr"];

// ISO 4217 currencies in circulation. Intl.supportedValuesOf("currency") also lists withdrawn ones.
const CURRENCY_CODES = `
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP CNY
  COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR
  ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK
  MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF
  SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU
  UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);

function writeNames(fileName, type, codes) {
  const getNames = (code) =>
    Object.fromEntries(LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type }).of(code)]));
  const namesByCode = Object.fromEntries(codes.map((code) => [code, getNames(code)]));
  fs.writeFileSync(path.resolve("src/data", fileName), JSON.stringify(namesByCode));
}

writeNames("currencies.json", "currency", CURRENCY_CODES);
writeNames("countries.json", "region", getCountries());
