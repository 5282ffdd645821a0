import Big from "big.js";
import { MAX_AMOUNT, MAX_INPUT_DECIMALS, MAX_MARKUP_PCT, MAX_NAME_LENGTH, MAX_QUANTITY } from "../../domain/limits";
import { getCellText } from "../../domain/priceSheet";
import { buildSearchKey } from "../../domain/searchText";
import { hasContent } from "./cells";
import { unescapeFormula } from "./formulaEscape";
import { resolveNumber } from "./numberCells";
import { findCurrency, findKind, findStatus, findUnit, selectCurrency } from "./vocabulary";

export const NUMBER_LIMITS = { unitPrice: MAX_AMOUNT, wastePct: MAX_MARKUP_PCT, minimumQuantity: MAX_QUANTITY };

/** Each reader returns `{ value }`, or `{ error }` with the `question` whose answer would resolve the error. */
function createRejection(code, text, question) {
  return { error: { code, text }, question };
}

function readName(text) {
  if (text === "") return createRejection("missingName", text);
  const name = unescapeFormula(text).replace(/\s+/g, " ").normalize("NFC");
  return name.length > MAX_NAME_LENGTH ? createRejection("nameTooLong", text) : { value: name };
}

function readUnit(text, { answers }) {
  const unit = findUnit(text);
  if (unit) return { value: unit };
  const question = { id: `unit:${buildSearchKey(text)}`, type: "unit", text };
  const answer = answers[question.id];
  if (answer && answer !== "skip") return { value: answer, question };
  return createRejection(text === "" ? "missingUnit" : "unknownUnit", text, question);
}

function isSymbolAllowed(field, symbol) {
  if (symbol === "") return true;
  return field === "unitPrice" ? findCurrency(symbol) !== undefined : field === "wastePct" && symbol === "%";
}

function readNumber(field, text, parsedCell, { answers, separators }) {
  if (parsedCell === null) return { value: null };
  if (parsedCell.errorCode) return createRejection(parsedCell.errorCode, text);
  if (!isSymbolAllowed(field, parsedCell.symbol)) return createRejection("invalidNumber", text);

  let value = resolveNumber(parsedCell, separators[field]);
  let question;
  if (value === undefined) {
    question = { id: `separator:${field}`, type: "separator", field, text, readings: parsedCell.readings };
    value = resolveNumber(parsedCell, answers[question.id]);
    if (value === undefined) return createRejection("ambiguousNumber", text, question);
  }
  const decimal = new Big(value);
  if (decimal.gt(NUMBER_LIMITS[field])) return createRejection("numberTooLarge", text);
  return { value: decimal.round(MAX_INPUT_DECIMALS, Big.roundHalfUp).toFixed(), question };
}

/** Suppliers put a price's currency in the next cell, under any title or none. */
function findAdjacentCurrency(cells, { columns, currency }) {
  const columnIndex = columns.unitPrice + 1;
  if (Object.values(columns).includes(columnIndex)) return undefined;
  return findCurrency(getCellText(cells[columnIndex]), currency);
}

/** Returns the currency of the row's price, if it has one. What the row states outranks the sheet's currency. */
export function getStatedCurrency({ cells, numbers }, context) {
  if (!numbers.unitPrice?.readings) return undefined;
  const { columns, currency, sheetCurrency } = context;
  const texts = [numbers.unitPrice.symbol, getCellText(cells[columns.currency]), findAdjacentCurrency(cells, context)];
  const statedCurrencies = texts.filter(Boolean).map((text) => findCurrency(text, currency) ?? text);
  return selectCurrency(statedCurrencies, currency) ?? sheetCurrency;
}

/** The value says whether the row's price is to be imported. */
function readPriceAcceptance(row, context) {
  const statedCurrency = getStatedCurrency(row, context);
  if (!statedCurrency || statedCurrency === context.currency) return { value: true };
  const question = { id: `currency:${statedCurrency}`, type: "currency", text: statedCurrency };
  const answer = context.answers[question.id];
  if (answer === "keepNumbers" || answer === "omitPrices") return { value: answer === "keepNumbers", question };
  return createRejection("otherCurrency", statedCurrency, question);
}

function findStructureError(cells, { columns, headerLength }) {
  // An unquoted separator inside a name or a number shifts every cell after it.
  if (headerLength > 0 && hasContent(cells.slice(headerLength))) return "extraCells";
  const isHeading = !cells.some((cell, index) => cell !== "" && index !== columns.name);
  return isHeading && columns.unit !== undefined ? "heading" : null;
}

/**
 * Reads one row, whose number cells are already parsed into `numbers`. Returns its `questions`, and either an `item`
 * or an `error`. A field that the row leaves empty is null.
 */
export function readItemRow({ rowNumber, cells, numbers }, context) {
  const getText = (field) => getCellText(cells[context.columns[field]]);
  const buildRowError = (error) => ({ rowNumber, name: getText("name"), ...error });
  const structureError = findStructureError(cells, context);
  if (structureError) return { error: buildRowError({ code: structureError, text: "" }), questions: [] };

  const name = readName(getText("name"));
  const [unitPrice, wastePct, minimumQuantity] = Object.keys(NUMBER_LIMITS).map((field) =>
    readNumber(field, getText(field), numbers[field], context),
  );
  const unit = readUnit(getText("unit"), context);
  const isPriceAccepted = readPriceAcceptance({ cells, numbers }, context);
  const results = [name, unitPrice, wastePct, minimumQuantity, unit, isPriceAccepted];

  // No answer resolves such an error, so it raises no question.
  const unresolvableError = results.find(({ error, question }) => error && !question)?.error;
  if (unresolvableError) return { error: buildRowError(unresolvableError), questions: [] };
  const questions = results.map(({ question }) => question).filter(Boolean);
  const unresolvedError = results.find(({ error }) => error)?.error;
  if (unresolvedError) return { error: buildRowError(unresolvedError), questions };

  const status = findStatus(getText("active"));
  const item = {
    rowNumber,
    name: name.value,
    kind: findKind(getText("kind")) ?? null,
    unit: unit.value,
    unitPrice: isPriceAccepted.value ? unitPrice.value : null,
    wastePct: wastePct.value,
    minimumQuantity: minimumQuantity.value === "0" ? null : minimumQuantity.value,
    active: status ? status === "active" : null,
  };
  return { item, questions };
}
